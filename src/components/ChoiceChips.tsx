import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FilterChip } from './FilterChip';
import { layout } from './layoutStyles';
import type { RadioListProps } from './RadioList';

/** A RadioList for short labels. */
export function ChoiceChips<Value>({ label, choices, value, onChange }: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={layout.chipRow}>
        {choices.map((choice) => (
          <FilterChip
            key={String(choice.value)}
            kind="radio"
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}
