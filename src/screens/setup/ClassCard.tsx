import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/FilterChip';
import { layout } from '@/components/layoutStyles';
import { SummaryCard } from '@/components/SummaryCard';
import { Touchable } from '@/components/Touchable';
import { getClassDivisions } from '@/core/regatta/classes';
import { TOUCH_TARGET } from '@/theme';
import type { BoatClass, RegattaEvent } from '@/types';
import { formatCount, joinWithDots } from '@/utils/text';

import type { SetupSheet } from './setupSheet';

interface ClassCardProps {
  event: RegattaEvent;
  boatClass: BoatClass;
  onOpenSheet: (sheet: SetupSheet) => void;
}

export function ClassCard({ event, boatClass, onOpenSheet }: ClassCardProps): ReactElement {
  const competitors = event.competitors.filter(({ classId }) => classId === boatClass.id);
  return (
    <SummaryCard
      title={boatClass.name}
      subtitle={joinWithDots([
        formatCount(competitors.length, 'competitor'),
        formatCount(boatClass.maxRaces, 'race'),
        formatCount(boatClass.deductions, 'deduction'),
      ])}
      onPress={() => onOpenSheet({ kind: 'classForm', boatClass })}
      onOpenMenu={() => onOpenSheet({ kind: 'classMenu', boatClass })}
    >
      <View style={layout.chipRow}>
        {getClassDivisions(event, boatClass.id).map((division) => (
          <FilterChip
            key={division.id}
            label={`${division.name} · ${competitors.filter(({ divisionId }) => divisionId === division.id).length}`}
            onPress={() => onOpenSheet({ kind: 'divisionMenu', division })}
          />
        ))}
        <Touchable
          aria-label={`Add a division to ${boatClass.name}`}
          onPress={() => onOpenSheet({ kind: 'divisionForm', classId: boatClass.id })}
          style={styles.addDivision}
        >
          <AppIcon name="plus" color="primary" size={20} />
          <AppText variant="bodyStrong" color="primary">
            Division
          </AppText>
        </Touchable>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  addDivision: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8 },
});
