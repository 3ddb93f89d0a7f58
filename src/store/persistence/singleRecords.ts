// Records that no other record depends on. Each key is its own group in the write queue.
import type { Runtime } from '../runtime';
import { createRecordRemoval, createRecordWrite } from './records';
import type { Write } from './writeQueue';

function enqueueWrite({ writeQueue, store }: Runtime, key: string, write: Write): void {
  writeQueue.enqueue(key, [write]);
  const { unreadableKeys } = store.getState();
  if (unreadableKeys.includes(key)) store.setState({ unreadableKeys: unreadableKeys.filter((other) => other !== key) });
}

export function saveRecord(runtime: Runtime, key: string, value: unknown): void {
  enqueueWrite(runtime, key, createRecordWrite(runtime.services.storage, key, value));
}

export function removeRecord(runtime: Runtime, key: string): void {
  enqueueWrite(runtime, key, createRecordRemoval(runtime.services.storage, key));
}
