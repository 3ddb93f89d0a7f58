import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { TextSchema } from '@/core/regatta/validation';

import { ActionButton } from './ActionButton';
import { FormSheet } from './FormSheet';
import { FormTextField, type KeyboardProps } from './FormTextField';

interface TextPromptSheetProps<Output> extends KeyboardProps {
  title: string;
  label: string;
  hint?: string;
  initialText?: string;
  schema: TextSchema<Output>;
  submitLabel?: string;
  onSubmit: (value: Output) => void;
  /** Called after onSubmit too. */
  onDismiss: () => void;
}

/** A form with one field. */
export function TextPromptSheet<Output>(props: TextPromptSheetProps<Output>): ReactElement {
  const { title, initialText = '', schema, submitLabel = 'Save', onSubmit, onDismiss, ...fieldProps } = props;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema as TextSchema<unknown> }), undefined, { raw: true }),
  });

  const submitForm = handleSubmit(({ text }) => {
    onSubmit(schema.parse(text));
    onDismiss();
  });

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      onDismiss={onDismiss}
      footer={<ActionButton label={submitLabel} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={fieldProps.multiline ? undefined : () => submitForm()}
        {...fieldProps}
      />
    </FormSheet>
  );
}
