import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useDenseLayoutMetrics } from '@/components/useDenseLayoutMetrics';
import { VirtualList } from '@/components/VirtualList';
import { recordFinish } from '@/store/actions/finishActions';

import type { RegisterPartProps } from '../registerSheet';
import { BoatTile } from './BoatTile';
import { createGridTiles, getGridColumnCount } from './gridLayout';

const GRID_MARGIN = 6;

export function BoatGrid({ register, onChangeSheet }: RegisterPartProps): ReactElement {
  const { target, entries, finishers, codesByCompetitorId } = register;
  const { contentWidth, textScale } = useDenseLayoutMetrics();
  const tiles = useMemo(() => createGridTiles(entries.filter((entry) => !entry.hasMoved)), [entries]);
  const placesByCompetitorId = new Map(finishers.map(({ finish, place }) => [finish.competitorId, place]));
  const finishBoat = useCallback((competitorId: string) => recordFinish(target, { competitorId }), [target]);
  const openOptions = useCallback(
    (competitorId: string) => onChangeSheet({ kind: 'boat', competitorId }),
    [onChangeSheet],
  );

  return (
    <VirtualList
      data={tiles}
      numColumns={getGridColumnCount(tiles, contentWidth - 2 * GRID_MARGIN, textScale)}
      keyExtractor={({ entry }) => entry.competitorId}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <BoatTile
          tile={item}
          place={placesByCompetitorId.get(item.entry.competitorId)}
          code={codesByCompetitorId.get(item.entry.competitorId)}
          onFinish={finishBoat}
          onOpenOptions={openOptions}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_MARGIN, paddingBottom: 4 },
});
