import { updateEvent } from '@/core/regatta/events';
import type { EmailInput } from '@/core/reports/shareValidation';
import type { Publication } from '@/types';

import { changeRegatta, findRegatta, getRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { showErrorToast } from '../toasts';
import { OTHER_DEVICE_CODE } from './failureMessages';
import {
  removePublication,
  savePublication,
  selectSharing,
  selectSiteRequest,
  updateSharing,
} from './publicationRecords';
import { renderCurrentScoreboard } from './scoreboard';

/** Android cannot read a stored value above about 2 MB. */
const MAX_STORED_EMAIL_BYTES = 1_800_000;

/** Returns the event's token, and creates it on first use. */
export function ensurePublishToken(runtime: Runtime, eventId: string): string {
  const existingToken = getRegatta(runtime, eventId).event.publishToken;
  if (existingToken) return existingToken;
  const publishToken = runtime.services.device.createUuid();
  changeRegatta(runtime, eventId, (regatta) => updateEvent(regatta, { publishToken }));
  return publishToken;
}

/** For an event that cannot be read, the name and token come from its last upload. */
function createPendingFields(runtime: Runtime, eventId: string): Omit<Publication, 'kind' | 'id'> {
  const lastUpload = findRegatta(runtime, eventId) ? undefined : selectSiteRequest(runtime.store.getState(), eventId);
  return {
    eventId,
    eventName: lastUpload?.eventName ?? getRegatta(runtime, eventId).event.name,
    token: lastUpload?.token ?? ensurePublishToken(runtime, eventId),
    status: 'pending',
    createdAt: Date.now(),
    publishedAt: null,
    retryCount: 0,
    failure: null,
  };
}

/** An event's uploads and take-downs share one ID, so a newer one replaces the previous one in a single write. */
function getSiteRequestId(eventId: string): string {
  return `site-${eventId}`;
}

export function queueUpload(runtime: Runtime, eventId: string): void {
  const state = runtime.store.getState();
  const previous = selectSiteRequest(state, eventId);
  const isFirstUpload = previous ? previous.kind === 'takeDown' : !selectSharing(state, eventId).publicPage;
  const overwrite = previous?.kind === 'upload' && previous.status === 'pending' && previous.overwrite;
  const fileName = getRegatta(runtime, eventId).event.uploadFileName;
  savePublication(runtime, {
    ...createPendingFields(runtime, eventId),
    id: getSiteRequestId(eventId),
    kind: 'upload',
    fileName,
    overwrite,
  });
  if (isFirstUpload) updateSharing(runtime, eventId, { keepUpToDate: true });
}

export function queueTakeDown(runtime: Runtime, eventId: string): void {
  updateSharing(runtime, eventId, { keepUpToDate: false });
  savePublication(runtime, {
    ...createPendingFields(runtime, eventId),
    id: getSiteRequestId(eventId),
    kind: 'takeDown',
  });
}

/** Returns false, and tells the officer, when the scoreboard is too large to queue. */
export function queueEmail(runtime: Runtime, eventId: string, { recipients, subject }: EmailInput): boolean {
  const html = renderCurrentScoreboard(runtime, eventId, 'screen');
  if (new TextEncoder().encode(JSON.stringify(html)).length > MAX_STORED_EMAIL_BYTES) {
    showErrorToast(runtime, 'This scoreboard is too large for email. Upload it and send the link instead.');
    return false;
  }
  const email = { kind: 'email' as const, recipients, subject, html: '', emailId: null, failedRecipients: [] };
  savePublication(runtime, {
    ...createPendingFields(runtime, eventId),
    id: runtime.services.device.createUuid(),
    ...email,
  });
  return true;
}

/**
 * Queues a failed publication again. After a delivery failure, a new email goes to the failed recipients only.
 * After another phone's upload, the retry takes over from that phone.
 */
export function retryPublication(runtime: Runtime, publicationId: string): void {
  const publication = runtime.store.getState().publications.find(({ id }) => id === publicationId);
  if (publication?.status !== 'failed') return;

  if (publication.kind === 'email' && publication.failedRecipients.length > 0) {
    const { eventId, failedRecipients, subject } = publication;
    if (!queueEmail(runtime, eventId, { recipients: failedRecipients, subject })) return;
    const recipients = publication.recipients.filter((address) => !failedRecipients.includes(address));
    if (recipients.length === 0) removePublication(runtime, publicationId);
    else savePublication(runtime, { ...publication, status: 'sent', failure: null, recipients, failedRecipients: [] });
    return;
  }

  const retry: Publication = { ...publication, status: 'pending', retryCount: 0, failure: null };
  if (retry.kind === 'upload' && publication.failure?.code === OTHER_DEVICE_CODE) retry.overwrite = true;
  savePublication(runtime, retry);
}

/** Cancelling an event's first upload also stops the automatic ones that would follow it. */
export function cancelPublication(runtime: Runtime, { id, kind, eventId }: Publication): void {
  removePublication(runtime, id);
  const hasPublicPage = selectSharing(runtime.store.getState(), eventId).publicPage !== null;
  if (kind === 'upload' && !hasPublicPage) updateSharing(runtime, eventId, { keepUpToDate: false });
}
