import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoicePicker } from '@/components/ChoicePicker';
import { FilterChip } from '@/components/FilterChip';
import { layout } from '@/components/layoutStyles';
import { isRaceInProgress } from '@/core/regatta/races';
import type { Regatta } from '@/types';

interface ClassChipsProps {
  regatta: Regatta;
  selectedClassId: string;
  /** Adds a one-tap chip for each other class whose race is in progress. */
  showsRacingClasses: boolean;
  onSelect: (classId: string) => void;
}

export function ClassChips({
  regatta: { event, races },
  selectedClassId,
  showsRacingClasses,
  onSelect,
}: ClassChipsProps): ReactElement {
  const racingClassIds = new Set(races.filter(isRaceInProgress).map((race) => race.classId));
  const picker = (
    <ChoicePicker
      key="picker"
      label="Class"
      choices={event.classes.map(({ id, name }) => ({
        value: id,
        label: name,
        description: racingClassIds.has(id) ? 'Racing' : undefined,
      }))}
      value={selectedClassId}
      onChange={onSelect}
      renderTrigger={(triggerProps) => (
        <FilterChip kind="menu" selected isRacing={racingClassIds.has(selectedClassId)} {...triggerProps} />
      )}
    />
  );
  const shownClasses = event.classes.filter(({ id }) => id === selectedClassId || racingClassIds.has(id));
  if (!showsRacingClasses || shownClasses.length === 1) return <View style={styles.singleChip}>{picker}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
      contentContainerStyle={layout.row}
    >
      {shownClasses.map(({ id, name }) =>
        id === selectedClassId ? (
          picker
        ) : (
          <FilterChip
            key={id}
            label={name}
            accessibilityLabel={`Switch to ${name}`}
            isRacing
            onPress={() => onSelect(id)}
          />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  singleChip: { flexShrink: 1, flexDirection: 'row' },
});
