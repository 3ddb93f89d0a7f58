import type { EventSharing, Publication } from '@/types';
import { omitKey, upsertById } from '@/utils/collections';

import type { AppState } from '../appState';
import { PUBLICATION_KEY_PREFIX, SHARING_KEY_PREFIX } from '../persistence/records';
import { removeRecord, saveRecord } from '../persistence/singleRecords';
import type { Runtime } from '../runtime';

const MAX_SETTLED_PUBLICATIONS_PER_EVENT = 20;
const DEFAULT_SHARING: Omit<EventSharing, 'eventId'> = {
  publicPage: null,
  uploadedChangeTime: null,
  keepUpToDate: true,
  isFinal: false,
};

export function selectSharing(state: AppState, eventId: string): Omit<EventSharing, 'eventId'> {
  return state.sharingByEventId[eventId] ?? DEFAULT_SHARING;
}

export function selectPublications(state: AppState, eventId: string): Publication[] {
  return state.publications.filter((publication) => publication.eventId === eventId);
}

/** Returns the event's latest upload or take-down. Each new one replaces it, so there is at most one. */
export function selectSiteRequest(state: AppState, eventId: string): Publication | undefined {
  return selectPublications(state, eventId).findLast((publication) => publication.kind !== 'email');
}

/** True also for an upload without an answer, which the server may have accepted. */
export function selectMayBePublished(state: AppState, eventId: string): boolean {
  const siteRequest = selectSiteRequest(state, eventId);
  return siteRequest ? siteRequest.kind === 'upload' : selectSharing(state, eventId).uploadedChangeTime !== null;
}

export function updateSharing(runtime: Runtime, eventId: string, changes: Partial<EventSharing>): void {
  const sharing = { ...selectSharing(runtime.store.getState(), eventId), ...changes, eventId };
  saveRecord(runtime, SHARING_KEY_PREFIX + eventId, sharing);
  runtime.store.setState((state) => ({ sharingByEventId: { ...state.sharingByEventId, [eventId]: sharing } }));
}

export function removePublication(runtime: Runtime, publicationId: string): void {
  removeRecord(runtime, PUBLICATION_KEY_PREFIX + publicationId);
  runtime.store.setState((state) => ({ publications: state.publications.filter(({ id }) => id !== publicationId) }));
}

/** Adds or updates a publication, and drops the event's oldest sent and failed ones beyond the limit. */
export function savePublication(runtime: Runtime, publication: Publication): void {
  saveRecord(runtime, PUBLICATION_KEY_PREFIX + publication.id, publication);
  runtime.store.setState((state) => ({ publications: upsertById(state.publications, publication) }));
  const settled = selectPublications(runtime.store.getState(), publication.eventId).filter(
    ({ status }) => status !== 'pending',
  );
  for (const { id } of settled.slice(0, -MAX_SETTLED_PUBLICATIONS_PER_EVENT)) removePublication(runtime, id);
}

/** Removes an event's sharing records, except a take-down that has yet to succeed. */
export function forgetEventSharing(runtime: Runtime, eventId: string): void {
  for (const { id, kind, status } of selectPublications(runtime.store.getState(), eventId)) {
    if (kind !== 'takeDown' || status === 'sent') removePublication(runtime, id);
  }
  removeRecord(runtime, SHARING_KEY_PREFIX + eventId);
  runtime.store.setState((state) => ({ sharingByEventId: omitKey(state.sharingByEventId, eventId) }));
}
