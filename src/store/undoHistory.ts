import { deleteCompetitor } from '@/core/regatta/competitors';
import { getChangedRaces } from '@/core/regatta/events';
import { removeOrphanRecords } from '@/core/regatta/orphanRecords';
import type { RaceRef, Regatta } from '@/types';

import type { UndoStep } from './appState';
import { changeRegatta, getRegatta, type RegattaTransition } from './regattas';
import type { Runtime } from './runtime';
import { showToast } from './toasts';

const MAX_UNDO_STEPS = 500;

function getUndoSteps({ store }: Runtime, eventId: string): UndoStep[] {
  return store.getState().undoStepsByEventId[eventId] ?? [];
}

function setUndoSteps({ store }: Runtime, eventId: string, steps: UndoStep[]): void {
  store.setState((state) => ({ undoStepsByEventId: { ...state.undoStepsByEventId, [eventId]: steps } }));
}

/** Applies `transition` as one undo step. Returns false, and records no step, when it changes nothing. */
export function applyUndoableChange(
  runtime: Runtime,
  eventId: string,
  raceRef: RaceRef,
  description: string,
  transition: RegattaTransition,
): boolean {
  const previous = getRegatta(runtime, eventId);
  changeRegatta(runtime, eventId, transition);
  const next = getRegatta(runtime, eventId);
  if (next === previous) return false;

  const step: UndoStep = {
    description,
    raceRef,
    previousRaces: previous.races,
    changedRaceIds: getChangedRaces(previous, next).map((race) => race.id),
    addedCompetitorIds: next.event.competitors.slice(previous.event.competitors.length).map(({ id }) => id),
  };
  setUndoSteps(runtime, eventId, [...getUndoSteps(runtime, eventId), step].slice(-MAX_UNDO_STEPS));
  return true;
}

/** Applies `transition` to the regatta and to the races of every undo step, so that no later undo reverts it. */
export function applyPermanentChange(
  runtime: Runtime,
  eventId: string,
  transition: (regatta: Regatta) => Regatta,
): void {
  const { event } = getRegatta(runtime, eventId);
  const steps = getUndoSteps(runtime, eventId).map((step) => ({
    ...step,
    previousRaces: transition({ event, races: step.previousRaces }).races,
  }));
  changeRegatta(runtime, eventId, transition);
  setUndoSteps(runtime, eventId, steps);
}

/** Needed after a change to the setup that earlier versions of the races would contradict. */
export function clearUndoHistory(runtime: Runtime, eventId: string): void {
  setUndoSteps(runtime, eventId, []);
}

/** Reverts the last Register action and returns its race, or returns null when there is none. */
export function undoLastAction(runtime: Runtime, eventId: string): RaceRef | null {
  const steps = getUndoSteps(runtime, eventId);
  const step = steps.at(-1);
  if (!step) return null;

  changeRegatta(runtime, eventId, ({ event, races }) => {
    const keptRaces = races.filter((race) => !step.changedRaceIds.includes(race.id));
    const restoredRaces = step.previousRaces.filter((race) => step.changedRaceIds.includes(race.id));
    return removeOrphanRecords({ event, races: [...keptRaces, ...restoredRaces] });
  });
  // A separate, later change: stored first, the deletion would take the competitor's finish with it.
  changeRegatta(runtime, eventId, (regatta) => step.addedCompetitorIds.reduce(deleteCompetitor, regatta));
  setUndoSteps(runtime, eventId, steps.slice(0, -1));
  runtime.services.device.vibrate('correction');
  showToast(runtime, `Undone: ${step.description}`);
  return step.raceRef;
}
