import { parseISO } from 'date-fns/parseISO';

import { getLastChangeTime } from '@/core/regatta/events';
import { type EventEndpoint, PublishError, type RequestOrder } from '@/services/publishing/publishApi';
import type { EmailPublication, EventSharing, Publication, UploadPublication } from '@/types';

import { PUBLISHER_KEY } from '../persistence/records';
import { saveRecord } from '../persistence/singleRecords';
import { findRegatta, getRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { describeDeliveryFailure } from './failureMessages';
import { updateSharing } from './publicationRecords';
import { getResultsSiteUrl } from './resultsSite';
import { renderCurrentScoreboard } from './scoreboard';

/** Advances this phone's counter, to at least one above `knownRevision`. */
function takeRevision(runtime: Runtime, knownRevision = 0): RequestOrder {
  const previous = runtime.store.getState().publisher ?? {
    deviceId: runtime.services.device.createUuid(),
    revision: 0,
  };
  const publisher = { deviceId: previous.deviceId, revision: Math.max(previous.revision, knownRevision) + 1 };
  saveRecord(runtime, PUBLISHER_KEY, publisher);
  runtime.store.setState({ publisher });
  return publisher;
}

/** The counter is behind the server's after the phone's storage was rolled back; the request is then repeated above it. */
async function sendInOrder<Result>(runtime: Runtime, send: (order: RequestOrder) => Promise<Result>): Promise<Result> {
  try {
    return await send(takeRevision(runtime));
  } catch (error) {
    if (!(error instanceof PublishError) || error.details.code !== 'stale_revision') throw error;
    return send(takeRevision(runtime, error.details.latestRevision));
  }
}

function updateSharingUnlessDeleted(runtime: Runtime, eventId: string, changes: Partial<EventSharing>): void {
  if (findRegatta(runtime, eventId)) updateSharing(runtime, eventId, changes);
}

async function sendUpload(runtime: Runtime, endpoint: EventEndpoint, upload: UploadPublication): Promise<Publication> {
  const regatta = getRegatta(runtime, upload.eventId);
  const fileName = regatta.event.uploadFileName;
  const html = renderCurrentScoreboard(runtime, upload.eventId, 'screen');
  updateSharing(runtime, upload.eventId, { uploadedChangeTime: getLastChangeTime(regatta) });
  const receipt = await sendInOrder(runtime, (order) =>
    runtime.services.publishApi.putPublication(endpoint, { ...order, fileName, html, overwrite: upload.overwrite }),
  );
  const publishedAt = parseISO(receipt.publishedAt).getTime();
  updateSharingUnlessDeleted(runtime, upload.eventId, {
    publicPage: { url: receipt.url, tvUrl: receipt.tvUrl, publishedAt },
  });
  return { ...upload, status: 'sent', fileName, publishedAt };
}

async function sendTakeDown(runtime: Runtime, endpoint: EventEndpoint, takeDown: Publication): Promise<Publication> {
  await sendInOrder(runtime, (order) => runtime.services.publishApi.deletePublication(endpoint, order));
  updateSharingUnlessDeleted(runtime, takeDown.eventId, { publicPage: null, uploadedChangeTime: null });
  return { ...takeDown, status: 'sent', publishedAt: Date.now() };
}

/** Submits the email with its ID as the idempotency key, or once it is accepted asks for its delivery state. */
async function sendEmail(
  { services }: Runtime,
  endpoint: EventEndpoint,
  email: EmailPublication,
): Promise<Publication> {
  const report = email.emailId
    ? await services.publishApi.getEmail(endpoint, email.emailId)
    : await services.publishApi.sendEmail(
        endpoint,
        { to: email.recipients, subject: email.subject, html: email.html },
        email.id,
      );
  const accepted = {
    ...email,
    status: report.status,
    emailId: report.id,
    html: '',
    publishedAt: email.publishedAt ?? Date.now(),
  };
  if (report.status !== 'failed') return accepted;
  const failed = report.recipients.filter(({ status }) => status === 'failed');
  return {
    ...accepted,
    failedRecipients: failed.map(({ address }) => address),
    failure: describeDeliveryFailure(failed),
  };
}

/** Makes one attempt, and resolves to the publication's next state. Rejects when the request fails. */
export function sendPublication(runtime: Runtime, pending: Publication): Promise<Publication> {
  const endpoint = { siteUrl: getResultsSiteUrl(runtime), eventId: pending.eventId, token: pending.token };
  const publication = { ...pending, failure: null };
  switch (publication.kind) {
    case 'upload':
      return sendUpload(runtime, endpoint, publication);
    case 'takeDown':
      return sendTakeDown(runtime, endpoint, publication);
    case 'email':
      return sendEmail(runtime, endpoint, publication);
  }
}
