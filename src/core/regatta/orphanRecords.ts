import type { Regatta } from '@/types';

import { removeCompetitorRecords } from './competitors';
import { getEntries } from './entries';

/**
 * Removes the races, finishes and adjustments whose class or competitor is not in the event's setup.
 * A deletion writes the setup first, so this completes one that was interrupted.
 */
export function removeOrphanRecords({ event, races }: Regatta): Regatta {
  const entrantIdsByClassId = new Map(
    event.classes.map(({ id }) => [id, new Set(getEntries(event, id).map((entry) => entry.competitorId))]),
  );
  return {
    event,
    races: races.flatMap((race) => {
      const entrantIds = entrantIdsByClassId.get(race.classId);
      return entrantIds ? removeCompetitorRecords(race, (competitorId) => !entrantIds.has(competitorId)) : [];
    }),
  };
}
