import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { RaceTimesRow } from '@/components/RaceTimesRow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { VirtualList } from '@/components/VirtualList';
import { getRaceTimes } from '@/core/regatta/raceTimes';
import { findRaceIndex } from '@/core/scoring/competitorResults';
import { filterRaceTable, getRaceTable, type RaceTableRow } from '@/core/scoring/raceTable';
import { SCREEN_MARGIN } from '@/theme';
import type { Race, Standings } from '@/types';

import { CompetitorCell } from './CompetitorCell';
import { describeScoreAloud, ScoreText } from './ScoreText';
import { type TableHandlers, useTableStyles } from './tableParts';

interface RaceTableProps extends TableHandlers {
  standings: Standings;
  race: Race;
  divisionId: string | null;
}

export function RaceTable({ standings, race, divisionId, onOpenCompetitor, onAdjust }: RaceTableProps): ReactElement {
  const tableStyles = useTableStyles();
  const insets = useSafeAreaInsets();
  const classRows = getRaceTable(standings.rows, findRaceIndex(standings, race.number));
  const { startAt, firstFinishAt } = getRaceTimes(race);

  const renderRow = ({ entry, score, place }: RaceTableRow): ReactElement => (
    <View style={tableStyles.row}>
      <CompetitorCell entry={entry} rank={place} onOpen={onOpenCompetitor} />
      <Touchable
        aria-label={`${entry.sailId}, race ${race.number}: ${describeScoreAloud(score, false)}`}
        onPress={() => onAdjust(entry.competitorId, race.number)}
        style={[tableStyles.cell, tableStyles.netCell, styles.pointsCell]}
      >
        <ScoreText score={score} isDiscarded={false} variant="scoreStrong" />
      </Touchable>
    </View>
  );

  return (
    <>
      {(startAt !== null || firstFinishAt !== null) && (
        <SurfaceCard style={styles.times}>
          <RaceTimesRow race={race} />
        </SurfaceCard>
      )}
      <View style={tableStyles.header}>
        <AppText variant="columnTitle" color="onBrand" dense style={tableStyles.competitorTitle}>
          Competitor
        </AppText>
        <View style={[tableStyles.cell, styles.pointsCell]}>
          <AppText variant="columnTitle" color="onBrand" dense>
            Points
          </AppText>
        </View>
      </View>
      <VirtualList
        data={divisionId ? filterRaceTable(classRows, divisionId) : classRows}
        keyExtractor={({ entry }) => entry.competitorId}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8, paddingVertical: 8 },
  pointsCell: { width: 80 },
});
