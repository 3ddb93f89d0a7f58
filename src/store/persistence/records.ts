import { z } from 'zod';

import type { KeyValueStorage } from '@/services/appServices';
import { idSchema, regattaEventSchema } from '@/types/event';
import { parseJson } from '@/utils/json';

import type { Write } from './writeQueue';

const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const PUBLISHER_KEY = 'publisher';
export const EVENT_KEY_PREFIX = 'event/';
export const PUBLICATION_KEY_PREFIX = 'publication/';
export const SHARING_KEY_PREFIX = 'sharing/';

/** Returns the prefix of one set of an event's races, or without `raceSetId` of all its sets. */
export function getRaceKeyPrefix(eventId: string, raceSetId?: string): string {
  return raceSetId ? `race/${eventId}/${raceSetId}/` : `race/${eventId}/`;
}

/** raceSetId lets one write switch an event to a whole new set of races. */
export const eventRecordSchema = z.object({ raceSetId: idSchema, event: regattaEventSchema });

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown() });

export type ReadResult<Value> = { key: string; value: Value } | { key: string; problem: 'damaged' | 'newerVersion' };

function parseRecord<Value>(key: string, text: string | null, schema: z.ZodType<Value>): ReadResult<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(text ?? ''));
  if (!envelope.success) return { key, problem: 'damaged' };
  if (envelope.data.formatVersion > FORMAT_VERSION) return { key, problem: 'newerVersion' };
  const record = schema.safeParse(envelope.data.value);
  return record.success ? { key, value: record.data } : { key, problem: 'damaged' };
}

export async function readRecords<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  if (keys.length === 0) return [];
  try {
    return (await storage.multiGet(keys)).map(([key, text]) => parseRecord(key, text, schema));
  } catch {
    // One unreadable row fails a whole multiGet, so each key is read alone to find it.
    const readRecord = async (key: string): Promise<ReadResult<Value>> =>
      parseRecord(key, await storage.getItem(key).catch(() => null), schema);
    return Promise.all(keys.map(readRecord));
  }
}

export function getReadableValues<Value>(results: readonly ReadResult<Value>[]): Value[] {
  return results.filter((result) => 'value' in result).map((result) => result.value);
}

export function createRecordWrite(storage: KeyValueStorage, key: string, value: unknown): Write {
  return () => storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

export function createRecordRemoval(storage: KeyValueStorage, key: string): Write {
  return () => storage.multiRemove([key]);
}
