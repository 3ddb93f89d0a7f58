import { createSerialRunner } from '@/utils/serialRunner';

export type Write = () => Promise<void>;

/**
 * Runs writes one at a time, in order. A failed write stays queued and holds back the later writes of its group,
 * so storage always equals a prefix of each group's changes. Every enqueue or flush retries it.
 */
export interface WriteQueue {
  enqueue(groupId: string, writes: readonly Write[]): void;
  /** Attempts every queued write, and resolves to the groups that still have one. */
  flush(): Promise<ReadonlySet<string>>;
}

export function createWriteQueue(onFlushed: (hasFailedWrites: boolean) => void): WriteQueue {
  const queued = new Set<{ groupId: string; write: Write }>();
  const runSerially = createSerialRunner();

  async function attemptQueuedWrites(): Promise<ReadonlySet<string>> {
    const failedGroupIds = new Set<string>();
    for (const task of [...queued]) {
      if (failedGroupIds.has(task.groupId)) continue;
      try {
        await task.write();
        queued.delete(task);
      } catch {
        failedGroupIds.add(task.groupId);
      }
    }
    onFlushed(failedGroupIds.size > 0);
    return failedGroupIds;
  }

  function flush(): Promise<ReadonlySet<string>> {
    return runSerially(attemptQueuedWrites);
  }

  function enqueue(groupId: string, writes: readonly Write[]): void {
    for (const write of writes) queued.add({ groupId, write });
    void flush();
  }

  return { enqueue, flush };
}
