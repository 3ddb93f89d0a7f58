import { getChangedRaces, getLastChangeTime } from '@/core/regatta/events';
import { isRaceClosed, isRaceOpen } from '@/core/regatta/races';
import type { Unsubscribe } from '@/services/appServices';
import type { Regatta } from '@/types';

import { subscribeToRegattaChanges } from '../regattas';
import type { Runtime } from '../runtime';
import { selectMayBePublished, selectSharing, selectSiteRequest, updateSharing } from './publicationRecords';
import { queueUpload } from './queuePublications';

function uploadIfKeptUpToDate(runtime: Runtime, eventId: string): void {
  const state = runtime.store.getState();
  if (selectSharing(state, eventId).keepUpToDate && selectMayBePublished(state, eventId)) queueUpload(runtime, eventId);
}

export function setResultsFinal(runtime: Runtime, eventId: string, isFinal: boolean): void {
  updateSharing(runtime, eventId, { isFinal });
  uploadIfKeptUpToDate(runtime, eventId);
}

export function setKeepUpToDate(runtime: Runtime, eventId: string, keepUpToDate: boolean): void {
  updateSharing(runtime, eventId, { keepUpToDate });
  uploadIfKeptUpToDate(runtime, eventId);
}

function handleRegattaChange(runtime: Runtime, previous: Regatta, next: Regatta): void {
  const eventId = next.event.id;
  const changedRaces = getChangedRaces(previous, next);
  // Results that gain a race are provisional until the officer marks them final again.
  const isNoLongerFinal = selectSharing(runtime.store.getState(), eventId).isFinal && next.races.some(isRaceOpen);
  if (isNoLongerFinal) {
    setResultsFinal(runtime, eventId, false);
  } else if (previous.event !== next.event || changedRaces.some((race) => isRaceClosed(race) || race.isAbandoned)) {
    uploadIfKeptUpToDate(runtime, eventId);
  }
}

/** A change is stored before the upload that it causes, so the app can have stopped between the two. */
function queueMissedUploads(runtime: Runtime): void {
  const state = runtime.store.getState();
  for (const [eventId, regatta] of Object.entries(state.regattasByEventId)) {
    const isOutdated = selectSharing(state, eventId).uploadedChangeTime !== getLastChangeTime(regatta);
    if (isOutdated && selectSiteRequest(state, eventId)?.status === 'sent') uploadIfKeptUpToDate(runtime, eventId);
  }
}

/** Uploads a published event again after each change to its setup or to a closed or abandoned race. */
export function startAutomaticUploads(runtime: Runtime): Unsubscribe {
  queueMissedUploads(runtime);
  return subscribeToRegattaChanges(runtime, (previous, next) => handleRegattaChange(runtime, previous, next));
}
