import type { AdjustmentInput, ChangeContext, Race, RaceRef, Regatta } from '@/types';

import { addAdjustments, getEntriesWithoutRecord, removeAdjustments } from './adjustments';
import { getEntries } from './entries';
import { getNextSequenceNumber } from './finishes';
import {
  createRace,
  getAttempts,
  getRace,
  isRaceInProgress,
  isRaceOver,
  isRaceRunning,
  putRace,
  updateRace,
} from './races';
import { SCORING_CODES } from '../scoring/scoringCodes';

/** Starts the race at `startAt`, or corrects its start time. */
export function setStartTime(race: Race, startAt: number): Race {
  return { ...race, startAt, countdown: null, state: race.state === 'finished' ? 'finished' : 'running' };
}

export function canStartRace(race: Race): boolean {
  return !isRaceOver(race) && !isRaceInProgress(race);
}

export function canRecallStart(race: Race): boolean {
  return race.startAt !== null && race.finishes.length === 0 && !race.isAbandoned;
}

/** A general recall. RRS 30.2 and 30.4 keep ZFP and BFD in force for the restart; OCS and UFD lapse. */
export function recallStart(race: Race, now: number): Race {
  if (!canRecallStart(race)) return race;
  const withoutLapsedCodes = removeAdjustments(race, ({ code }) => code === 'OCS' || code === 'UFD', now);
  return { ...withoutLapsedCodes, startAt: null, state: 'notStarted' };
}

/** Closes a race that has a finish. Of `dncCompetitorIds`, those without a finish or an adjustment are scored DNC. */
export function closeRace(
  regatta: Regatta,
  raceRef: RaceRef,
  dncCompetitorIds: readonly string[],
  context: ChangeContext,
): Regatta {
  return updateRace(regatta, raceRef, (race) => {
    if (!isRaceRunning(race)) return race;
    const entries = getEntries(regatta.event, race.classId);
    const dncInputs = getEntriesWithoutRecord(race, entries)
      .filter(({ competitorId }) => dncCompetitorIds.includes(competitorId))
      .map(({ competitorId }): AdjustmentInput => ({ competitorId, code: 'DNC', reason: SCORING_CODES.DNC.meaning }));
    const entrantIds = entries.filter((entry) => !entry.hasMoved).map((entry) => entry.competitorId);
    const closure = { sequenceNumber: getNextSequenceNumber(regatta.races), entrantIds };
    return { ...addAdjustments(race, dncInputs, context), state: 'finished', countdown: null, closure };
  });
}

export function abandonRace(race: Race): Race {
  return { ...race, isAbandoned: true, countdown: null };
}

/** Adds a new attempt under the number of an abandoned race. RRS 30.2 and 30.4: only ZFP and BFD carry over. */
export function resailRace(regatta: Regatta, raceRef: RaceRef, context: ChangeContext): Regatta {
  const abandoned = getRace(regatta.races, raceRef);
  if (!abandoned.isAbandoned) return regatta;
  // They carry over even when a later code, such as RET, superseded them in the abandoned attempt.
  const carriedOver = abandoned.adjustments.filter(
    ({ code, removedAt }) => (code === 'ZFP' || code === 'BFD') && removedAt === null,
  );
  const resail = createRace(raceRef, abandoned.attempt + 1);
  return putRace(regatta, addAdjustments(resail, carriedOver, context));
}

/** Returns the attempt that can be reinstated: the last abandoned one, unless its resail has begun. */
export function findReinstatableAttempt(races: readonly Race[], raceRef: RaceRef): Race | undefined {
  const latest = getRace(races, raceRef);
  if (latest.isAbandoned) return latest;
  return canStartRace(latest) ? getAttempts(races, raceRef).at(-2) : undefined;
}

/** Scores an abandoned attempt again, and drops its resail if that has not begun. */
export function reinstateRace(regatta: Regatta, raceRef: RaceRef): Regatta {
  const attempt = findReinstatableAttempt(regatta.races, raceRef);
  if (!attempt) return regatta;
  const latest = getRace(regatta.races, raceRef);
  const races = regatta.races.filter((race) => race === attempt || race !== latest);
  return putRace({ ...regatta, races }, { ...attempt, isAbandoned: false });
}
