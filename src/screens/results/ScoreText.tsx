import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { formatPoints, formatRacePoints } from '@/core/scoring/points';
import type { TextVariant } from '@/theme';
import type { RaceScore } from '@/types';

interface ScoreTextProps {
  score: RaceScore;
  isDiscarded: boolean;
  variant?: TextVariant;
}

/** Returns a score as a screen reader should say it: "25 OCS, discarded". */
export function describeScoreAloud({ pointsTenths, codes }: RaceScore, isDiscarded: boolean): string {
  return [formatPoints(pointsTenths), ...codes].join(' ') + (isDiscarded ? ', discarded' : '');
}

/** A race score, with its codes under it. */
export function ScoreText({ score, isDiscarded, variant = 'score' }: ScoreTextProps): ReactElement {
  const plainColor = isDiscarded ? 'secondaryText' : 'text';
  const hasCode = score.codes.length > 0;
  return (
    <>
      <AppText variant={variant} color={hasCode ? 'error' : plainColor} dense>
        {formatRacePoints(score.pointsTenths, isDiscarded)}
      </AppText>
      {score.codes.map((code) => (
        <AppText key={code} variant="code" color="error" dense>
          {code}
        </AppText>
      ))}
    </>
  );
}
