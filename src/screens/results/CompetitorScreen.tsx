import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/GroupHeading';
import { LabelledValue } from '@/components/LabelledValue';
import { layout } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SurfaceCard } from '@/components/SurfaceCard';
import { getRankHistory, getScoreRow } from '@/core/scoring/competitorResults';
import { formatPoints } from '@/core/scoring/points';
import { rankDivision } from '@/core/scoring/rankSeries';
import { useRegatta } from '@/hooks/useAppState';
import { useStandings } from '@/hooks/useStandings';
import type { ScoreRef } from '@/types';
import type { ScreenProps } from '@/types/navigation';
import { formatOrdinal, joinWithDots } from '@/utils/text';

import { AdjustSheet } from './adjust/AdjustSheet';
import { CompetitorRaceRow } from './CompetitorRaceRow';
import { RankChart } from './RankChart';

export function CompetitorScreen({ navigation, route }: ScreenProps<'Competitor'>): ReactElement {
  const { eventId, classId, competitorId } = route.params;
  const regatta = useRegatta(eventId);
  const standings = useStandings(regatta, classId);
  const ranks = useMemo(() => getRankHistory(standings, competitorId), [standings, competitorId]);
  const [adjustedScore, setAdjustedScore] = useState<ScoreRef | null>(null);

  const row = getScoreRow(standings.rows, competitorId);
  const { entry, tieNote } = row;
  const raceNumbers = standings.raceResults.map(({ race }) => race.number);
  const division = regatta.event.divisions.find(({ id }) => id === entry.divisionId);
  const divisionRow = division && getScoreRow(rankDivision(standings, division.id), competitorId);

  return (
    <ScreenFrame title={entry.sailId} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <SurfaceCard style={layout.stack}>
          <View>
            <AppText variant="title">{entry.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinWithDots([
                standings.boatClass.name,
                divisionRow && `${formatOrdinal(divisionRow.rank)} in ${division.name}`,
                entry.hasMoved && 'Moved to another class',
              ])}
            </AppText>
          </View>
          <View style={layout.spreadRow}>
            <LabelledValue
              label={`Rank of ${standings.rows.length}`}
              value={formatOrdinal(row.rank)}
              variant="clockSmall"
            />
            <LabelledValue label="Total" value={formatPoints(row.totalTenths)} variant="clockSmall" />
            <LabelledValue
              label="Discarded"
              value={formatPoints(row.totalTenths - row.netTenths)}
              variant="clockSmall"
            />
            <LabelledValue label="Net" value={formatPoints(row.netTenths)} variant="clockSmall" />
          </View>
        </SurfaceCard>
        {tieNote && <Notice tone="info" icon="scale-balance" title={tieNote.summary} message={tieNote.detail} />}
        {ranks.length > 1 && (
          <>
            <GroupHeading>Rank after each race</GroupHeading>
            <RankChart ranks={ranks} raceNumbers={raceNumbers} />
          </>
        )}
        <GroupHeading>Races</GroupHeading>
        <SurfaceCard containsRows>
          {raceNumbers.map((number, raceIndex) => (
            <CompetitorRaceRow
              key={number}
              standings={standings}
              row={row}
              raceIndex={raceIndex}
              onPress={() => setAdjustedScore({ classId, number, competitorId })}
            />
          ))}
        </SurfaceCard>
      </ScrollView>
      {adjustedScore && (
        <AdjustSheet regatta={regatta} scoreRef={adjustedScore} onDismiss={() => setAdjustedScore(null)} />
      )}
    </ScreenFrame>
  );
}
