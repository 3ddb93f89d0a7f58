import { randomUUID } from 'expo-crypto';

import { updateEvent } from '@/core/regatta/events';
import type { KeyValueStorage } from '@/services/appServices';

import { createSampleEvents } from './sampleEvents';
import { storeRegattas } from './storeRegattas';

const MARKER_KEY = 'dev/sampleEventsLoaded';

/** Wraps `storage` so that the sample events are added before its first read, once for each installation. */
export function withSampleEvents(storage: KeyValueStorage): KeyValueStorage {
  async function getAllKeys(): Promise<readonly string[]> {
    if ((await storage.getItem(MARKER_KEY)) === null) {
      // The server binds an event's ID to one token, so each installation needs IDs of its own.
      await storeRegattas(
        storage,
        createSampleEvents(Date.now()).map((regatta) => updateEvent(regatta, { id: randomUUID() })),
      );
      await storage.setItem(MARKER_KEY, 'true');
    }
    return storage.getAllKeys();
  }
  return { ...storage, getAllKeys };
}
