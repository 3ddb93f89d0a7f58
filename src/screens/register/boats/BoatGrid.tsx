import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useDenseLayoutMetrics } from '@/components/useDenseLayoutMetrics';
import { VirtualList } from '@/components/VirtualList';
import type { Entry } from '@/types';

import { BoatTile, type BoatTileProps } from './BoatTile';
import { createGridTiles, getGridColumnCount } from './gridLayout';

interface BoatGridProps extends Omit<BoatTileProps, 'tile'> {
  entries: readonly Entry[];
}

const GRID_MARGIN = 6;
const SCREENFUL_OF_TILES = { initialDrawBatchSize: 72 };

/** Each tile reads its own place from the store, so a finish renders one tile and not the grid. */
export const BoatGrid = memo(function BoatGrid({ entries, ...tileProps }: BoatGridProps): ReactElement {
  const { contentWidth, textScale } = useDenseLayoutMetrics();
  const tiles = useMemo(() => createGridTiles(entries.filter((entry) => !entry.hasMoved)), [entries]);
  return (
    <VirtualList
      data={tiles}
      numColumns={getGridColumnCount(tiles, contentWidth - 2 * GRID_MARGIN, textScale)}
      keyExtractor={({ entry }) => entry.competitorId}
      overrideProps={SCREENFUL_OF_TILES}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <BoatTile tile={item} {...tileProps} />}
    />
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_MARGIN, paddingBottom: 4 },
});
