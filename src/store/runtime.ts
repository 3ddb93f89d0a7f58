import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type { ChangeContext } from '@/types';
import { createSerialRunner, type SerialRunner } from '@/utils/serialRunner';

import { type AppState, INITIAL_STATE } from './appState';
import { createWriteQueue, type WriteQueue } from './persistence/writeQueue';

/** What every action needs. One exists for each mounted <App>. */
export interface Runtime {
  store: StoreApi<AppState>;
  services: AppServices;
  writeQueue: WriteQueue;
  /** Orders the changes to backup files. */
  runBackupTask: SerialRunner;
}

/** The last 12 digits of a UUID are random, and enough to be unique within one event. */
const RECORD_ID_LENGTH = 12;

export function createRuntime(services: AppServices): Runtime {
  const store = createStore<AppState>(() => INITIAL_STATE);
  const writeQueue = createWriteQueue((hasUnsavedChanges) => {
    if (hasUnsavedChanges !== store.getState().hasUnsavedChanges) store.setState({ hasUnsavedChanges });
  });
  return { store, services, writeQueue, runBackupTask: createSerialRunner() };
}

export function createChangeContext({ services }: Runtime): ChangeContext {
  return { now: Date.now(), createId: () => services.device.createUuid().slice(-RECORD_ID_LENGTH) };
}
