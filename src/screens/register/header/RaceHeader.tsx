import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoicePicker } from '@/components/ChoicePicker';
import { layout } from '@/components/layoutStyles';
import { describeRaceState } from '@/core/regatta/describeRaces';
import { getLatestAttempts, isRaceInProgress } from '@/core/regatta/races';
import { SCREEN_MARGIN } from '@/theme';

import type { RegisterPartProps } from '../registerSheet';
import { ClassChips } from './ClassChips';
import { CompactTimer } from './CompactTimer';
import { CountdownCard } from './CountdownCard';
import { RaceStateNotice } from './RaceStateNotice';
import { TimerBar } from './TimerBar';

interface RaceHeaderProps extends RegisterPartProps {
  /** Puts the timer beside the pickers, to leave more of the screen to the boats. */
  isCompact: boolean;
  /** Without a number, the class's default race is selected. */
  onSelectRace: (classId: string, number?: number) => void;
}

export function RaceHeader({ isCompact, onSelectRace, ...partProps }: RaceHeaderProps): ReactElement {
  const { regatta, boatClass, race, target } = partProps.register;
  const { timerEnabled } = regatta.event;
  const selectRaceNumber = (number: number): void => onSelectRace(boatClass.id, number);
  const raceChoices = getLatestAttempts(regatta.races, boatClass).map((candidate) => ({
    value: candidate.number,
    label: `Race ${candidate.number}`,
    description: isRaceInProgress(candidate) ? 'Running' : describeRaceState(candidate),
  }));

  return (
    <View style={styles.header}>
      <View style={layout.row}>
        <ClassChips
          regatta={regatta}
          selectedClassId={boatClass.id}
          showsRacingClasses={!isCompact}
          onSelect={onSelectRace}
        />
        <View>
          <ChoicePicker label="Race" choices={raceChoices} value={race.number} onChange={selectRaceNumber} />
        </View>
        {timerEnabled && isCompact && <CompactTimer {...partProps} />}
      </View>
      {timerEnabled && race.countdown && <CountdownCard countdown={race.countdown} target={target} />}
      {timerEnabled && !race.countdown && !isCompact && <TimerBar {...partProps} />}
      <RaceStateNotice register={partProps.register} onSelectRaceNumber={selectRaceNumber} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
});
