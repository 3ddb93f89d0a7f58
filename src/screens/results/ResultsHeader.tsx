import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoicePicker } from '@/components/ChoicePicker';
import { FilterChip } from '@/components/FilterChip';
import { IconAction } from '@/components/IconAction';
import { layout } from '@/components/layoutStyles';
import { createNamedChoices } from '@/components/RadioList';
import { StatusTag } from '@/components/StatusTag';
import { getClassDivisions } from '@/core/regatta/classes';
import { describeRaces, describeRaceState } from '@/core/regatta/describeRaces';
import { getLatestAttempts, isRaceRunning, isRaceScored } from '@/core/regatta/races';
import { summarizeStandings } from '@/core/scoring/describeRules';
import { SCREEN_MARGIN } from '@/theme';
import type { Regatta, Standings } from '@/types';
import { joinWithDots } from '@/utils/text';

/** Null selects all divisions, or the whole series. */
export interface ResultsFilter {
  divisionId: string | null;
  raceNumber: number | null;
}

interface ResultsHeaderProps {
  regatta: Regatta;
  standings: Standings;
  filter: ResultsFilter;
  onChangeFilter: (filter: ResultsFilter) => void;
  onSelectClass: (classId: string) => void;
  onOpenHistory: () => void;
}

export function ResultsHeader({
  regatta,
  standings,
  filter,
  onChangeFilter,
  onSelectClass,
  onOpenHistory,
}: ResultsHeaderProps): ReactElement {
  const { boatClass } = standings;
  const divisions = getClassDivisions(regatta.event, boatClass.id);
  const races = getLatestAttempts(regatta.races, boatClass);
  const raceChoices = races.map((race) => ({
    value: race.number,
    label: `Race ${race.number}`,
    description: describeRaceState(race),
  }));
  const runningText = describeRaces(races.filter(isRaceRunning), 'still running: unfinished boats count as DNF');
  const unscoredText = joinWithDots([
    describeRaces(
      races.filter((race) => race.isAbandoned),
      'abandoned',
    ),
    describeRaces(
      races.filter((race) => !race.isAbandoned && !isRaceScored(race)),
      'not started',
    ),
  ]);

  return (
    <View style={styles.header}>
      <View style={[layout.row, styles.filters]}>
        <ChoicePicker
          label="Class"
          choices={createNamedChoices(regatta.event.classes)}
          value={boatClass.id}
          onChange={onSelectClass}
          renderTrigger={(triggerProps) => <FilterChip kind="menu" selected {...triggerProps} />}
        />
        {divisions.length > 0 && (
          <View style={styles.divisionFilter}>
            <ChoicePicker<string | null>
              label="Division"
              choices={[
                { value: null, label: 'Overall', description: 'The whole class' },
                ...createNamedChoices(divisions),
              ]}
              value={filter.divisionId}
              onChange={(divisionId) => onChangeFilter({ ...filter, divisionId })}
            />
          </View>
        )}
        <View>
          <ChoicePicker<number | null>
            label="Race"
            choices={[{ value: null, label: 'Series' }, ...raceChoices]}
            value={filter.raceNumber}
            onChange={(raceNumber) => onChangeFilter({ ...filter, raceNumber })}
          />
        </View>
      </View>
      <View style={styles.summary}>
        <View style={layout.fill}>
          {[summarizeStandings(standings), unscoredText].filter(Boolean).map((text) => (
            <AppText key={text} variant="caption" color="secondaryText" dense numberOfLines={2}>
              {text}
            </AppText>
          ))}
        </View>
        <IconAction icon="history" label="Adjustment history" color="primary" onPress={onOpenHistory} />
      </View>
      {runningText && (
        <View style={styles.running}>
          <StatusTag tone="warning" icon="timer-sand" label={runningText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // In landscape the summary fits beside the filters.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingTop: 6 },
  filters: { maxWidth: '100%', paddingRight: SCREEN_MARGIN },
  divisionFilter: { maxWidth: 132 },
  summary: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  running: { width: '100%', paddingRight: SCREEN_MARGIN, paddingBottom: 8 },
});
