import { useMemo } from 'react';

import { getRace } from '@/core/regatta/races';
import type { RaceTarget } from '@/store/actions/raceTarget';
import type { Race, RaceRef } from '@/types';

import { useAppState } from './useAppState';
import { useRuntime } from './useRuntime';

/** Returns a target that keeps its identity while the race's records change. */
export function useRaceTarget(eventId: string, { classId, number }: RaceRef): RaceTarget {
  const runtime = useRuntime();
  return useMemo(() => ({ runtime, eventId, classId, number }), [runtime, eventId, classId, number]);
}

/** Selects from the target's race, and re-renders the caller only when the selected value changes. */
export function useRaceValue<Value>(target: RaceTarget, selector: (race: Race) => Value): Value {
  return useAppState((state) => selector(getRace(state.regattasByEventId[target.eventId].races, target)));
}
