import type { KeyValueStorage } from '@/services/appServices';

export class MemoryStorage implements KeyValueStorage {
  readonly valuesByKey: Map<string, string>;
  /** Makes every write to a matching key fail. */
  failingKeyPattern: RegExp | null = null;
  /** Called after each successful write, with the keys that it changed. */
  onWrite: ((keys: readonly string[]) => void) | null = null;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.valuesByKey = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]));
  }

  async setItem(key: string, value: string): Promise<void> {
    this.throwIfFailing([key]);
    this.valuesByKey.set(key, value);
    this.onWrite?.([key]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.throwIfFailing(keys);
    for (const key of keys) this.valuesByKey.delete(key);
    this.onWrite?.(keys);
  }

  private throwIfFailing(keys: readonly string[]): void {
    const failingKey = keys.find((key) => this.failingKeyPattern?.test(key));
    if (failingKey) throw new Error(`write to key ${failingKey} failed: database or disk is full`);
  }
}
