import { type ReactElement, useState } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { createTextSchema } from '@/core/regatta/validation';
import type { RegattaEvent } from '@/types';
import { formatCount } from '@/utils/text';

import { SelectField } from './SelectField';

interface FallbackClassFieldProps {
  event: RegattaEvent;
  rowCount: number;
  className: string | null;
  onChange: (className: string) => void;
}

/** No class has an empty name, so it can stand for the choice that creates one. */
const NEW_CLASS_VALUE = '';
const classNameSchema = createTextSchema('Enter a name for the class.');

/** Chooses the class of the rows that name none. */
export function FallbackClassField({ event, rowCount, className, onChange }: FallbackClassFieldProps): ReactElement {
  const [isNaming, setIsNaming] = useState(false);
  const classNames = new Set([...event.classes.map(({ name }) => name), ...(className ? [className] : [])]);
  return (
    <>
      <SelectField<string | null>
        label={`Class for ${formatCount(rowCount, 'row')} without one`}
        choices={[
          ...[...classNames].map((name) => ({ value: name, label: name })),
          { value: NEW_CLASS_VALUE, label: 'New class…' },
        ]}
        value={className}
        onChange={(value) => (value ? onChange(value) : setIsNaming(true))}
      />
      {isNaming && (
        <TextPromptSheet
          title="New class"
          label="Class name"
          autoCapitalize="words"
          schema={classNameSchema}
          onSubmit={onChange}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
