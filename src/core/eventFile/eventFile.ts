import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import type { Regatta } from '@/types';
import { regattaEventSchema } from '@/types/event';
import { raceSchema } from '@/types/race';
import { parseJson } from '@/utils/json';

import { isRegattaConsistent } from './consistency';

const FORMAT_NAME = 'fleetline-event';
const FORMAT_VERSION = 1;

/** Above the size of the largest possible event: 5,000 competitors with 40 races each. */
export const MAX_EVENT_FILE_BYTES = 50 * 1024 * 1024;
export const NOT_AN_EVENT_FILE_MESSAGE =
  'This is not a Fleetline event file, or it is incomplete. To add an entry list, open an event and choose Import.';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });
const contentSchema = z.object({ event: regattaEventSchema, races: z.array(raceSchema) });

export type EventFileResult = { regatta: Regatta } | { problem: string };

export function serializeEventFile({ event, races }: Regatta): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, event, races });
}

export function parseEventFile(bytes: Uint8Array): EventFileResult {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { problem: NOT_AN_EVENT_FILE_MESSAGE };
  }
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) return { problem: NOT_AN_EVENT_FILE_MESSAGE };
  if (header.data.formatVersion > FORMAT_VERSION) {
    return { problem: 'This file comes from a newer version of Fleetline. Update the app, then open it again.' };
  }
  const content = contentSchema.safeParse(json);
  if (!content.success || !isRegattaConsistent(content.data)) {
    return { problem: 'This event file is damaged. Export it again from the phone that has the event.' };
  }
  return { regatta: content.data };
}
