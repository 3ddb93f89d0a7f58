import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { eventNameSchema } from '@/core/regatta/validation';

interface EventNameSheetProps {
  title: string;
  submitLabel?: string;
  initialText?: string;
  hint?: string;
  onSubmit: (name: string) => void;
  onDismiss: () => void;
}

export function EventNameSheet(props: EventNameSheetProps): ReactElement {
  return <TextPromptSheet label="Event name" schema={eventNameSchema} autoCapitalize="words" {...props} />;
}
