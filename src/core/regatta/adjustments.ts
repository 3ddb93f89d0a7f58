import type { Adjustment, AdjustmentInput, ChangeContext, Entry, Race, ScoringCode } from '@/types';
import { groupBy } from '@/utils/collections';

import { getUnfinishedEntries } from './races';
import { getDisplayCode, SCORING_CODES } from '../scoring/scoringCodes';

export function addAdjustments(race: Race, inputs: readonly AdjustmentInput[], context: ChangeContext): Race {
  const added = inputs.map((input) => ({ ...input, id: context.createId(), createdAt: context.now, removedAt: null }));
  return { ...race, adjustments: [...race.adjustments, ...added] };
}

/** Marks the matching adjustments as removed. They stay in the race as history. */
export function removeAdjustments(race: Race, isMatch: (adjustment: Adjustment) => boolean, now: number): Race {
  const adjustments = race.adjustments.map((adjustment) =>
    adjustment.removedAt === null && isMatch(adjustment) ? { ...adjustment, removedAt: now } : adjustment,
  );
  return { ...race, adjustments };
}

/** What happened at a boat's start. One of these corrects another, so it must not come back into force later. */
const START_CODES: readonly ScoringCode[] = ['OCS', 'UFD', 'BFD', 'DNS', 'DNC'];

/** Adds a code given at the line, with its meaning as the reason. */
export function addLineCode(race: Race, competitorId: string, code: ScoringCode, context: ChangeContext): Race {
  const isCorrected = (earlier: Adjustment): boolean =>
    earlier.competitorId === competitorId && START_CODES.includes(code) && START_CODES.includes(earlier.code);
  const input = { competitorId, code, reason: SCORING_CODES[code].meaning };
  return addAdjustments(removeAdjustments(race, isCorrected, context.now), [input], context);
}

function isPenalty(adjustment: Adjustment): boolean {
  return SCORING_CODES[adjustment.code].kind === 'penalty';
}

/** Returns, by competitor ID, the adjustments that count: her latest, and with an SCP or ZFP also the other of the two. */
export function getEffectiveAdjustments(race: Race): Map<string, Adjustment[]> {
  const remaining = race.adjustments.filter((adjustment) => adjustment.removedAt === null);
  const effectiveByCompetitorId = new Map<string, Adjustment[]>();
  groupBy(remaining, (adjustment) => adjustment.competitorId).forEach((adjustments, competitorId) => {
    const latest = adjustments[adjustments.length - 1];
    const otherPenalty =
      isPenalty(latest) && adjustments.findLast((earlier) => isPenalty(earlier) && earlier.code !== latest.code);
    effectiveByCompetitorId.set(competitorId, otherPenalty ? [otherPenalty, latest] : [latest]);
  });
  return effectiveByCompetitorId;
}

/** Returns, by competitor ID, the abbreviations of the adjustments that count. */
export function getCodeLabels(race: Race): Map<string | null, string> {
  const effective = [...getEffectiveAdjustments(race)];
  return new Map(
    effective.map(([competitorId, adjustments]) => [competitorId, adjustments.map(getDisplayCode).join(' ')]),
  );
}

/** Returns the entries that have neither a finish nor an adjustment, and so score DNF when the race is closed. */
export function getEntriesWithoutRecord(race: Race, entries: readonly Entry[]): Entry[] {
  const adjustmentsByCompetitorId = getEffectiveAdjustments(race);
  return getUnfinishedEntries(race, entries).filter(({ competitorId }) => !adjustmentsByCompetitorId.has(competitorId));
}
