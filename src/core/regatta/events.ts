import type { Race, Regatta, RegattaEvent } from '@/types';
import { formatCount, joinWithDots } from '@/utils/text';

import { cancelCountdown } from './countdown';
import { isRaceScored, putRace } from './races';

export type EventDetails = Pick<RegattaEvent, 'name' | 'timerEnabled' | 'uploadFileName'>;

export function createRegatta(eventId: string, details: EventDetails, now: number): Regatta {
  const setup = { classes: [], divisions: [], competitors: [] };
  return {
    event: { id: eventId, ...details, createdAt: now, updatedAt: now, publishToken: null, ...setup },
    races: [],
  };
}

export function updateEvent(regatta: Regatta, changes: Partial<RegattaEvent>): Regatta {
  return { ...regatta, event: { ...regatta.event, ...changes } };
}

/** Turning the timer off cancels any countdown, which would otherwise set a start time. */
export function updateEventDetails(regatta: Regatta, details: Partial<EventDetails>): Regatta {
  const cancelledRaces =
    details.timerEnabled === false ? regatta.races.filter((race) => race.countdown).map(cancelCountdown) : [];
  return cancelledRaces.reduce(putRace, updateEvent(regatta, details));
}

/** Returns the time of the last change to the event's setup or any of its races. */
export function getLastChangeTime({ event, races }: Regatta): number {
  return Math.max(event.updatedAt, ...races.map((race) => race.updatedAt));
}

/** Sets updatedAt on the parts of `next` that are not identical to those of `previous`. */
export function stampChanges(previous: Regatta, next: Regatta, now: number): Regatta {
  // Each change is later than the one before, also after the phone's clock was set back.
  const updatedAt = Math.max(now, getLastChangeTime(previous) + 1);
  const unchangedRaces = new Set(previous.races);
  return {
    event: next.event === previous.event ? next.event : { ...next.event, updatedAt },
    races: next.races.map((race) => (unchangedRaces.has(race) ? race : { ...race, updatedAt })),
  };
}

/** Returns the races that are in only one of the two regattas, so both versions of a changed race. */
export function getChangedRaces(previous: Regatta, next: Regatta): Race[] {
  const previousRaces = new Set(previous.races);
  const nextRaces = new Set(next.races);
  return [
    ...previous.races.filter((race) => !nextRaces.has(race)),
    ...next.races.filter((race) => !previousRaces.has(race)),
  ];
}

/** Returns, for example, "3 classes · 96 competitors · 12 races". */
export function summarizeRegatta({ event, races }: Regatta): string {
  return joinWithDots([
    formatCount(event.classes.length, 'class', 'classes'),
    formatCount(event.competitors.length, 'competitor'),
    formatCount(races.filter(isRaceScored).length, 'race'),
  ]);
}
