import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/FilterChip';
import { IconAction } from '@/components/IconAction';
import { RaceClock } from '@/components/RaceClock';
import { canStartRace } from '@/core/regatta/raceLifecycle';
import { isRaceInProgress } from '@/core/regatta/races';
import { formatRaceTimes } from '@/core/regatta/raceTimes';
import { startRace } from '@/store/actions/raceActions';

import type { RegisterPartProps } from '../registerSheet';

export function CompactTimer({ register: { race, target }, onChangeSheet }: RegisterPartProps): ReactElement | null {
  if (canStartRace(race)) {
    return (
      <View style={styles.controls}>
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
  if (!isRaceInProgress(race)) return null;
  const { firstFinish } = formatRaceTimes(race);
  return (
    <View style={styles.clock}>
      {race.startAt !== null && <RaceClock startAt={race.startAt} variant="clockSmall" maxFontSizeMultiplier={1} />}
      {firstFinish && (
        <AppText
          variant="code"
          color="secondaryText"
          aria-label={`First finish: ${firstFinish}`}
          dense
          maxFontSizeMultiplier={1}
        >
          {`1st at ${firstFinish}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', marginRight: -12 },
  clock: { flexGrow: 1, alignItems: 'flex-end' },
});
