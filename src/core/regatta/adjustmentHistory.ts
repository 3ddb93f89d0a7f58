import type { Adjustment, BoatClass, Entry, Race, Regatta } from '@/types';

import { getEffectiveAdjustments } from './adjustments';
import { getEntries, indexEntriesByCompetitorId } from './entries';
import { getClassRaces } from './races';

export interface AdjustmentRecord {
  adjustment: Adjustment;
  boatClass: BoatClass;
  race: Race;
  entry: Entry;
  status: 'applies' | 'replaced' | 'removed' | 'abandoned';
}

function getStatus(adjustment: Adjustment, race: Race, effective: ReadonlySet<Adjustment>): AdjustmentRecord['status'] {
  if (adjustment.removedAt !== null) return 'removed';
  if (race.isAbandoned) return 'abandoned';
  return effective.has(adjustment) ? 'applies' : 'replaced';
}

/** Lists every adjustment of the event, the newest first. */
export function getAdjustmentHistory({ event, races }: Regatta): AdjustmentRecord[] {
  const records = event.classes.flatMap((boatClass) => {
    const entriesByCompetitorId = indexEntriesByCompetitorId(getEntries(event, boatClass.id));
    return getClassRaces(races, boatClass.id).flatMap((race) => {
      const effective = new Set([...getEffectiveAdjustments(race).values()].flat());
      return race.adjustments.flatMap((adjustment) => {
        const entry = entriesByCompetitorId.get(adjustment.competitorId);
        return entry ? { adjustment, boatClass, race, entry, status: getStatus(adjustment, race, effective) } : [];
      });
    });
  });
  return records.sort((first, second) => first.adjustment.createdAt - second.adjustment.createdAt).reverse();
}
