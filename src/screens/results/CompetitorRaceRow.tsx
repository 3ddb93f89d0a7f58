import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { StatusTag } from '@/components/StatusTag';
import { Touchable } from '@/components/Touchable';
import { isRaceRunning } from '@/core/regatta/races';
import { explainScore } from '@/core/scoring/explainScore';
import { createThemedStyles } from '@/theme';
import type { ScoreRow, Standings } from '@/types';

import { ScoreText } from './ScoreText';

interface CompetitorRaceRowProps {
  standings: Standings;
  row: ScoreRow;
  raceIndex: number;
  onPress: () => void;
}

export function CompetitorRaceRow({ standings, row, raceIndex, onPress }: CompetitorRaceRowProps): ReactElement {
  const styles = useStyles();
  const { race } = standings.raceResults[raceIndex];
  const score = row.raceScores[raceIndex];
  const isDiscarded = row.discarded[raceIndex];
  const explanation = explainScore(standings, raceIndex, row.entry, score);
  return (
    <Touchable
      accessibilityHint="Adjusts this score"
      onPress={onPress}
      style={[styles.row, raceIndex > 0 && styles.laterRow]}
    >
      <View style={styles.text}>
        <View style={layout.wrappingRow}>
          <AppText variant="bodyStrong">{`Race ${race.number}`}</AppText>
          {isDiscarded && <StatusTag tone="info" label="Discarded" />}
          {isRaceRunning(race) && <StatusTag tone="warning" label="Still running" />}
        </View>
        {explanation && <AppText variant="caption">{explanation}</AppText>}
        {score.adjustments.map(({ id, reason }) => (
          <AppText key={id} variant="caption" color="secondaryText">
            {reason}
          </AppText>
        ))}
      </View>
      <View style={styles.score}>
        <ScoreText score={score} isDiscarded={isDiscarded} variant="tile" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  laterRow: { borderTopWidth: 1, borderColor: palette.divider },
  text: { flex: 1, gap: 2 },
  score: { minWidth: 44, alignItems: 'center' },
}));
