import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface RadioListProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function createNamedChoices(items: readonly { id: string; name: string }[]): Choice<string>[] {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

export function RadioList<Value>({ label, choices, value, onChange }: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <ListRow
            key={String(choice.value)}
            role="radio"
            aria-checked={isChecked}
            title={choice.label}
            description={choice.description}
            leading={
              <AppIcon
                name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChecked ? 'primary' : 'outline'}
              />
            }
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </View>
  );
}
