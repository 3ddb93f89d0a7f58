import type { Adjustment, Race, Regatta, RegattaEvent } from '@/types';

import { removeOrphanRecords } from '../regatta/orphanRecords';
import { createRace } from '../regatta/races';
import { normalizeSailId } from '../regatta/sailIds';
import { SCORING_CODES } from '../scoring/scoringCodes';

function areDistinct(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function haveDistinctIds(items: readonly { id: string }[]): boolean {
  return areDistinct(items.map(({ id }) => id));
}

function isSetupConsistent({ classes, divisions, competitors }: RegattaEvent): boolean {
  const classIds = new Set(classes.map(({ id }) => id));
  const classIdsByDivisionId = new Map(divisions.map(({ id, classId }) => [id, classId]));
  const entries = competitors.flatMap((competitor) =>
    [competitor, ...competitor.formerEntries].map((entry) => ({ ...entry, competitorId: competitor.id })),
  );
  return (
    [classes, divisions, competitors].every(haveDistinctIds) &&
    [...divisions, ...entries].every(({ classId }) => classIds.has(classId)) &&
    entries.every(
      ({ classId, divisionId }) => divisionId === null || classIdsByDivisionId.get(divisionId) === classId,
    ) &&
    areDistinct(entries.map(({ classId, competitorId }) => `${classId}/${competitorId}`)) &&
    areDistinct(entries.map(({ classId, sailId }) => `${classId}/${normalizeSailId(sailId)}`))
  );
}

function hasRequiredPoints({ code, pointsTenths, redressMethod }: Adjustment): boolean {
  const isAverage = code === 'RDG' && redressMethod !== undefined;
  return SCORING_CODES[code].kind !== 'enteredPoints' || isAverage || pointsTenths !== undefined;
}

function isRaceConsistent(race: Race, { classes }: RegattaEvent): boolean {
  return (
    race.id === createRace(race, race.attempt).id &&
    classes.some(({ id, maxRaces }) => id === race.classId && race.number <= maxRaces) &&
    (race.state === 'finished') === (race.closure !== null) &&
    [race.finishes, race.adjustments].every(haveDistinctIds) &&
    areDistinct(race.finishes.flatMap(({ competitorId }) => competitorId ?? [])) &&
    race.adjustments.every(hasRequiredPoints)
  );
}

/** Checks the rules that span records, which their schemas cannot: unique IDs and sail IDs, and valid references. */
export function isRegattaConsistent(regatta: Regatta): boolean {
  const { event, races } = regatta;
  const racesWithoutOrphans = removeOrphanRecords(regatta).races;
  return (
    isSetupConsistent(event) &&
    haveDistinctIds(races) &&
    areDistinct(races.filter((race) => !race.isAbandoned).map(({ classId, number }) => `${classId}/${number}`)) &&
    races.every((race, index) => isRaceConsistent(race, event) && race === racesWithoutOrphans[index])
  );
}
