import type { ChangeContext, Finish, Race, RaceRef, Regatta } from '@/types';
import { getById } from '@/utils/collections';

import { hasFinished, insertFinish, removeFinish } from './finishOrder';
import { getClassRaces, getDefaultRace, getRace, isRaceClosed, putRace, updateRace } from './races';

/** A competitor, or with a null competitorId an unidentified boat. */
export type Finisher = Pick<Finish, 'competitorId' | 'sailDigits'>;

export function getNextSequenceNumber(races: readonly Race[]): number {
  let highest = 0;
  for (const race of races) {
    highest = Math.max(highest, race.closure?.sequenceNumber ?? 0);
    // No finish of a closed race is later in the sequence than its closure.
    if (race.closure) continue;
    for (const finish of race.finishes) highest = Math.max(highest, finish.sequenceNumber ?? 0);
  }
  return highest + 1;
}

function createUntimedFinish(finisher: Finisher, context: ChangeContext): Finish {
  return { id: context.createId(), ...finisher, finishedAt: null, sequenceNumber: null, isTiedWithPrevious: false };
}

/** Gives `finisher` the next place. A finish added to a closed race has no time. */
export function recordFinish(regatta: Regatta, raceRef: RaceRef, finisher: Finisher, context: ChangeContext): Regatta {
  return updateRace(regatta, raceRef, (race) => {
    const finish = createUntimedFinish(finisher, context);
    if (race.state !== 'finished') {
      finish.sequenceNumber = getNextSequenceNumber(regatta.races);
      finish.finishedAt = regatta.event.timerEnabled ? context.now : null;
    }
    return insertFinish(race, finish, race.finishes.length);
  });
}

export function insertMissedFinish(race: Race, competitorId: string, index: number, context: ChangeContext): Race {
  return insertFinish(race, createUntimedFinish({ competitorId }, context), index);
}

/** Returns the race that a boat of class `classId` was sailing when `finish` was recorded in `sourceRace`. */
export function getRaceAtCrossing(regatta: Regatta, sourceRace: Race, finish: Finish, classId: string): Race {
  if (classId === sourceRace.classId) return sourceRace;
  const crossingNumber = getCrossingNumber(sourceRace, finish);
  const raceClosedAfterCrossing = getClassRaces(regatta.races, classId)
    .filter(isRaceClosed)
    .find((race) => race.closure !== null && race.closure.sequenceNumber > crossingNumber);
  return raceClosedAfterCrossing ?? getDefaultRace(regatta.races, getById(regatta.event.classes, classId));
}

/** A finish that a correction positioned crossed just after the nearest sequenced finish ahead of it. */
function getCrossingNumber(race: Race, finish: Finish): number {
  const index = race.finishes.indexOf(finish);
  const isSequenced = (candidate: Finish): boolean => candidate.sequenceNumber !== null;
  const nearest = race.finishes.slice(0, index + 1).findLast(isSequenced) ?? race.finishes.find(isSequenced);
  return nearest?.sequenceNumber ?? Infinity;
}

/** Assigns an unidentified finish. A competitor of another class takes her place there by the crossing order. */
export function identifyFinish(regatta: Regatta, raceRef: RaceRef, finishId: string, competitorId: string): Regatta {
  const sourceRace = getRace(regatta.races, raceRef);
  const finish = getById(sourceRace.finishes, finishId);
  const { classId } = getById(regatta.event.competitors, competitorId);
  const targetRace = getRaceAtCrossing(regatta, sourceRace, finish, classId);
  if (targetRace.isAbandoned || hasFinished(targetRace, competitorId)) return regatta;

  const { id, finishedAt, sequenceNumber, isTiedWithPrevious } = finish;
  const identified = { id, competitorId, finishedAt, sequenceNumber, isTiedWithPrevious };
  if (targetRace === sourceRace) {
    const finishes = sourceRace.finishes.map((candidate) => (candidate === finish ? identified : candidate));
    return putRace(regatta, { ...sourceRace, finishes });
  }

  const crossingNumber = getCrossingNumber(sourceRace, finish);
  const laterIndex = targetRace.finishes.findIndex((other) => (other.sequenceNumber ?? 0) > crossingNumber);
  const index = laterIndex === -1 ? targetRace.finishes.length : laterIndex;
  const withTargetRace = putRace(
    regatta,
    insertFinish(targetRace, { ...identified, isTiedWithPrevious: false }, index),
  );
  return putRace(withTargetRace, removeFinish(sourceRace, finishId));
}
