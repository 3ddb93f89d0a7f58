import { useMemo } from 'react';

import type { RaceTarget } from '@/store/actions/raceTarget';
import type { RaceRef } from '@/types';

import { useRuntime } from './useRuntime';

/** Returns a target that keeps its identity while the race's records change. */
export function useRaceTarget(eventId: string, { classId, number }: RaceRef): RaceTarget {
  const runtime = useRuntime();
  return useMemo(() => ({ runtime, eventId, classId, number }), [runtime, eventId, classId, number]);
}
