import type { BoatClass, SeriesScore, TieNote } from '@/types';
import { formatOrdinal } from '@/utils/text';

import { formatPoints, formatPointsWithUnit } from './points';

/** One step of a tie-break: each boat's scores are listed, and the first difference decides. */
interface TieBreakStep {
  ruleNumber: string;
  listScores: (series: SeriesScore) => number[];
  /** Names the score at `index` of that list, for the tie note. */
  describeScore: (index: number, raceNumbers: readonly number[]) => string;
}

/** The scores of one boat as each step of the tie-break lists them. */
type TieBreakKey = number[][];

function listBestFirst(
  { raceScores, discarded }: SeriesScore,
  isIncluded: (isDiscarded: boolean) => boolean,
): number[] {
  return raceScores
    .filter((_, index) => isIncluded(discarded[index]))
    .map((score) => score.pointsTenths)
    .sort((first, second) => first - second);
}

function describeBest(index: number): string {
  return index === 0 ? 'best' : `${formatOrdinal(index + 1)}-best`;
}

const LAST_RACE_FIRST: Omit<TieBreakStep, 'ruleNumber'> = {
  listScores: ({ raceScores }) => raceScores.map((score) => score.pointsTenths).reverse(),
  describeScore: (index, raceNumbers) => `race ${raceNumbers[raceNumbers.length - 1 - index]} score`,
};

const TIE_BREAK_STEPS: Record<BoatClass['tieBreakRule'], TieBreakStep[]> = {
  appendixA: [
    {
      ruleNumber: 'A8.1',
      listScores: (series) => listBestFirst(series, (isDiscarded) => !isDiscarded),
      describeScore: (index) => `${describeBest(index)} score`,
    },
    { ruleNumber: 'A8.2', ...LAST_RACE_FIRST },
  ],
  appendixB: [
    {
      ruleNumber: 'B8',
      listScores: (series) => listBestFirst(series, (isDiscarded) => isDiscarded),
      describeScore: (index) => `${describeBest(index)} discarded score`,
    },
    {
      ruleNumber: 'B8',
      listScores: (series) => listBestFirst(series, () => true),
      describeScore: (index) => `${describeBest(index)} score`,
    },
    { ruleNumber: 'B8', ...LAST_RACE_FIRST },
  ],
};

export interface TiedBoat {
  series: SeriesScore;
  key: TieBreakKey;
}

export interface TieDecision {
  stepIndex: number;
  scoreIndex: number;
  firstTenths: number;
  secondTenths: number;
}

export function createTiedBoat(series: SeriesScore, tieBreakRule: BoatClass['tieBreakRule']): TiedBoat {
  return { series, key: TIE_BREAK_STEPS[tieBreakRule].map((step) => step.listScores(series)) };
}

/** Returns the first point of difference between two boats, or null when the tie remains. */
export function findTieDecision(first: TiedBoat, second: TiedBoat): TieDecision | null {
  for (let stepIndex = 0; stepIndex < first.key.length; stepIndex += 1) {
    const firstScores = first.key[stepIndex];
    const secondScores = second.key[stepIndex];
    // The lists differ in length only when non-excludable scores leave one boat with fewer discards.
    const comparedCount = Math.min(firstScores.length, secondScores.length);
    for (let scoreIndex = 0; scoreIndex < comparedCount; scoreIndex += 1) {
      const firstTenths = firstScores[scoreIndex];
      const secondTenths = secondScores[scoreIndex];
      if (firstTenths !== secondTenths) return { stepIndex, scoreIndex, firstTenths, secondTenths };
    }
  }
  return null;
}

export function describeTie(
  first: TiedBoat,
  second: TiedBoat,
  tieBreakRule: BoatClass['tieBreakRule'],
  raceNumbers: readonly number[],
): TieNote {
  const tie = `Tie on ${formatPointsWithUnit(first.series.netTenths)}`;
  const firstSailId = first.series.entry.sailId;
  const secondSailId = second.series.entry.sailId;
  const decision = findTieDecision(first, second);
  if (!decision) {
    return {
      summary: `${tie}, not broken`,
      detail: `${firstSailId} and ${secondSailId} have the same score in every race and share the rank.`,
    };
  }
  const step = TIE_BREAK_STEPS[tieBreakRule][decision.stepIndex];
  const scoreName = step.describeScore(decision.scoreIndex, raceNumbers);
  return {
    summary: `${tie}, broken by rule ${step.ruleNumber}`,
    detail: `${firstSailId}'s ${scoreName} is ${formatPoints(decision.firstTenths)}; ${secondSailId}'s is ${formatPoints(decision.secondTenths)}.`,
  };
}
