import { removeOrphanRecords } from '@/core/regatta/orphanRecords';
import type { KeyValueStorage } from '@/services/appServices';
import type { Regatta } from '@/types';
import { eventSharingSchema, publicationSchema, publisherSchema } from '@/types/publication';
import { raceSchema } from '@/types/race';
import { DEFAULT_SETTINGS, settingsSchema } from '@/types/settings';

import type { AppState, UnavailableEvent } from '../appState';
import {
  EVENT_KEY_PREFIX,
  eventRecordSchema,
  getRaceKeyPrefix,
  getReadableValues,
  PUBLICATION_KEY_PREFIX,
  PUBLISHER_KEY,
  readRecords,
  SETTINGS_KEY,
  SHARING_KEY_PREFIX,
} from './records';

type FindKeys = (keyPrefix: string) => string[];
type StoredEvents = Pick<AppState, 'regattasByEventId' | 'raceSetIdsByEventId' | 'unavailableEvents'>;
type StoredPreferences = Pick<
  AppState,
  'settings' | 'publisher' | 'publications' | 'sharingByEventId' | 'unreadableKeys'
>;

/** An event with a damaged race is unavailable as a whole, because its scores would be wrong without that race. */
async function loadEvent(
  storage: KeyValueStorage,
  findKeys: FindKeys,
  eventId: string,
): Promise<{ regatta: Regatta; raceSetId: string } | UnavailableEvent> {
  const [record] = await readRecords(storage, [EVENT_KEY_PREFIX + eventId], eventRecordSchema);
  if ('problem' in record) {
    return { eventId, name: null, cause: record.problem, readablePart: null, damagedRaceCount: 0, hasBackup: false };
  }
  const { event, raceSetId } = record.value;
  const raceRecords = await readRecords(storage, findKeys(getRaceKeyPrefix(eventId, raceSetId)), raceSchema);
  const regatta = removeOrphanRecords({ event, races: getReadableValues(raceRecords) });
  const problems = raceRecords.flatMap((raceRecord) => ('problem' in raceRecord ? raceRecord.problem : []));
  if (problems.length === 0) return { regatta, raceSetId };

  const cause = problems.includes('newerVersion') ? 'newerVersion' : 'damaged';
  const readablePart = cause === 'damaged' ? regatta : null;
  return { eventId, name: event.name, cause, readablePart, damagedRaceCount: problems.length, hasBackup: false };
}

async function loadEvents(storage: KeyValueStorage, findKeys: FindKeys): Promise<StoredEvents> {
  const eventIds = findKeys(EVENT_KEY_PREFIX).map((key) => key.slice(EVENT_KEY_PREFIX.length));
  const results = await Promise.all(eventIds.map((eventId) => loadEvent(storage, findKeys, eventId)));
  const loaded = results.filter((result) => 'regatta' in result);
  return {
    regattasByEventId: Object.fromEntries(loaded.map(({ regatta }) => [regatta.event.id, regatta])),
    raceSetIdsByEventId: Object.fromEntries(loaded.map(({ regatta, raceSetId }) => [regatta.event.id, raceSetId])),
    unavailableEvents: results.filter((result) => 'cause' in result),
  };
}

async function loadPreferences(storage: KeyValueStorage, findKeys: FindKeys): Promise<StoredPreferences> {
  const results = await Promise.all([
    readRecords(storage, findKeys(SETTINGS_KEY), settingsSchema),
    readRecords(storage, findKeys(PUBLISHER_KEY), publisherSchema),
    readRecords(storage, findKeys(PUBLICATION_KEY_PREFIX), publicationSchema),
    readRecords(storage, findKeys(SHARING_KEY_PREFIX), eventSharingSchema),
  ]);
  const [settings, publishers, publications, sharing] = results;
  return {
    settings: getReadableValues(settings).at(0) ?? DEFAULT_SETTINGS,
    publisher: getReadableValues(publishers).at(0) ?? null,
    publications: getReadableValues(publications).sort((first, second) => first.createdAt - second.createdAt),
    sharingByEventId: Object.fromEntries(getReadableValues(sharing).map((value) => [value.eventId, value])),
    unreadableKeys: results.flat().flatMap((result) => ('problem' in result ? result.key : [])),
  };
}

/** Reads and validates every record. It writes nothing, and rejects only when the keys cannot be listed. */
export async function loadStoredState(storage: KeyValueStorage): Promise<StoredEvents & StoredPreferences> {
  const keys = await storage.getAllKeys();
  const findKeys: FindKeys = (keyPrefix) => keys.filter((key) => key.startsWith(keyPrefix));
  const [events, preferences] = await Promise.all([loadEvents(storage, findKeys), loadPreferences(storage, findKeys)]);
  return { ...events, ...preferences };
}
