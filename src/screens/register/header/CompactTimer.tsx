import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { IconAction } from '@/components/IconAction';
import { RaceClock } from '@/components/RaceClock';
import { canStartRace } from '@/core/regatta/raceLifecycle';
import { isRaceInProgress } from '@/core/regatta/races';
import { startRace } from '@/store/actions/raceActions';

import type { RegisterPartProps } from '../registerSheet';

export function CompactTimer({ register: { race, target }, onChangeSheet }: RegisterPartProps): ReactElement | null {
  if (canStartRace(race)) {
    return (
      <View style={[styles.timer, styles.controls]}>
        <FilterChip label="Start" selected onPress={() => startRace(target)} />
        <IconAction
          icon="timer-outline"
          label="Countdown"
          color="primary"
          onPress={() => onChangeSheet({ kind: 'startSequence' })}
        />
      </View>
    );
  }
  if (race.startAt === null || !isRaceInProgress(race)) return null;
  return (
    <View style={styles.timer}>
      <RaceClock startAt={race.startAt} variant="clockSmall" />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  controls: { marginRight: -12 },
});
