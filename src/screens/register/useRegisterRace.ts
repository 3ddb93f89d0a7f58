import { useMemo } from 'react';

import { getCodeLabels } from '@/core/regatta/adjustments';
import { getEntriesInSailOrder } from '@/core/regatta/entries';
import { type ListedFinisher, listFinishers } from '@/core/regatta/finisherList';
import { getUnfinishedEntries } from '@/core/regatta/races';
import { useRaceTarget } from '@/hooks/useRaceTarget';
import type { RaceTarget } from '@/store/actions/raceTarget';
import type { BoatClass, Entry, Race, Regatta } from '@/types';
import { getById } from '@/utils/collections';

/** One race, with what the parts of Register show of it. */
export interface RegisterRace {
  regatta: Regatta;
  boatClass: BoatClass;
  race: Race;
  target: RaceTarget;
  /** In sail-number order. */
  entries: Entry[];
  unfinishedEntries: Entry[];
  finishers: ListedFinisher[];
  codesByCompetitorId: Map<string | null, string>;
}

export function useRegisterRace(regatta: Regatta, race: Race): RegisterRace {
  const { event } = regatta;
  const entries = useMemo(() => getEntriesInSailOrder(event, race.classId), [event, race.classId]);
  return {
    regatta,
    boatClass: getById(event.classes, race.classId),
    race,
    target: useRaceTarget(event.id, race),
    entries,
    unfinishedEntries: getUnfinishedEntries(race, entries),
    finishers: listFinishers(race, entries),
    codesByCompetitorId: getCodeLabels(race),
  };
}
