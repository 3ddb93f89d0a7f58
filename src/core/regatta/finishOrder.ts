import type { Finish, Race } from '@/types';
import { getById } from '@/utils/collections';

/** Returns the place of the finish at `index`, before any adjustment. Boats in a dead heat share one: 1, 2, 2, 4. */
export function getRecordedPlace({ finishes }: Race, index: number): number {
  let firstIndex = index;
  while (firstIndex > 0 && finishes[firstIndex].isTiedWithPrevious) firstIndex -= 1;
  return firstIndex + 1;
}

export function findRecordedPlace(race: Race, competitorId: string): number | undefined {
  const index = race.finishes.findIndex((finish) => finish.competitorId === competitorId);
  return index === -1 ? undefined : getRecordedPlace(race, index);
}

export function hasFinished(race: Race, competitorId: string): boolean {
  return race.finishes.some((finish) => finish.competitorId === competitorId);
}

/** Inserts `finish` at `index`, or after the dead heat that `index` lies within. */
function insertIntoOrder(finishes: readonly Finish[], finish: Finish, index: number): Finish[] {
  let insertionIndex = index;
  while (finishes[insertionIndex]?.isTiedWithPrevious) insertionIndex += 1;
  return [...finishes.slice(0, insertionIndex), finish, ...finishes.slice(insertionIndex)];
}

function removeFromOrder(finishes: readonly Finish[], finishId: string): Finish[] {
  return finishes.flatMap((finish, index) => {
    if (finish.id === finishId) return [];
    const previous = finishes[index - 1];
    // When the first boat of a dead heat is removed, the second must not tie with the boat ahead of both.
    const becomesFirstOfDeadHeat = index > 0 && previous.id === finishId && !previous.isTiedWithPrevious;
    return becomesFirstOfDeadHeat ? { ...finish, isTiedWithPrevious: false } : finish;
  });
}

/** Returns `race` itself when it is abandoned or the competitor already has a finish in it. */
export function insertFinish(race: Race, finish: Finish, index: number): Race {
  if (race.isAbandoned || (finish.competitorId !== null && hasFinished(race, finish.competitorId))) return race;
  const state = race.state === 'finished' ? 'finished' : 'running';
  return { ...race, state, finishes: insertIntoOrder(race.finishes, finish, index) };
}

export function removeFinish(race: Race, finishId: string): Race {
  const finishes = removeFromOrder(race.finishes, finishId);
  if (finishes.length === race.finishes.length) return race;
  // startAt stays, so that correcting a wrong first finish does not lose the start.
  return finishes.length > 0 ? { ...race, finishes } : { ...race, finishes, state: 'notStarted', closure: null };
}

/** Moves a finish to `index`, counted in the finishing order without it. */
export function moveFinish(race: Race, finishId: string, index: number): Race {
  const finish = { ...getById(race.finishes, finishId), sequenceNumber: null, isTiedWithPrevious: false };
  return { ...race, finishes: insertIntoOrder(removeFromOrder(race.finishes, finishId), finish, index) };
}

/** Marks or clears a dead heat between a finish and the one ahead of it. */
export function setDeadHeat(race: Race, finishId: string, isTiedWithPrevious: boolean): Race {
  const finishes = race.finishes.map((finish, index) =>
    finish.id === finishId && index > 0 ? { ...finish, isTiedWithPrevious } : finish,
  );
  return { ...race, finishes };
}
