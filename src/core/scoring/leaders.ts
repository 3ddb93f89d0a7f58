import type { BoatClass, Regatta } from '@/types';

import { scoreClosedRaces } from './scoreSeries';

interface ClassLeaders {
  boatClass: BoatClass;
  /** More than one when the first rank is shared. */
  names: string[];
}

/** Returns the leader of each class that has a closed race. */
export function getClassLeaders(regatta: Regatta): ClassLeaders[] {
  return regatta.event.classes
    .map(({ id }) => scoreClosedRaces(regatta, id))
    .filter(({ raceResults, rows }) => raceResults.length > 0 && rows.length > 0)
    .map(({ boatClass, rows }) => ({
      boatClass,
      names: rows.filter(({ rank }) => rank === 1).map(({ entry }) => entry.name),
    }));
}
