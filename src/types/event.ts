import { z } from 'zod';

import { MAX_COMPETITORS_PER_EVENT, MAX_DEDUCTIONS, MAX_NAME_LENGTH, MAX_RACES, MAX_SAIL_ID_LENGTH } from './limits';

/** IDs become parts of storage keys, file names and URLs, so they contain no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Milliseconds since the Unix epoch, within the range of Date. */
export const timestampSchema = z.int().min(0).max(8.64e15);

export const UPLOAD_FILE_NAME_PATTERN = /^[^\\/:*?"<>|\u0000-\u001f\u007f-\u009f]+\.html?$/i;

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const boatClassSchema = z.object({
  id: idSchema,
  name: nameSchema,
  deductions: z.int().min(0).max(MAX_DEDUCTIONS),
  maxRaces: z.int().min(1).max(MAX_RACES),
  /** For each deduction, the number of scored races from which it applies. Null applies each as early as possible. */
  discardThresholds: z.array(z.int().min(1).max(MAX_RACES)).max(MAX_DEDUCTIONS).nullable(),
  nonFinisherPointsRule: z.enum(['seriesEntries', 'startingArea']),
  tieBreakRule: z.enum(['appendixA', 'appendixB']),
});

const divisionSchema = z.object({ id: idSchema, classId: idSchema, name: nameSchema });

const classEntrySchema = z.object({
  classId: idSchema,
  divisionId: idSchema.nullable(),
  sailId: z.string().min(1).max(MAX_SAIL_ID_LENGTH),
});

const competitorSchema = classEntrySchema.extend({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  /** Her entries in classes that she left after recording a result there. */
  formerEntries: z.array(classEntrySchema),
});

export const regattaEventSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  createdAt: timestampSchema,
  /** The last change to the setup. Each race has its own updatedAt. */
  updatedAt: timestampSchema,
  uploadFileName: nameSchema.regex(UPLOAD_FILE_NAME_PATTERN),
  timerEnabled: z.boolean(),
  /** The secret that authorizes changes to the results page. Null until the event is first shared. */
  publishToken: z
    .string()
    .regex(/^[\w-]{16,256}$/)
    .nullable(),
  /** In display order. */
  classes: z.array(boatClassSchema),
  divisions: z.array(divisionSchema),
  competitors: z.array(competitorSchema).max(MAX_COMPETITORS_PER_EVENT),
});

export type BoatClass = z.infer<typeof boatClassSchema>;
export type Division = z.infer<typeof divisionSchema>;
export type Competitor = z.infer<typeof competitorSchema>;
export type RegattaEvent = z.infer<typeof regattaEventSchema>;

/** A competitor's row in one class. */
export interface Entry {
  competitorId: string;
  name: string;
  sailId: string;
  divisionId: string | null;
  /** True when she now races in another class. */
  hasMoved: boolean;
}
