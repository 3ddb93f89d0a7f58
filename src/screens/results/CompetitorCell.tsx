import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { RankBadge } from '@/components/RankBadge';
import { Touchable } from '@/components/Touchable';
import type { Entry } from '@/types';
import { formatOrdinal } from '@/utils/text';

import { RANK_COLUMN_WIDTH } from './tableParts';

interface CompetitorCellProps {
  entry: Entry;
  rank: number | null;
  isTied?: boolean;
  onOpen: (competitorId: string) => void;
}

export function CompetitorCell({ entry, rank, isTied, onOpen }: CompetitorCellProps): ReactElement {
  const name = entry.hasMoved ? `Moved · ${entry.name}` : entry.name;
  return (
    <Touchable
      aria-label={`${rank ? formatOrdinal(rank) : 'No place'}, ${entry.sailId}, ${name}`}
      onPress={() => onOpen(entry.competitorId)}
      style={styles.cell}
    >
      <View style={styles.rank}>
        <RankBadge rank={rank} />
      </View>
      <View style={layout.fill}>
        <View style={styles.sailId}>
          <AppText variant="scoreStrong" dense style={layout.shrink}>
            {entry.sailId}
          </AppText>
          {isTied && <AppIcon name="scale-balance" color="primary" size={15} />}
        </View>
        <AppText variant="caption" color="secondaryText" dense>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingRight: 2 },
  rank: { width: RANK_COLUMN_WIDTH, alignItems: 'center' },
  sailId: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
