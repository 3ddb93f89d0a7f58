import type { Unsubscribe } from '@/services/appServices';
import type { Publication } from '@/types';

import { findRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { attemptPublication, getNextAttemptDelay } from './attemptPublication';
import { getResultsSiteUrl } from './resultsSite';

/** Sends pending publications one at a time, the oldest first, while the phone is online. */
export function startPublicationSender(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  // Keyed by object, so a publication that is replaced or retried is sent at once.
  const backoffTimers = new Map<Publication, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;

  function isSendable(publication: Publication): boolean {
    const hasContent = publication.kind === 'takeDown' || findRegatta(runtime, publication.eventId) !== undefined;
    return publication.status === 'pending' && !backoffTimers.has(publication) && hasContent;
  }

  function startBackoff(publication: Publication): void {
    const endBackoff = (): void => {
      backoffTimers.delete(publication);
      void sendNext();
    };
    backoffTimers.set(publication, setTimeout(endBackoff, getNextAttemptDelay(publication, Date.now())));
  }

  async function sendNext(): Promise<void> {
    const { isOnline, publications } = store.getState();
    const publication = publications.find(isSendable);
    if (isSending || !isOnline || !publication || getResultsSiteUrl(runtime) === '') return;
    isSending = true;
    const outcome = await attemptPublication(runtime, publication);
    isSending = false;
    if (isStopped) return;
    if (outcome.status === 'pending') startBackoff(outcome);
    await sendNext();
  }

  function cancelBackoffs(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  function resumeSending(): void {
    cancelBackoffs();
    void sendNext();
  }

  const unsubscribeFunctions = [
    store.subscribe((state, previous) => {
      const hasNewRoute =
        state.isOnline !== previous.isOnline || state.settings.resultsSiteUrl !== previous.settings.resultsSiteUrl;
      if (hasNewRoute) resumeSending();
      else if (state.publications !== previous.publications || state.unavailableEvents !== previous.unavailableEvents)
        void sendNext();
    }),
    services.device.subscribeToForeground(resumeSending),
    services.device.subscribeToConnection((isOnline) => store.setState({ isOnline })),
  ];
  return () => {
    isStopped = true;
    cancelBackoffs();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
