import { useMemo } from 'react';

import { scoreSeries } from '@/core/scoring/scoreSeries';
import type { Regatta, Standings } from '@/types';

export function useStandings(regatta: Regatta, classId: string): Standings {
  return useMemo(() => scoreSeries(regatta, classId), [regatta, classId]);
}
