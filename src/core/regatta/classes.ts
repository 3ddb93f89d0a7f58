import type { BoatClass, Division, Regatta, RegattaEvent } from '@/types';
import { upsertById } from '@/utils/collections';

import { updateEvent } from './events';

export type ClassInput = Omit<BoatClass, 'id'>;

export const DEFAULT_CLASS_OPTIONS: Omit<ClassInput, 'name'> = {
  deductions: 0,
  maxRaces: 10,
  discardThresholds: null,
  nonFinisherPointsRule: 'seriesEntries',
  tieBreakRule: 'appendixA',
};

export function putClass(regatta: Regatta, boatClass: BoatClass): Regatta {
  return updateEvent(regatta, { classes: upsertById(regatta.event.classes, boatClass) });
}

/**
 * Deletes a class with its divisions, races and competitors. A competitor who has results in another class returns
 * to that class, so no score changes there.
 */
export function deleteClass({ event, races }: Regatta, classId: string): Regatta {
  const competitors = event.competitors.flatMap((competitor) => {
    const formerEntries = competitor.formerEntries.filter((entry) => entry.classId !== classId);
    if (competitor.classId !== classId) return { ...competitor, formerEntries };
    const resumedEntry = formerEntries.at(-1);
    return resumedEntry ? { ...competitor, ...resumedEntry, formerEntries: formerEntries.slice(0, -1) } : [];
  });
  const classes = event.classes.filter((boatClass) => boatClass.id !== classId);
  const divisions = event.divisions.filter((division) => division.classId !== classId);
  return {
    event: { ...event, classes, divisions, competitors },
    races: races.filter((race) => race.classId !== classId),
  };
}

export function getClassDivisions(event: RegattaEvent, classId: string): Division[] {
  return event.divisions.filter((division) => division.classId === classId);
}

export function putDivision(regatta: Regatta, division: Division): Regatta {
  return updateEvent(regatta, { divisions: upsertById(regatta.event.divisions, division) });
}

/** Deletes a division. Its competitors stay in the class. */
export function deleteDivision(regatta: Regatta, divisionId: string): Regatta {
  const clearDivision = <Holder extends { divisionId: string | null }>(holder: Holder): Holder =>
    holder.divisionId === divisionId ? { ...holder, divisionId: null } : holder;
  return updateEvent(regatta, {
    divisions: regatta.event.divisions.filter((division) => division.id !== divisionId),
    competitors: regatta.event.competitors.map((competitor) => ({
      ...clearDivision(competitor),
      formerEntries: competitor.formerEntries.map(clearDivision),
    })),
  });
}
