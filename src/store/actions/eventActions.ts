import { copyRegatta, omitRaces } from '@/core/eventFile/copyRegatta';
import { createRegatta, type EventDetails, updateEventDetails } from '@/core/regatta/events';
import type { Regatta } from '@/types';

import { deleteBackups } from '../backups/backupFiles';
import {
  forgetEventSharing,
  removePublication,
  selectPublications,
  updateSharing,
} from '../publishing/publicationRecords';
import { queueTakeDown } from '../publishing/queuePublications';
import { changeRegatta, getRegatta, putRegatta, removeRegatta } from '../regattas';
import { createChangeContext, type Runtime } from '../runtime';
import { reportFailure } from '../toasts';
import { clearUndoHistory } from '../undoHistory';

export function createEvent(runtime: Runtime, name: string): void {
  const { timerEnabled, uploadFileName } = runtime.store.getState().settings;
  const eventId = runtime.services.device.createUuid();
  putRegatta(runtime, createRegatta(eventId, { name, timerEnabled, uploadFileName }, Date.now()));
}

export function editEvent(runtime: Runtime, eventId: string, details: Partial<EventDetails>): void {
  changeRegatta(runtime, eventId, (regatta) => updateEventDetails(regatta, details));
  if (details.timerEnabled === false) clearUndoHistory(runtime, eventId);
}

/** Copies an event's classes and competitors, without its races, under `name`. */
export function duplicateEvent(runtime: Runtime, eventId: string, name: string): void {
  const setup = omitRaces(getRegatta(runtime, eventId));
  const copy = copyRegatta(setup, runtime.services.device.createUuid(), createChangeContext(runtime));
  putRegatta(runtime, updateEventDetails(copy, { name }));
}

/** Opens an event without its damaged races. Their records stay in storage, and its incomplete scores are not sent. */
export function openReadablePart(runtime: Runtime, readablePart: Regatta): void {
  const eventId = readablePart.event.id;
  for (const { id, kind, status } of selectPublications(runtime.store.getState(), eventId)) {
    if (kind !== 'takeDown' && status === 'pending') removePublication(runtime, id);
  }
  updateSharing(runtime, eventId, { keepUpToDate: false });
  putRegatta(runtime, readablePart);
}

/** Deletes an event, readable or not, with its backups and its waiting uploads and emails. */
export function deleteEvent(
  runtime: Runtime,
  eventId: string,
  { takeDownResults }: { takeDownResults: boolean },
): void {
  if (takeDownResults) queueTakeDown(runtime, eventId);
  forgetEventSharing(runtime, eventId);
  removeRegatta(runtime, eventId);
  const backupDeletion = runtime.runBackupTask(() => deleteBackups(runtime.services.backupFiles, eventId));
  reportFailure(runtime, backupDeletion, 'The event’s backups could not be deleted.');
}
