import * as countdowns from '@/core/regatta/countdown';
import * as lifecycle from '@/core/regatta/raceLifecycle';

import { applyRaceAction, applyRegisterAction, type RaceTarget } from './raceTarget';

export function startRace(target: RaceTarget): void {
  applyRaceAction(target, `the start of race ${target.number}`, (race, { now }) => lifecycle.setStartTime(race, now));
}

export function correctStartTime(target: RaceTarget, startAt: number): void {
  applyRaceAction(target, 'correcting the start time', (race) => lifecycle.setStartTime(race, startAt));
}

export function beginCountdown(target: RaceTarget, sequenceName: countdowns.StartSequenceName): void {
  applyRaceAction(target, `the countdown to race ${target.number}`, (race, { now }) =>
    countdowns.beginCountdown(race, sequenceName, now),
  );
}

export function syncCountdown(target: RaceTarget): void {
  applyRaceAction(target, 'syncing the countdown', (race, { now }) => countdowns.syncCountdown(race, now));
}

export function postponeStart(target: RaceTarget): void {
  applyRaceAction(target, 'the postponement', countdowns.cancelCountdown);
}

export function recallStart(target: RaceTarget): void {
  applyRaceAction(target, 'the general recall', (race, { now }) => lifecycle.recallStart(race, now));
}

export function closeRace(target: RaceTarget, dncCompetitorIds: readonly string[]): void {
  applyRegisterAction(target, `closing race ${target.number}`, (regatta, context) =>
    lifecycle.closeRace(regatta, target, dncCompetitorIds, context),
  );
}

export function abandonRace(target: RaceTarget): void {
  applyRaceAction(target, `abandoning race ${target.number}`, lifecycle.abandonRace);
}

export function resailRace(target: RaceTarget): void {
  applyRegisterAction(target, `the resail of race ${target.number}`, (regatta, context) =>
    lifecycle.resailRace(regatta, target, context),
  );
}

export function reinstateRace(target: RaceTarget): void {
  applyRegisterAction(target, `reinstating race ${target.number}`, (regatta) =>
    lifecycle.reinstateRace(regatta, target),
  );
}
