import { z } from 'zod';

import type { Adjustment, AdjustmentInput, ScoringCode } from '@/types';
import { MAX_PENALTY_COUNT, MAX_REASON_LENGTH } from '@/types/limits';

import { createIntegerSchema, createTextSchema } from './validation';
import { parsePoints } from '../scoring/points';
import { DEFAULT_PENALTY_PERCENT, SCORING_CODES } from '../scoring/scoringCodes';

export interface AdjustmentFormValues {
  code: ScoringCode | null;
  nonExcludable: boolean;
  /** Null means entered points. */
  redressMethod: NonNullable<Adjustment['redressMethod']> | null;
  points: string;
  penaltyPercent: string;
  penaltyCount: string;
  reason: string;
}

/** The fields of an adjustment that decide its score. */
type ScoringFields = Omit<AdjustmentInput, 'competitorId' | 'reason'>;
export type AdjustmentFormOutput = Omit<AdjustmentInput, 'competitorId'>;

const pointsSchema = z
  .object({
    points: z
      .string()
      .transform(parsePoints)
      .pipe(z.number('Enter points from 0 to 9999.9, with at most one decimal.')),
  })
  .transform(({ points }) => ({ pointsTenths: points }));

const penaltySchema = z.object({
  penaltyPercent: createIntegerSchema(1, 100),
  penaltyCount: createIntegerSchema(1, MAX_PENALTY_COUNT),
});

/** Reads only the fields that the chosen code uses, so that text left in a hidden field cannot block saving. */
function parseScoringFields(values: AdjustmentFormValues, context: z.RefinementCtx): ScoringFields {
  const { code, nonExcludable, redressMethod } = values;
  if (code === null) {
    context.addIssue({ code: 'custom', path: ['code'], message: 'Choose a code or Points.' });
    return z.NEVER;
  }
  const { kind } = SCORING_CODES[code];
  if (kind === 'nonFinisher') return code === 'DSQ' ? { code, nonExcludable } : { code };
  if (code === 'RDG' && redressMethod) return { code, redressMethod };

  const options = (kind === 'penalty' ? penaltySchema : pointsSchema).safeParse(values);
  for (const { path, message } of options.error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  return { code, ...options.data };
}

export const scoringFieldsSchema = z.custom<AdjustmentFormValues>().transform(parseScoringFields);

export const adjustmentFormSchema: z.ZodType<AdjustmentFormOutput, AdjustmentFormValues> = scoringFieldsSchema.and(
  z.object({ reason: createTextSchema('Give a reason for the adjustment.', MAX_REASON_LENGTH) }),
);

export const EMPTY_ADJUSTMENT_FORM: AdjustmentFormValues = {
  code: null,
  nonExcludable: false,
  redressMethod: null,
  points: '',
  penaltyPercent: String(DEFAULT_PENALTY_PERCENT),
  penaltyCount: '1',
  reason: '',
};
