import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatPoints } from '@/core/scoring/points';
import type { RaceResult, ScoreRow } from '@/types';

import { CompetitorCell } from '../CompetitorCell';
import { describeScoreAloud, ScoreText } from '../ScoreText';
import { type TableHandlers, useTableStyles } from '../tableParts';
import { ScrollingColumns } from './ScrollingColumns';
import type { ColumnScroll } from './useColumnScroll';

interface SeriesRowProps extends TableHandlers {
  row: ScoreRow;
  scroll: ColumnScroll;
  raceResults: readonly RaceResult[];
}

export const SeriesRow = memo(function SeriesRow({
  row,
  scroll,
  raceResults,
  onOpenCompetitor,
  onAdjust,
}: SeriesRowProps): ReactElement {
  const styles = useTableStyles();
  const { entry } = row;
  const total = formatPoints(row.totalTenths);
  const net = formatPoints(row.netTenths);

  function renderRaceCell(index: number, cellStyle: ViewStyle): ReactElement {
    const { number } = raceResults[index].race;
    const score = row.raceScores[index];
    const isDiscarded = row.discarded[index];
    return (
      <Touchable
        key={index}
        aria-label={`${entry.sailId}, race ${number}: ${describeScoreAloud(score, isDiscarded)}`}
        onPress={() => onAdjust(entry.competitorId, number)}
        style={[cellStyle, isDiscarded && styles.discardedCell]}
      >
        <ScoreText score={score} isDiscarded={isDiscarded} />
      </Touchable>
    );
  }

  return (
    <View testID="series row" style={styles.row}>
      <CompetitorCell entry={entry} rank={row.rank} isTied={row.tieNote !== null} onOpen={onOpenCompetitor} />
      <ScrollingColumns
        scroll={scroll}
        renderRaceCell={renderRaceCell}
        total={
          <AppText variant="score" color="secondaryText" aria-label={`${entry.sailId}, total: ${total}`} dense>
            {total}
          </AppText>
        }
      />
      <View style={[styles.cell, styles.netCell, { width: scroll.layout.netColumnWidth }]}>
        <AppText variant="scoreStrong" aria-label={`${entry.sailId}, net: ${net}`} dense>
          {net}
        </AppText>
      </View>
    </View>
  );
});
