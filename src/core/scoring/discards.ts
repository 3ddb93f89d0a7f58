import type { BoatClass, RaceScore } from '@/types';

import { NON_EXCLUDABLE_CODE } from './scoringCodes';

export function getDiscardCount({ deductions, discardThresholds }: BoatClass, scoredRaceCount: number): number {
  const reachedCount = discardThresholds?.filter((threshold) => threshold <= scoredRaceCount).length ?? deductions;
  return Math.max(0, Math.min(deductions, reachedCount, scoredRaceCount - 1));
}

/** Returns, for each score, whether it is one of the `discardCount` worst that may be discarded. */
export function selectDiscards(raceScores: readonly RaceScore[], discardCount: number): boolean[] {
  // The worst scores so far, worst first. A score enters only above cutoffTenths, so most cost one comparison.
  const worstIndexes: number[] = [];
  let cutoffTenths = discardCount > 0 ? -1 : Infinity;
  for (let index = 0; index < raceScores.length; index += 1) {
    const { pointsTenths } = raceScores[index];
    // RRS A2.1: among equal worst scores, discard the lowest race number.
    if (pointsTenths <= cutoffTenths || raceScores[index].codes.includes(NON_EXCLUDABLE_CODE)) continue;
    let position = Math.min(worstIndexes.length, discardCount - 1);
    while (position > 0 && raceScores[worstIndexes[position - 1]].pointsTenths < pointsTenths) {
      worstIndexes[position] = worstIndexes[position - 1];
      position -= 1;
    }
    worstIndexes[position] = index;
    if (worstIndexes.length === discardCount) cutoffTenths = raceScores[worstIndexes[discardCount - 1]].pointsTenths;
  }

  const discarded = new Array<boolean>(raceScores.length).fill(false);
  for (const index of worstIndexes) discarded[index] = true;
  return discarded;
}
