// Each function orders its writes so that stopping after any one of them leaves valid data and loses no saved finish.
import type { KeyValueStorage } from '@/services/appServices';
import type { Regatta } from '@/types';

import { createRecordRemoval, createRecordWrite, EVENT_KEY_PREFIX, getRaceKeyPrefix } from './records';
import type { Write } from './writeQueue';

function createEventWrite(storage: KeyValueStorage, { event }: Regatta, raceSetId: string): Write {
  return createRecordWrite(storage, EVENT_KEY_PREFIX + event.id, { raceSetId, event });
}

function createPrefixRemoval(storage: KeyValueStorage, keyPrefix: string): Write {
  return async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length > 0) await storage.multiRemove(keys);
  };
}

/**
 * The setup comes first: races may refer to what it adds, and loading drops what it no longer has.
 * Races that gain finishes precede those that lose some, so a finish that changes race is always in one of them.
 * Among equals, a removal comes first, so that two attempts of one race are never both unabandoned.
 */
export function planChangeWrites(
  storage: KeyValueStorage,
  previous: Regatta,
  next: Regatta,
  raceSetId: string,
): Write[] {
  const keyPrefix = getRaceKeyPrefix(next.event.id, raceSetId);
  const previousRacesById = new Map(previous.races.map((race) => [race.id, race]));
  const nextRaceIds = new Set(next.races.map((race) => race.id));
  const removals = previous.races
    .filter((race) => !nextRaceIds.has(race.id))
    .map((race) => ({
      finishCountChange: -race.finishes.length,
      write: createRecordRemoval(storage, keyPrefix + race.id),
    }));
  const updates = next.races
    .filter((race) => race !== previousRacesById.get(race.id))
    .map((race) => ({
      finishCountChange: race.finishes.length - (previousRacesById.get(race.id)?.finishes.length ?? 0),
      write: createRecordWrite(storage, keyPrefix + race.id, race),
    }));
  const raceWrites = [...removals, ...updates]
    .sort((first, second) => second.finishCountChange - first.finishCountChange)
    .map(({ write }) => write);
  return next.event === previous.event ? raceWrites : [createEventWrite(storage, next, raceSetId), ...raceWrites];
}

/** The races go under a new raceSetId, and take effect together when the event's key is switched to it. */
export function planReplacementWrites(
  storage: KeyValueStorage,
  regatta: Regatta,
  raceSetId: string,
  replacedRaceSetId: string | undefined,
): Write[] {
  const eventId = regatta.event.id;
  return [
    ...regatta.races.map((race) => createRecordWrite(storage, getRaceKeyPrefix(eventId, raceSetId) + race.id, race)),
    createEventWrite(storage, regatta, raceSetId),
    ...(replacedRaceSetId ? [createPrefixRemoval(storage, getRaceKeyPrefix(eventId, replacedRaceSetId))] : []),
  ];
}

/** Without its event's key a race is never read, so that key goes first. */
export function planDeletionWrites(storage: KeyValueStorage, eventId: string): Write[] {
  return [
    createRecordRemoval(storage, EVENT_KEY_PREFIX + eventId),
    createPrefixRemoval(storage, getRaceKeyPrefix(eventId)),
  ];
}
