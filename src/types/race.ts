import { z } from 'zod';

import { idSchema, timestampSchema } from './event';
import { MAX_PENALTY_COUNT, MAX_POINTS_TENTHS, MAX_RACES, MAX_REASON_LENGTH, MAX_SAIL_ID_LENGTH } from './limits';

const finishSchema = z.object({
  id: idSchema,
  /** Null for an unidentified boat. */
  competitorId: idSchema.nullable(),
  /** The digits that were read from an unidentified boat's sail. */
  sailDigits: z.string().max(MAX_SAIL_ID_LENGTH).optional(),
  finishedAt: timestampSchema.nullable(),
  /** The crossing order over all classes of the event. Null for a finish that a correction positioned. */
  sequenceNumber: z.int().nullable(),
  /** True for a dead heat with the previous finish. */
  isTiedWithPrevious: z.boolean(),
});

// prettier-ignore
const scoringCodeSchema = z.enum([
  'DNF', 'DNS', 'OCS', 'DSQ', 'RET', 'RDG', 'MAN', 'DNC', 'UFD', 'BFD', 'NSC', 'SCP', 'ZFP', 'DPI',
]);

const adjustmentSchema = z.object({
  id: idSchema,
  competitorId: idSchema,
  code: scoringCodeSchema,
  pointsTenths: z.int().min(0).max(MAX_POINTS_TENTHS).optional(),
  nonExcludable: z.boolean().optional(),
  redressMethod: z.enum(['allRaces', 'earlierRaces']).optional(),
  penaltyPercent: z.int().min(1).max(100).optional(),
  penaltyCount: z.int().min(1).max(MAX_PENALTY_COUNT).optional(),
  reason: z.string().min(1).max(MAX_REASON_LENGTH),
  createdAt: timestampSchema,
  removedAt: timestampSchema.nullable(),
});

const countdownSchema = z.object({
  sequenceName: z.enum(['fiveMinute', 'threeMinute', 'twoMinute']),
  startAt: timestampSchema,
});

export const raceSchema = z.object({
  id: idSchema,
  classId: idSchema,
  number: z.int().min(1).max(MAX_RACES),
  /** 1 for the first attempt. Each resail adds a race with the same number and the next attempt. */
  attempt: z.int().min(1),
  state: z.enum(['notStarted', 'running', 'finished']),
  isAbandoned: z.boolean(),
  startAt: timestampSchema.nullable(),
  countdown: countdownSchema.nullable(),
  /** In finishing order. Places are derived from it, so they cannot have gaps. */
  finishes: z.array(finishSchema),
  /** In the order of creation, superseded and removed ones included. */
  adjustments: z.array(adjustmentSchema),
  /** Set while state is 'finished'. */
  closure: z
    .object({
      /** The position of Close race in the event's crossing order. */
      sequenceNumber: z.int(),
      /** The competitors in the class at that moment. Any other entry without a result scores DNC. */
      entrantIds: z.array(idSchema),
    })
    .nullable(),
  updatedAt: timestampSchema,
});

export type Finish = z.infer<typeof finishSchema>;
export type ScoringCode = z.infer<typeof scoringCodeSchema>;
export type Adjustment = z.infer<typeof adjustmentSchema>;
export type Countdown = z.infer<typeof countdownSchema>;
export type Race = z.infer<typeof raceSchema>;

/** The fields of an adjustment that the officer enters. */
export type AdjustmentInput = Omit<Adjustment, 'id' | 'createdAt' | 'removedAt'>;

/** Identifies the latest attempt of a race, whether or not it has any records yet. */
export type RaceRef = Pick<Race, 'classId' | 'number'>;

/** Identifies one competitor's score in one race. */
export interface ScoreRef extends RaceRef {
  competitorId: string;
}
