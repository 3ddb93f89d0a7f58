import type { BoatClass, Finish, Race, RaceRef, Regatta, ScoreRef } from '@/types';
import { getById } from '@/utils/collections';

import { hasFinished, insertFinish, removeFinish } from './finishOrder';
import { getLatestAttempts, getRace, putRace } from './races';

function isSequenced(finish: Finish): boolean {
  return finish.sequenceNumber !== null;
}

/** A finish that a correction positioned crossed just after the nearest sequenced finish ahead of it. */
function getCrossingNumber(race: Race, finishId: string): number {
  const index = race.finishes.findIndex(({ id }) => id === finishId);
  const nearest = race.finishes.slice(0, index + 1).findLast(isSequenced) ?? race.finishes.find(isSequenced);
  return nearest?.sequenceNumber ?? Infinity;
}

/**
 * Returns the races of `boatClass` that a finish recorded in `sourceRace` can belong to, the likelier first:
 * the race whose boats had last begun to finish, and the race after it.
 */
export function listRacesAtCrossing(
  races: readonly Race[],
  sourceRace: Race,
  finishId: string,
  boatClass: BoatClass,
): Race[] {
  if (boatClass.id === sourceRace.classId) return [sourceRace];
  const crossingNumber = getCrossingNumber(sourceRace, finishId);
  const classRaces = getLatestAttempts(races, boatClass).filter((race) => !race.isAbandoned);
  const finishingIndex = classRaces.findLastIndex((race) =>
    race.finishes.some(({ sequenceNumber }) => sequenceNumber !== null && sequenceNumber < crossingNumber),
  );
  if (finishingIndex === -1) return classRaces.slice(0, 1);

  const candidates = classRaces.slice(finishingIndex, finishingIndex + 2);
  const { closure } = classRaces[finishingIndex];
  return closure && closure.sequenceNumber < crossingNumber ? candidates.reverse() : candidates;
}

/** Assigns an unidentified finish. In a race of another class she takes the place that the crossing order gives her. */
export function identifyFinish(regatta: Regatta, sourceRef: RaceRef, finishId: string, identity: ScoreRef): Regatta {
  const sourceRace = getRace(regatta.races, sourceRef);
  const targetRace = getRace(regatta.races, identity);
  const { competitorId } = identity;
  if (targetRace.isAbandoned || hasFinished(targetRace, competitorId)) return regatta;

  const { id, finishedAt, sequenceNumber, isTiedWithPrevious } = getById(sourceRace.finishes, finishId);
  const identified = { id, competitorId, finishedAt, sequenceNumber, isTiedWithPrevious };
  if (targetRace === sourceRace) {
    const finishes = sourceRace.finishes.map((finish) => (finish.id === finishId ? identified : finish));
    return putRace(regatta, { ...sourceRace, finishes });
  }

  const crossingNumber = getCrossingNumber(sourceRace, finishId);
  const laterIndex = targetRace.finishes.findIndex((other) => (other.sequenceNumber ?? 0) > crossingNumber);
  const index = laterIndex === -1 ? targetRace.finishes.length : laterIndex;
  const withTargetRace = putRace(
    regatta,
    insertFinish(targetRace, { ...identified, isTiedWithPrevious: false }, index),
  );
  return putRace(withTargetRace, removeFinish(sourceRace, finishId));
}
