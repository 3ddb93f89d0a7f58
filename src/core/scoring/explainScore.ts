// Puts the values that the scoring core recorded with a score into words. Nothing is scored here.
import type { Entry, FinishPosition, RaceScore, Standings } from '@/types';
import { formatCount, formatList, formatOrdinal } from '@/utils/text';

import { formatPoints, formatPointsWithUnit, getPlaceTenths } from './points';
import { getScoredPlace } from './raceTable';
import { describeAdjustment, NON_EXCLUDABLE_CODE } from './scoringCodes';

/** The race in which a score is explained. */
interface RaceContext {
  standings: Standings;
  raceIndex: number;
}

function findBoats(
  { standings, raceIndex }: RaceContext,
  isMatch: (score: RaceScore) => boolean,
): { entry: Entry; score: RaceScore }[] {
  return standings.raceResults[raceIndex].scores.flatMap((score, index) =>
    isMatch(score) ? { entry: standings.entries[index], score } : [],
  );
}

function describeMoveUp(position: FinishPosition, context: RaceContext): string {
  const isUnplacedAhead = (score: RaceScore): boolean =>
    score.basis === 'nonFinisher' && score.position !== null && score.position.recordedPlace < position.recordedPlace;
  const causes = findBoats(context, isUnplacedAhead).map(({ entry, score }) =>
    score.adjustments[0].code === 'DSQ'
      ? `${entry.sailId} was disqualified`
      : `${entry.sailId} was scored ${score.codes[0]}`,
  );
  return `moved up to ${formatOrdinal(position.scoredPlace)} because ${formatList(causes)}`;
}

function describeFinish(entry: Entry, position: FinishPosition, context: RaceContext): string {
  const clauses = [`Finished ${formatOrdinal(position.recordedPlace)}`];
  if (position.scoredPlace < position.recordedPlace) clauses.push(describeMoveUp(position, context));
  if (position.tiedBoatCount > 1) {
    const tiedBoats = findBoats(context, (score) => getScoredPlace(score) === position.scoredPlace);
    const otherSailIds = tiedBoats.filter((boat) => boat.entry !== entry).map((boat) => boat.entry.sailId);
    const places = tiedBoats.map((_, index) => position.scoredPlace + index);
    clauses.push(`a dead heat with ${formatList(otherSailIds)}, so places ${formatList(places)} are shared`);
  }
  return clauses.join('; ');
}

function describeNonFinisherPoints(code: string, { standings, raceIndex }: RaceContext): string {
  if (code === 'DNC' || standings.boatClass.nonFinisherPointsRule === 'seriesEntries') {
    return `${formatCount(standings.entries.length, 'entry', 'entries')} + 1`;
  }
  return `${formatCount(standings.raceResults[raceIndex].countedEntryCount, 'boat')} in the starting area + 1`;
}

function describeAverage({ adjustments, averagedRaceCount = 0 }: RaceScore): string {
  if (averagedRaceCount === 0) return 'RDG: there is no race to average yet, so she has the DNF score for now';
  const noun = adjustments[0].redressMethod === 'earlierRaces' ? 'earlier race' : 'other race';
  return `RDG: the average of her ${formatCount(averagedRaceCount, noun)}`;
}

function describePenalty(entry: Entry, score: RaceScore, context: RaceContext): string {
  const { adjustments, position, pointsTenths, penaltyTenths = 0 } = score;
  if (!position) return `${formatList(score.codes)}: she did not finish, so she has the DNF score`;
  const isCapped = pointsTenths < getPlaceTenths(position) + penaltyTenths;
  const effect = `${formatList(adjustments.map(describeAdjustment))} of the DNF score adds ${formatPoints(penaltyTenths)}`;
  return `${describeFinish(entry, position, context)}; ${effect}${isCapped ? ', limited to the DNF score' : ''}`;
}

/** Explains an entry's score in the race at `raceIndex`. Returns null when it is simply her recorded place. */
export function explainScore(standings: Standings, raceIndex: number, entry: Entry, score: RaceScore): string | null {
  const context = { standings, raceIndex };
  const {
    position,
    codes: [code],
  } = score;
  switch (score.basis) {
    case 'place':
      if (!position || (position.scoredPlace === position.recordedPlace && position.tiedBoatCount === 1)) return null;
      return describeFinish(entry, position, context);
    case 'noRecord':
      return `DNF: ${describeNonFinisherPoints(code, context)}; no finish is recorded`;
    case 'notEntered':
      return `DNC: ${describeNonFinisherPoints(code, context)}; she was not in the class for this race`;
    case 'nonFinisher':
      return [
        `${code}: ${describeNonFinisherPoints(code, context)}`,
        position && `she crossed the line ${formatOrdinal(position.recordedPlace)}`,
        code === NON_EXCLUDABLE_CODE && 'it cannot be discarded',
      ]
        .filter(Boolean)
        .join('; ');
    case 'enteredPoints':
      return `${code}: ${formatPointsWithUnit(score.pointsTenths)}, as entered`;
    case 'average':
      return describeAverage(score);
    case 'penalty':
      return describePenalty(entry, score, context);
  }
}
