import type { Settings } from '@/types';

import { SETTINGS_KEY } from '../persistence/records';
import { removeRecord, saveRecord } from '../persistence/singleRecords';
import type { Runtime } from '../runtime';

export function updateSettings(runtime: Runtime, changes: Partial<Settings>): void {
  const settings = { ...runtime.store.getState().settings, ...changes };
  saveRecord(runtime, SETTINGS_KEY, settings);
  runtime.store.setState({ settings });
}

export function discardUnreadableRecords(runtime: Runtime): void {
  for (const key of runtime.store.getState().unreadableKeys) removeRecord(runtime, key);
}
