import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/layoutStyles';
import { useDenseLayoutMetrics } from '@/components/useDenseLayoutMetrics';
import { VirtualList } from '@/components/VirtualList';
import type { RaceResult, ScoreRow } from '@/types';

import type { TableHandlers } from '../tableParts';
import { SeriesHeader } from './SeriesHeader';
import { getSeriesLayout } from './seriesLayout';
import { SeriesRow } from './SeriesRow';
import { useColumnScroll } from './useColumnScroll';

interface SeriesTableProps extends TableHandlers {
  rows: readonly ScoreRow[];
  raceResults: readonly RaceResult[];
}

export function SeriesTable({ rows, raceResults, ...handlers }: SeriesTableProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentWidth, textScale } = useDenseLayoutMetrics();
  const seriesLayout = useMemo(() => getSeriesLayout(rows, contentWidth, textScale), [rows, contentWidth, textScale]);
  const { scroll, gesture } = useColumnScroll(seriesLayout, raceResults.length);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={layout.fill}>
        <SeriesHeader scroll={scroll} raceResults={raceResults} />
        <VirtualList
          data={rows}
          keyExtractor={({ entry }) => entry.competitorId}
          renderItem={({ item }) => <SeriesRow row={item} scroll={scroll} raceResults={raceResults} {...handlers} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </GestureDetector>
  );
}
