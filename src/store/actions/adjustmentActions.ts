import { addAdjustments, removeAdjustments } from '@/core/regatta/adjustments';
import { updateRace } from '@/core/regatta/races';
import { getDisplayCode, SCORING_CODES } from '@/core/scoring/scoringCodes';
import type { Adjustment, AdjustmentInput, ScoringCode } from '@/types';

import { createChangeContext } from '../runtime';
import { applyPermanentChange } from '../undoHistory';
import { applyRaceAction, describeBoat, type RaceTarget } from './raceTarget';

/** Records a code from Register, with its meaning as the reason. */
export function recordLineCode(target: RaceTarget, competitorId: string, code: ScoringCode): void {
  applyRaceAction(target, `${code} for ${describeBoat(target, competitorId)}`, (race, context) =>
    addAdjustments(race, [{ competitorId, code, reason: SCORING_CODES[code].meaning }], context),
  );
}

export function clearLineCode(target: RaceTarget, adjustment: Adjustment): void {
  const description = `clearing ${getDisplayCode(adjustment)} for ${describeBoat(target, adjustment.competitorId)}`;
  applyRaceAction(target, description, (race, { now }) =>
    removeAdjustments(race, ({ id }) => id === adjustment.id, now),
  );
}

/** Saves an adjustment from Adjust. Register's Undo does not revert it. */
export function saveAdjustment(target: RaceTarget, input: AdjustmentInput): void {
  const { now, createId } = createChangeContext(target.runtime);
  const adjustmentId = createId();
  applyPermanentChange(target.runtime, target.eventId, (regatta) =>
    updateRace(regatta, target, (race) => addAdjustments(race, [input], { now, createId: () => adjustmentId })),
  );
}

export function removeAdjustment(target: RaceTarget, adjustmentId: string): void {
  const now = Date.now();
  applyPermanentChange(target.runtime, target.eventId, (regatta) =>
    updateRace(regatta, target, (race) => removeAdjustments(race, ({ id }) => id === adjustmentId, now)),
  );
}
