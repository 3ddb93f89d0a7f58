import { addAdjustments, addLineCode, removeAdjustments } from '@/core/regatta/adjustments';
import { getRace, updateRace } from '@/core/regatta/races';
import { getDisplayCode } from '@/core/scoring/scoringCodes';
import type { Adjustment, AdjustmentInput, ScoringCode } from '@/types';

import { getRegatta } from '../regattas';
import { createChangeContext } from '../runtime';
import { applyPermanentChange } from '../undoHistory';
import { applyRaceAction, describeBoat, type RaceTarget } from './raceTarget';

export function recordLineCode(target: RaceTarget, competitorId: string, code: ScoringCode): void {
  applyRaceAction(target, `${code} for ${describeBoat(target, competitorId)}`, (race, context) =>
    addLineCode(race, competitorId, code, context),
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
  const { attempt } = getRace(getRegatta(target.runtime, target.eventId).races, target);
  applyPermanentChange(target.runtime, target.eventId, (regatta) =>
    updateRace(regatta, target, (race) =>
      race.attempt === attempt ? addAdjustments(race, [input], { now, createId: () => adjustmentId }) : race,
    ),
  );
}

export function removeAdjustment(target: RaceTarget, adjustmentId: string): void {
  const now = Date.now();
  applyPermanentChange(target.runtime, target.eventId, (regatta) =>
    updateRace(regatta, target, (race) => removeAdjustments(race, ({ id }) => id === adjustmentId, now)),
  );
}
