import type { Entry, RegattaEvent } from '@/types';

import { normalizeSailId, sortBySailId } from './sailIds';

/** Returns every row of the class's table (RRS A2.2), competitors who moved to another class included. */
export function getEntries(event: RegattaEvent, classId: string): Entry[] {
  const entries: Entry[] = [];
  for (const competitor of event.competitors) {
    const hasMoved = competitor.classId !== classId;
    const classEntry = hasMoved ? competitor.formerEntries.find((former) => former.classId === classId) : competitor;
    if (classEntry) {
      const { sailId, divisionId } = classEntry;
      entries.push({ competitorId: competitor.id, name: competitor.name, sailId, divisionId, hasMoved });
    }
  }
  return entries;
}

export function getEntriesInSailOrder(event: RegattaEvent, classId: string): Entry[] {
  return sortBySailId(getEntries(event, classId), (entry) => entry.sailId);
}

export function indexEntriesByCompetitorId(entries: readonly Entry[]): Map<string | null, Entry> {
  return new Map(entries.map((entry) => [entry.competitorId, entry]));
}

export function findEntryBySailId(event: RegattaEvent, classId: string, sailId: string): Entry | undefined {
  const normalizedSailId = normalizeSailId(sailId);
  return getEntries(event, classId).find((entry) => normalizeSailId(entry.sailId) === normalizedSailId);
}
