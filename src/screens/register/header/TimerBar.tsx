import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FilterChip } from '@/components/FilterChip';
import { LabelledValue } from '@/components/LabelledValue';
import { RaceClock } from '@/components/RaceClock';
import { RaceTimesRow } from '@/components/RaceTimesRow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { canRecallStart, canStartRace } from '@/core/regatta/raceLifecycle';
import { isRaceInProgress } from '@/core/regatta/races';
import { formatRaceTimes } from '@/core/regatta/raceTimes';
import { recallStart, startRace } from '@/store/actions/raceActions';

import type { RegisterPartProps } from '../registerSheet';

export function TimerBar({ register: { race, target }, onChangeSheet }: RegisterPartProps): ReactElement {
  function renderContent(): ReactElement {
    if (canStartRace(race)) {
      return (
        <ButtonRow>
          <ActionButton label="Start" icon="play" onPress={() => startRace(target)} />
          <ActionButton
            label="Countdown"
            emphasis="secondary"
            onPress={() => onChangeSheet({ kind: 'startSequence' })}
          />
        </ButtonRow>
      );
    }
    if (!isRaceInProgress(race)) return <RaceTimesRow race={race} />;
    const { start, firstFinish } = formatRaceTimes(race);
    return (
      <View style={styles.runningRow}>
        {race.startAt === null ? (
          <FilterChip label="Set the start time" onPress={() => onChangeSheet({ kind: 'startTime' })} />
        ) : (
          <RaceClock startAt={race.startAt} variant="clock" />
        )}
        <View style={styles.times}>
          {start && <LabelledValue label="Start" value={start} />}
          {canRecallStart(race) ? (
            <FilterChip label="Recall" accessibilityLabel="General recall" onPress={() => recallStart(target)} />
          ) : (
            <LabelledValue label="First finish" value={firstFinish} />
          )}
        </View>
      </View>
    );
  }

  return <SurfaceCard style={styles.card}>{renderContent()}</SurfaceCard>;
}

const styles = StyleSheet.create({
  card: { minHeight: 66, justifyContent: 'center', paddingVertical: 8, paddingHorizontal: 12 },
  runningRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  times: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
