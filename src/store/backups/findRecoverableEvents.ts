import type { FileStore } from '@/services/appServices';

import type { AppState, UnavailableEvent } from '../appState';
import { listBackupFiles, readBackups } from './backupFiles';

/** Returns the unavailable events with what their backups add, and the events that exist only as backups. */
export async function findRecoverableEvents(
  files: FileStore,
  { regattasByEventId, unavailableEvents }: Pick<AppState, 'regattasByEventId' | 'unavailableEvents'>,
): Promise<UnavailableEvent[]> {
  const eventsById = new Map(unavailableEvents.map((event) => [event.eventId, event]));
  const backedUpEventIds = new Set((await listBackupFiles(files)).map((file) => file.eventId));
  for (const eventId of backedUpEventIds) {
    if (eventId in regattasByEventId) continue;
    const newestBackup = (await readBackups(files, eventId)).at(0);
    if (!newestBackup) continue;
    const event = eventsById.get(eventId) ?? {
      eventId,
      name: null,
      cause: 'missing',
      readablePart: null,
      damagedRaceCount: 0,
    };
    eventsById.set(eventId, { ...event, name: event.name ?? newestBackup.regatta.event.name, hasBackup: true });
  }
  return [...eventsById.values()];
}
