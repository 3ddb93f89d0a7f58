import { getChangedRaces } from '@/core/regatta/events';
import { isRaceClosed } from '@/core/regatta/races';
import type { Unsubscribe } from '@/services/appServices';
import type { Regatta } from '@/types';

import { subscribeToRegattaChanges } from '../regattas';
import type { Runtime } from '../runtime';
import { reportFailure } from '../toasts';
import { writeBackup } from './backupFiles';

export function backUpRegatta(runtime: Runtime, regatta: Regatta): Promise<void> {
  return runtime.runBackupTask(async () => {
    // Serializing a large event blocks the thread, so the change itself is stored first.
    await runtime.writeQueue.flush();
    await writeBackup(runtime.services.backupFiles, regatta, Date.now());
  });
}

/** Backs an event up when a race is closed, when a closed race changes, and when the event gets its publish token. */
export function startAutomaticBackups(runtime: Runtime): Unsubscribe {
  return subscribeToRegattaChanges(runtime, (previous, next) => {
    if (getChangedRaces(previous, next).some(isRaceClosed) || previous.event.publishToken !== next.event.publishToken) {
      reportFailure(
        runtime,
        backUpRegatta(runtime, next),
        'The backup could not be written. Free some space on this phone.',
      );
    }
  });
}
