import type { ChangeContext, Finish, Race, RaceRef, Regatta } from '@/types';

import { insertFinish } from './finishOrder';
import { updateRace } from './races';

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
