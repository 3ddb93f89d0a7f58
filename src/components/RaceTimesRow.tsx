import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRaceTimes } from '@/core/regatta/raceTimes';
import type { Race } from '@/types';

import { LabelledValue } from './LabelledValue';
import { layout } from './layoutStyles';

interface RaceTimesRowProps {
  race: Race;
}

export function RaceTimesRow({ race }: RaceTimesRowProps): ReactElement {
  const { start, firstFinish, duration } = formatRaceTimes(race);
  return (
    <View style={layout.spreadRow}>
      <LabelledValue label="Start" value={start} />
      <LabelledValue label="First finish" value={firstFinish} />
      <LabelledValue label="Duration" value={duration} />
    </View>
  );
}
