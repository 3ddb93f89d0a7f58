// The only functions that change regattasByEventId. Each queues its writes, then updates the store.
import { stampChanges } from '@/core/regatta/events';
import type { Unsubscribe } from '@/services/appServices';
import type { ChangeContext, Regatta } from '@/types';
import { omitKey } from '@/utils/collections';

import type { UnavailableEvent } from './appState';
import { planChangeWrites, planDeletionWrites, planReplacementWrites } from './persistence/regattaWrites';
import { createChangeContext, type Runtime } from './runtime';

export type RegattaTransition = (regatta: Regatta, context: ChangeContext) => Regatta;

export function getRegatta({ store }: Runtime, eventId: string): Regatta {
  const regatta = store.getState().regattasByEventId[eventId];
  if (!regatta) throw new Error(`no regatta has eventId ${eventId}`);
  return regatta;
}

export function findRegatta({ store }: Runtime, eventId: string): Regatta | undefined {
  return store.getState().regattasByEventId[eventId];
}

export function findUnavailableEvent({ store }: Runtime, eventId: string): UnavailableEvent | undefined {
  return store.getState().unavailableEvents.find((event) => event.eventId === eventId);
}

/** Applies `transition` and writes the records that it changed. */
export function changeRegatta(runtime: Runtime, eventId: string, transition: RegattaTransition): void {
  const { store, services, writeQueue } = runtime;
  const context = createChangeContext(runtime);
  const previous = getRegatta(runtime, eventId);
  const changed = transition(previous, context);
  if (changed === previous) return;

  const next = stampChanges(previous, changed, context.now);
  const raceSetId = store.getState().raceSetIdsByEventId[eventId];
  writeQueue.enqueue(eventId, planChangeWrites(services.storage, previous, next, raceSetId));
  store.setState((state) => ({ regattasByEventId: { ...state.regattasByEventId, [eventId]: next } }));
}

/** Adds `regatta`, or replaces the event with its ID as a whole. */
export function putRegatta(runtime: Runtime, regatta: Regatta): void {
  const { store, services, writeQueue } = runtime;
  const eventId = regatta.event.id;
  const raceSetId = createChangeContext(runtime).createId();
  const replacedRaceSetId = store.getState().raceSetIdsByEventId[eventId];
  writeQueue.enqueue(eventId, planReplacementWrites(services.storage, regatta, raceSetId, replacedRaceSetId));
  store.setState((state) => ({
    regattasByEventId: { ...state.regattasByEventId, [eventId]: regatta },
    raceSetIdsByEventId: { ...state.raceSetIdsByEventId, [eventId]: raceSetId },
    undoStepsByEventId: omitKey(state.undoStepsByEventId, eventId),
    unavailableEvents: state.unavailableEvents.filter((event) => event.eventId !== eventId),
  }));
}

export function removeRegatta({ store, services, writeQueue }: Runtime, eventId: string): void {
  writeQueue.enqueue(eventId, planDeletionWrites(services.storage, eventId));
  store.setState((state) => ({
    regattasByEventId: omitKey(state.regattasByEventId, eventId),
    raceSetIdsByEventId: omitKey(state.raceSetIdsByEventId, eventId),
    undoStepsByEventId: omitKey(state.undoStepsByEventId, eventId),
    unavailableEvents: state.unavailableEvents.filter((event) => event.eventId !== eventId),
  }));
}

/** Calls `listener` for each regatta that is changed or replaced. Additions and deletions are not reported. */
export function subscribeToRegattaChanges(
  { store }: Runtime,
  listener: (previous: Regatta, next: Regatta) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state.regattasByEventId === previousState.regattasByEventId) return;
    for (const next of Object.values(state.regattasByEventId)) {
      const previous = previousState.regattasByEventId[next.event.id];
      if (previous && previous !== next) listener(previous, next);
    }
  });
}
