import { copyRegatta } from '@/core/eventFile/copyRegatta';
import {
  type EventFileResult,
  MAX_EVENT_FILE_BYTES,
  NOT_AN_EVENT_FILE_MESSAGE,
  parseEventFile,
  serializeEventFile,
} from '@/core/eventFile/eventFile';
import { updateEvent } from '@/core/regatta/events';
import { createFileName } from '@/core/reports/fileNames';
import type { Regatta } from '@/types';

import { backUpRegatta } from '../backups/automaticBackups';
import { readBackups } from '../backups/backupFiles';
import { selectSiteRequest, updateSharing } from '../publishing/publicationRecords';
import { ensurePublishToken } from '../publishing/queuePublications';
import { findRegatta, findUnavailableEvent, getRegatta, putRegatta } from '../regattas';
import { createChangeContext, type Runtime } from '../runtime';
import { showErrorToast, showToast } from '../toasts';

export const FILE_ACCESS_DENIED_MESSAGE =
  'Fleetline was not allowed to read this file. Allow Fleetline to access files in your phone’s Settings, or save the file to this phone first, then choose it again.';

/** Opens the share sheet with the event's file. Only a handover includes the publish token. */
export async function exportEvent(runtime: Runtime, eventId: string, purpose: 'copy' | 'handover'): Promise<void> {
  const publishToken = purpose === 'handover' ? ensurePublishToken(runtime, eventId) : null;
  const regatta = updateEvent(getRegatta(runtime, eventId), { publishToken });
  await runtime.services.documents.shareTextFile({
    fileName: createFileName(regatta.event.name, '.fleetline.json'),
    mimeType: 'application/json',
    text: serializeEventFile(regatta),
  });
}

async function pickEventFile({ services }: Runtime): Promise<EventFileResult | null> {
  try {
    const file = await services.documents.pickFile();
    if (!file) return null;
    return file.byteCount > MAX_EVENT_FILE_BYTES
      ? { problem: NOT_AN_EVENT_FILE_MESSAGE }
      : parseEventFile(await file.readBytes());
  } catch {
    return { problem: FILE_ACCESS_DENIED_MESSAGE };
  }
}

/**
 * Lets the officer pick an event file, and adds its event. Resolves to null when that is done or she cancels;
 * otherwise nothing is stored, and the result is the file's problem or an event that is already on this phone.
 */
export async function openEventFile(runtime: Runtime): Promise<EventFileResult | null> {
  const result = await pickEventFile(runtime);
  if (!result || 'problem' in result) return result;
  const { id, name, publishToken } = result.regatta.event;
  if (findRegatta(runtime, id) ?? findUnavailableEvent(runtime, id)) return result;
  // Without its token the event gets a new ID, and so a results page of its own.
  putRegatta(runtime, updateEvent(result.regatta, { id: publishToken ? id : runtime.services.device.createUuid() }));
  showToast(runtime, `Added ${name}`);
  return null;
}

export function keepBothEvents(runtime: Runtime, regatta: Regatta): void {
  putRegatta(runtime, copyRegatta(regatta, runtime.services.device.createUuid(), createChangeContext(runtime)));
}

async function findLostEventToken({ services, store }: Runtime, eventId: string): Promise<string | null> {
  const backups = await readBackups(services.backupFiles, eventId);
  return (
    backups.map(({ regatta }) => regatta.event.publishToken).find(Boolean) ??
    selectSiteRequest(store.getState(), eventId)?.token ??
    null
  );
}

/**
 * Replaces the event that has the ID of `regatta`, from a file or a backup, and keeps its publish token.
 * Its results become provisional.
 * Resolves to false, and changes nothing, when the current version cannot be backed up first.
 */
export async function replaceEvent(runtime: Runtime, regatta: Regatta): Promise<boolean> {
  const eventId = regatta.event.id;
  const current = findRegatta(runtime, eventId) ?? findUnavailableEvent(runtime, eventId)?.readablePart;
  try {
    if (current) await backUpRegatta(runtime, current);
    const knownToken = current ? current.event.publishToken : await findLostEventToken(runtime, eventId);
    updateSharing(runtime, eventId, { isFinal: false });
    putRegatta(runtime, updateEvent(regatta, { publishToken: regatta.event.publishToken ?? knownToken }));
    return true;
  } catch {
    showErrorToast(runtime, 'Nothing was changed, because the event could not be backed up first. Free some space.');
    return false;
  }
}
