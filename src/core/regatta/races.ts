import type { BoatClass, Entry, Race, RaceRef, Regatta } from '@/types';
import { createRange, groupBy, upsertById } from '@/utils/collections';

export function createRace({ classId, number }: RaceRef, attempt = 1): Race {
  return {
    id: `${classId}-${number}-${attempt}`,
    classId,
    number,
    attempt,
    state: 'notStarted',
    isAbandoned: false,
    startAt: null,
    countdown: null,
    finishes: [],
    adjustments: [],
    closure: null,
    updatedAt: 0,
  };
}

/** Returns the class's races in order of number and attempt. */
export function getClassRaces(races: readonly Race[], classId: string): Race[] {
  return races
    .filter((race) => race.classId === classId)
    .sort((first, second) => first.number - second.number || first.attempt - second.attempt);
}

/** Returns the recorded attempts of a race, the earliest first. */
export function getAttempts(races: readonly Race[], raceRef: RaceRef): Race[] {
  return getClassRaces(
    races.filter((race) => race.number === raceRef.number),
    raceRef.classId,
  );
}

/** Returns the latest attempt of a race, or an empty race when nothing is recorded for it. */
export function getRace(races: readonly Race[], raceRef: RaceRef): Race {
  return getAttempts(races, raceRef).at(-1) ?? createRace(raceRef);
}

/** Returns every attempt of each race up to the class's maxRaces, with an empty race for each unused number. */
export function getPlannedRaces(races: readonly Race[], boatClass: BoatClass): Race[] {
  const attemptsByNumber = groupBy(getClassRaces(races, boatClass.id), (race) => race.number);
  return createRange(boatClass.maxRaces).flatMap(
    (number) => attemptsByNumber.get(number) ?? createRace({ classId: boatClass.id, number }),
  );
}

/** Returns the latest attempt of each race up to the class's maxRaces. */
export function getLatestAttempts(races: readonly Race[], boatClass: BoatClass): Race[] {
  return getPlannedRaces(races, boatClass).filter((race, index, planned) => planned[index + 1]?.number !== race.number);
}

/** Adds or replaces `race`. A race without any record is removed instead. */
export function putRace(regatta: Regatta, race: Race): Regatta {
  const hasRecords = isRaceUsed(race) || race.adjustments.length > 0 || race.attempt > 1;
  const races = hasRecords ? upsertById(regatta.races, race) : regatta.races.filter(({ id }) => id !== race.id);
  return { ...regatta, races };
}

/** Applies `transition` to the latest attempt of a race. Returns `regatta` itself when the race is unchanged. */
export function updateRace(regatta: Regatta, raceRef: RaceRef, transition: (race: Race) => Race): Regatta {
  const race = getRace(regatta.races, raceRef);
  const changedRace = transition(race);
  return changedRace === race ? regatta : putRace(regatta, changedRace);
}

/** RRS 90.3(a): a race is scored when a boat has finished it and it is not abandoned. */
export function isRaceScored(race: Race): boolean {
  return race.finishes.length > 0 && !race.isAbandoned;
}

export function isRaceClosed(race: Race): boolean {
  return race.state === 'finished' && !race.isAbandoned;
}

/** True for a race that is closed or abandoned. */
export function isRaceOver(race: Race): boolean {
  return race.state === 'finished' || race.isAbandoned;
}

/** True for an open race that has a countdown, a start or a finish, as opposed to codes alone. */
export function isRaceInProgress(race: Race): boolean {
  if (isRaceOver(race)) return false;
  return race.startAt !== null || race.countdown !== null || race.finishes.length > 0;
}

/** True for an open race that has a finish. Results scores it; a shared scoreboard does not. */
export function isRaceRunning(race: Race): boolean {
  return isRaceScored(race) && race.state !== 'finished';
}

export function isRaceOpen(race: Race): boolean {
  if (isRaceOver(race)) return false;
  return isRaceInProgress(race) || race.adjustments.some((adjustment) => adjustment.removedAt === null);
}

function isRaceUsed(race: Race): boolean {
  return isRaceOver(race) || isRaceOpen(race);
}

/** Returns the highest race number that has any record, or 0. */
export function getHighestUsedRaceNumber(races: readonly Race[], classId: string): number {
  return getClassRaces(races, classId).at(-1)?.number ?? 0;
}

/** Returns the class's open race, else the race with its lowest unused number, if it has one left. */
export function findNextRace(races: readonly Race[], boatClass: BoatClass): Race | undefined {
  const attempts = getLatestAttempts(races, boatClass);
  return attempts.findLast(isRaceInProgress) ?? attempts.find(isRaceOpen) ?? attempts.find((race) => !isRaceUsed(race));
}

/** Returns the race that Register opens: the class's next race, else its last. */
export function getDefaultRace(races: readonly Race[], boatClass: BoatClass): Race {
  return findNextRace(races, boatClass) ?? getRace(races, { classId: boatClass.id, number: boatClass.maxRaces });
}

/** Returns the race that a boat of the class is finishing now. A later race that is only counting down is passed over. */
export function getFinishingRace(races: readonly Race[], boatClass: BoatClass): Race {
  const startedRace = getClassRaces(races, boatClass.id).findLast((race) => isRaceInProgress(race) && !race.countdown);
  return startedRace ?? getDefaultRace(races, boatClass);
}

/** Returns the entries that took part in `race`, or still can, and have no finish in it. */
export function getUnfinishedEntries(race: Race, entries: readonly Entry[]): Entry[] {
  const finisherIds = new Set(race.finishes.map((finish) => finish.competitorId));
  return entries.filter(
    ({ competitorId, hasMoved }) =>
      !finisherIds.has(competitorId) && (!hasMoved || race.closure?.entrantIds.includes(competitorId)),
  );
}
