import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { SurfaceCard } from '@/components/SurfaceCard';
import { scoringFieldsSchema } from '@/core/regatta/adjustmentForm';
import { findRaceIndex, getScoreRow } from '@/core/scoring/competitorResults';
import { explainScore } from '@/core/scoring/explainScore';
import { formatPoints, formatRacePoints } from '@/core/scoring/points';
import { previewAdjustment } from '@/core/scoring/previewAdjustment';
import { createThemedStyles } from '@/theme';
import type { Regatta, ScoreRef, ScoreRow, Standings } from '@/types';
import { formatCount, formatOrdinal } from '@/utils/text';

import type { AdjustmentFormProps } from './adjustmentFormProps';

interface AdjustmentEffectProps extends AdjustmentFormProps {
  regatta: Regatta;
  standings: Standings;
  scoreRef: ScoreRef;
}

/** Shows the competitor's score, net and rank now, and once the form is complete also after saving. */
export function AdjustmentEffect({ form, regatta, standings, scoreRef }: AdjustmentEffectProps): ReactElement {
  const styles = useStyles();
  const { competitorId, number } = scoreRef;
  // The computed value changes only with the scoring fields, so typing the reason does not score the series again.
  const fields = useWatch({
    control: form.control,
    compute: (values) => scoringFieldsSchema.safeParse(values).data ?? null,
  });
  const preview = useMemo(
    () => fields && previewAdjustment(regatta, standings, scoreRef, { ...fields, competitorId: scoreRef.competitorId }),
    [fields, regatta, standings, scoreRef],
  );

  const raceIndex = findRaceIndex(standings, number);
  if (raceIndex === -1)
    return (
      <Notice
        tone="info"
        icon="information-outline"
        message={`Race ${number} is not scored, so no result changes yet.`}
      />
    );

  const rowBefore = getScoreRow(standings.rows, competitorId);
  const rowAfter = preview && getScoreRow(preview.standings.rows, competitorId);
  const shownRow = rowAfter ?? rowBefore;
  const explanation = explainScore(
    preview?.standings ?? standings,
    raceIndex,
    shownRow.entry,
    shownRow.raceScores[raceIndex],
  );
  const otherBoatsText =
    preview &&
    (preview.otherChangedCount === 0
      ? 'No other boat changes'
      : formatCount(preview.otherChangedCount, 'other boat changes', 'other boats change'));

  function renderChange(label: string, formatValue: (row: ScoreRow) => string): ReactElement {
    const valueAfter = rowAfter && formatValue(rowAfter);
    return (
      <View
        accessible
        aria-label={`${label}: ${formatValue(rowBefore)}${valueAfter ? ` becomes ${valueAfter}` : ''}`}
        style={styles.change}
      >
        <AppText variant="caption" color="secondaryText" dense>
          {label}
        </AppText>
        <View style={styles.values}>
          <AppText variant="scoreStrong" color={valueAfter ? 'secondaryText' : 'text'} dense>
            {formatValue(rowBefore)}
          </AppText>
          {valueAfter && <AppIcon name="arrow-right-thin" color="text" size={20} />}
          {valueAfter && (
            <AppText variant="scoreStrong" dense>
              {valueAfter}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={[layout.spreadRow, styles.changes]}>
        {renderChange(`Race ${number}`, (row) =>
          formatRacePoints(row.raceScores[raceIndex].pointsTenths, row.discarded[raceIndex]),
        )}
        {renderChange('Net', (row) => formatPoints(row.netTenths))}
        {renderChange('Rank', (row) => formatOrdinal(row.rank))}
      </View>
      {[explanation, otherBoatsText].map(
        (text) =>
          text && (
            <AppText key={text} variant="caption" color="secondaryText" style={layout.centeredText}>
              {text}
            </AppText>
          ),
      )}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: 2, paddingVertical: 12, paddingHorizontal: 8, backgroundColor: palette.background },
  changes: { flexWrap: 'wrap', marginBottom: 2 },
  change: { alignItems: 'center' },
  values: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
