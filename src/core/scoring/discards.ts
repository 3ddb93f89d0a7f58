import type { BoatClass, RaceScore } from '@/types';

import { NON_EXCLUDABLE_CODE } from './scoringCodes';

export function getDiscardCount({ deductions, discardThresholds }: BoatClass, scoredRaceCount: number): number {
  const reachedCount = discardThresholds?.filter((threshold) => threshold <= scoredRaceCount).length ?? deductions;
  return Math.max(0, Math.min(deductions, reachedCount, scoredRaceCount - 1));
}

/** Returns, for each score, whether it is one of the `discardCount` worst that may be discarded. */
export function selectDiscards(raceScores: readonly RaceScore[], discardCount: number): boolean[] {
  const discarded = new Array<boolean>(raceScores.length).fill(false);
  for (let selectedCount = 0; selectedCount < discardCount; selectedCount += 1) {
    let worstIndex = -1;
    let worstTenths = -1;
    for (let index = 0; index < raceScores.length; index += 1) {
      const score = raceScores[index];
      // RRS A2.1: among equal worst scores, discard the lowest race number.
      if (score.pointsTenths > worstTenths && !discarded[index] && !score.codes.includes(NON_EXCLUDABLE_CODE)) {
        worstIndex = index;
        worstTenths = score.pointsTenths;
      }
    }
    if (worstIndex === -1) break;
    discarded[worstIndex] = true;
  }
  return discarded;
}
