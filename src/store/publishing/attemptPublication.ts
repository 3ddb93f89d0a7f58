import type { Publication } from '@/types';

import { PUBLICATION_KEY_PREFIX } from '../persistence/records';
import { findRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { showErrorToast } from '../toasts';
import { describeFailure, OTHER_DEVICE_CODE } from './failureMessages';
import { removePublication, savePublication } from './publicationRecords';
import { retryPublication } from './queuePublications';
import { renderCurrentScoreboard } from './scoreboard';
import { sendPublication } from './sendPublication';

/** The delay before each retry. A publication fails when they are used up. */
const RETRY_DELAYS_MS = [5_000, 15_000, 45_000, 120_000];
const MIN_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 60_000;

const FAILURE_PREFIXES: Record<Publication['kind'], string> = {
  upload: 'Upload failed',
  email: 'Email failed',
  takeDown: 'The results were not taken down',
};

/** True for an email that the server has accepted. Only its delivery state is still to be fetched. */
export function isAwaitingDelivery(publication: Publication): boolean {
  return publication.kind === 'email' && publication.status === 'pending' && publication.emailId !== null;
}

/** Returns how long a publication waits after an attempt that left it pending. */
export function getNextAttemptDelay(publication: Publication, now: number): number {
  if (!isAwaitingDelivery(publication)) return RETRY_DELAYS_MS[Math.max(0, publication.retryCount - 1)];
  // Waiting as long as the email is old doubles the interval with each poll.
  return Math.min(Math.max(now - (publication.publishedAt ?? now), MIN_POLL_DELAY_MS), MAX_POLL_DELAY_MS);
}

function countFailure(publication: Publication, error: unknown): Publication {
  const failure = describeFailure(error);
  const retryCount = publication.retryCount + 1;
  // Taking over from another phone is the officer's decision, so repeating that request is pointless.
  const isFinal = retryCount > RETRY_DELAYS_MS.length || failure.code === OTHER_DEVICE_CODE;
  return { ...publication, status: isFinal ? 'failed' : 'pending', retryCount, failure };
}

function announceFailure(runtime: Runtime, { id, kind, failure }: Publication): void {
  const retryAction = { label: 'Retry', onPress: () => retryPublication(runtime, id) };
  showErrorToast(
    runtime,
    `${FAILURE_PREFIXES[kind]}: ${failure?.message}.`,
    failure?.code === OTHER_DEVICE_CODE ? undefined : retryAction,
  );
}

/** An email gets its body just before its first attempt, so it has the corrections made while the phone was offline. */
function addEmailBody(runtime: Runtime, publication: Publication): Publication {
  if (publication.kind !== 'email' || publication.html !== '' || publication.emailId !== null) return publication;
  const email = { ...publication, html: renderCurrentScoreboard(runtime, publication.eventId, 'screen') };
  savePublication(runtime, email);
  return email;
}

/** Attempts a pending publication and stores the outcome, which it returns. */
export async function attemptPublication(runtime: Runtime, pending: Publication): Promise<Publication> {
  const publication = addEmailBody(runtime, pending);
  const isStillQueued = (): boolean => runtime.store.getState().publications.includes(publication);
  // The server remembers the first token and email body that it sees, so both are stored before they are sent.
  const unsavedGroupIds = await runtime.writeQueue.flush();
  const isUnsaved =
    unsavedGroupIds.has(publication.eventId) || unsavedGroupIds.has(PUBLICATION_KEY_PREFIX + publication.id);
  if (isUnsaved || !isStillQueued()) return publication;

  const outcome = await sendPublication(runtime, publication).catch((error: unknown) => {
    const usesAttempt = runtime.store.getState().isOnline && !isAwaitingDelivery(publication);
    return usesAttempt ? countFailure(publication, error) : publication;
  });
  if (!isStillQueued()) return outcome;

  if (outcome.status === 'sent' && !findRegatta(runtime, outcome.eventId)) removePublication(runtime, outcome.id);
  else savePublication(runtime, outcome);
  if (outcome.status === 'failed') announceFailure(runtime, outcome);
  return outcome;
}
