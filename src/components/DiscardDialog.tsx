import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ onDiscard, onDismiss }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
