// The rules of each form. Every schema takes the text as typed and has messages in the officer's words.
import { z } from 'zod';

import type { Race, RegattaEvent } from '@/types';
import { UPLOAD_FILE_NAME_PATTERN } from '@/types/event';
import {
  MAX_COMPETITORS_PER_EVENT,
  MAX_DEDUCTIONS,
  MAX_NAME_LENGTH,
  MAX_RACES,
  MAX_SAIL_ID_LENGTH,
} from '@/types/limits';
import { collapseWhitespace } from '@/utils/text';
import { formatTimeOfDay } from '@/utils/time';

import type { ClassInput } from './classes';
import type { CompetitorInput } from './competitors';
import { findEntryBySailId } from './entries';
import { getRaceTimes, parseTimeOfDay } from './raceTimes';

export type TextSchema<Output = string> = z.ZodType<Output, string>;

export function createTextSchema(emptyMessage: string, maxLength = MAX_NAME_LENGTH): TextSchema {
  const lengthSchema = z.string().min(1, emptyMessage).max(maxLength, `Use at most ${maxLength} characters.`);
  return z.string().transform(collapseWhitespace).pipe(lengthSchema);
}

export function createIntegerSchema(minimum: number, maximum: number): TextSchema<number> {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .pipe(z.number().min(minimum, message).max(maximum, message));
}

export function createUniqueNameSchema(noun: 'class' | 'division', otherNames: readonly string[]): TextSchema {
  return createTextSchema(`Enter a name for the ${noun}.`).refine(
    (name) => !otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase()),
    `There is already a ${noun} with this name.`,
  );
}

export const eventNameSchema = createTextSchema('Enter a name for the event.');

export const clubNameSchema: TextSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(z.string().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`));

/** Appends ".html" to a name without that extension. */
export const uploadFileNameSchema: TextSchema = createTextSchema('Enter a file name, such as results.html.')
  .transform((name) => (/\.html?$/i.test(name) ? name : `${name}.html`))
  .pipe(
    z
      .string()
      .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters, with .html.`)
      .regex(UPLOAD_FILE_NAME_PATTERN, 'Enter a name before .html, without / \\ : * ? " < > or |.'),
  );

export interface ClassFormValues extends Pick<ClassInput, 'name' | 'nonFinisherPointsRule' | 'tieBreakRule'> {
  deductions: string;
  maxRaces: string;
  /** One race count for each deduction, or empty when the deductions apply as early as possible. */
  discardThresholds: string[];
}

const discardThresholdsSchema = z.array(createIntegerSchema(2, MAX_RACES)).superRefine((thresholds, context) => {
  thresholds.forEach((threshold, index) => {
    if (threshold <= thresholds[index - 1]) {
      context.addIssue({ code: 'custom', path: [index], message: `Enter more than ${thresholds[index - 1]}.` });
    }
  });
});

export const classRulesSchema = z.object({
  deductions: createIntegerSchema(0, MAX_DEDUCTIONS),
  discardThresholds: discardThresholdsSchema.transform((thresholds) => (thresholds.length > 0 ? thresholds : null)),
  nonFinisherPointsRule: z.custom<ClassInput['nonFinisherPointsRule']>(),
  tieBreakRule: z.custom<ClassInput['tieBreakRule']>(),
});

const SUGGESTED_RACES_PER_DEDUCTION = 3;

/** Returns one threshold for each deduction: the typed ones, then suggestions. Invalid `deductionsText` changes nothing. */
export function resizeDiscardThresholds(thresholds: string[], deductionsText: string): string[] {
  const deductions = classRulesSchema.shape.deductions.safeParse(deductionsText).data ?? thresholds.length;
  const resized = thresholds.slice(0, deductions);
  while (resized.length < deductions)
    resized.push(String((Number(resized.at(-1)) || 1) + SUGGESTED_RACES_PER_DEDUCTION));
  return resized;
}

export function createClassSchema(
  otherClassNames: readonly string[],
  highestUsedRaceNumber: number,
): z.ZodType<ClassInput, ClassFormValues> {
  return classRulesSchema.extend({
    name: createUniqueNameSchema('class', otherClassNames),
    maxRaces: createIntegerSchema(1, MAX_RACES).refine(
      (maxRaces) => maxRaces >= highestUsedRaceNumber,
      `Race ${highestUsedRaceNumber} is in use, so enter at least ${highestUsedRaceNumber}.`,
    ),
  });
}

/** `competitorId` is the competitor being edited, or undefined for a new one. */
export function createCompetitorSchema(
  event: RegattaEvent,
  competitorId?: string,
): z.ZodType<CompetitorInput, CompetitorInput> {
  const findSailIdProblem = ({ classId, sailId }: CompetitorInput): string | null => {
    if (!competitorId && event.competitors.length >= MAX_COMPETITORS_PER_EVENT) {
      return `This event is full: it has ${MAX_COMPETITORS_PER_EVENT} competitors.`;
    }
    const holder = findEntryBySailId(event, classId, sailId);
    return holder && holder.competitorId !== competitorId
      ? `${holder.name} already has this sail ID in this class.`
      : null;
  };
  return z
    .object({
      sailId: createTextSchema('Enter a sail ID.', MAX_SAIL_ID_LENGTH),
      name: createTextSchema('Enter a name.'),
      classId: z.string(),
      divisionId: z.string().nullable(),
    })
    .superRefine((input, context) => {
      const message = findSailIdProblem(input);
      if (message) context.addIssue({ code: 'custom', path: ['sailId'], message });
    });
}

/** Outputs a timestamp that is not after the race's first finish, or without one not after `now`. */
export function createStartTimeSchema(race: Race, now: number): TextSchema<number> {
  const { firstFinishAt } = getRaceTimes(race);
  const latestTime = firstFinishAt ?? now;
  const lateMessage =
    firstFinishAt === null
      ? 'Enter a time that has passed.'
      : `Enter a time before the first finish, ${formatTimeOfDay(firstFinishAt)}.`;
  return z
    .string()
    .transform((text) => parseTimeOfDay(text, race.startAt ?? latestTime))
    .pipe(z.number('Enter a time such as 14:10:00.').max(latestTime, lateMessage));
}
