import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  isDirty: boolean;
}

/** A sheet that asks before it is dismissed with unsaved input. */
export function FormSheet({ isDirty, onDismiss, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismiss(): void {
    if (isDirty) setIsConfirming(true);
    else onDismiss();
  }

  return (
    <>
      <Sheet {...sheetProps} onDismiss={handleDismiss} />
      {isConfirming && <DiscardDialog onDiscard={onDismiss} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
