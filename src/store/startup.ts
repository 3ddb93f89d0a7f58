import type { Unsubscribe } from '@/services/appServices';

import { startAutomaticBackups } from './backups/automaticBackups';
import { findRecoverableEvents } from './backups/findRecoverableEvents';
import { startCountdownSignals } from './countdownSignals';
import { loadStoredState } from './persistence/loadStoredState';
import { startAutomaticUploads } from './publishing/automaticUploads';
import { startPublicationSender } from './publishing/publicationSender';
import type { Runtime } from './runtime';

export async function loadState({ store, services }: Runtime): Promise<void> {
  store.setState({ loadStatus: 'loading' });
  try {
    const stored = await loadStoredState(services.storage);
    // An unreadable backup directory must not keep the stored events from opening.
    const unavailableEvents = await findRecoverableEvents(services.backupFiles, stored).catch(
      () => stored.unavailableEvents,
    );
    store.setState({ ...stored, unavailableEvents, loadStatus: 'loaded' });
  } catch {
    store.setState({ loadStatus: 'failed' });
  }
}

/** Starts the work that goes on behind every screen. It writes, so it must follow loadState. */
export function startBackgroundTasks(runtime: Runtime): Unsubscribe {
  const tasks = [startAutomaticBackups, startAutomaticUploads, startPublicationSender, startCountdownSignals];
  const stopFunctions = tasks.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
