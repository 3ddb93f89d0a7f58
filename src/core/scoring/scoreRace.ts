import type { Adjustment, BoatClass, Entry, FinishPosition, Race, RaceResult, RaceScore } from '@/types';

import { getNonFinisherTenths, getPlaceTenths } from './points';
import { DEFAULT_PENALTY_PERCENT, getDisplayCode, SCORING_CODES } from './scoringCodes';
import { getEffectiveAdjustments } from '../regatta/adjustments';

const NONE: readonly never[] = [];

/** Returns the position of each identified finisher. A boat in `unplacedIds` takes no place from the others. */
function getFinishPositions(
  { finishes }: Race,
  unplacedIds: ReadonlySet<string | null>,
): Map<string | null, FinishPosition> {
  const positionsByCompetitorId = new Map<string | null, FinishPosition>();
  let position: FinishPosition = { recordedPlace: 1, scoredPlace: 1, tiedBoatCount: 0 };
  for (let index = 0; index < finishes.length; index += 1) {
    const { competitorId, isTiedWithPrevious } = finishes[index];
    // The boats of a dead heat share one position object.
    if (!isTiedWithPrevious) {
      position = {
        recordedPlace: index + 1,
        scoredPlace: position.scoredPlace + position.tiedBoatCount,
        tiedBoatCount: 0,
      };
    }
    if (!unplacedIds.has(competitorId)) position.tiedBoatCount += 1;
    positionsByCompetitorId.set(competitorId, position);
  }
  return positionsByCompetitorId;
}

/** RRS 44.3(c): a percentage of the DNF score, rounded to the nearest tenth with 0.05 rounded up. */
function getPenaltyTenths(adjustment: Adjustment, dnfTenths: number): number {
  const { penaltyPercent = DEFAULT_PENALTY_PERCENT, penaltyCount = 1 } = adjustment;
  return penaltyCount * Math.round((dnfTenths * penaltyPercent) / 100);
}

function scoreAdjustedEntry(
  adjustments: readonly Adjustment[],
  position: FinishPosition | null,
  dnfTenths: number,
  dncTenths: number,
): RaceScore {
  const { code, pointsTenths, redressMethod } = adjustments[adjustments.length - 1];
  const shared = { codes: adjustments.map(getDisplayCode), position, adjustments };
  switch (SCORING_CODES[code].kind) {
    case 'nonFinisher':
      return { pointsTenths: code === 'DNC' ? dncTenths : dnfTenths, basis: 'nonFinisher', ...shared };
    case 'enteredPoints':
      // An average depends on the other races. It holds the DNF score until the series is scored.
      if (code === 'RDG' && redressMethod) return { pointsTenths: dnfTenths, basis: 'average', ...shared };
      return { pointsTenths: pointsTenths ?? dnfTenths, basis: 'enteredPoints', ...shared };
    case 'penalty': {
      const baseTenths = position ? getPlaceTenths(position) : dnfTenths;
      const penaltyTenths = adjustments.reduce((sum, penalty) => sum + getPenaltyTenths(penalty, dnfTenths), 0);
      // Unidentified finishers can push a place beyond the DNF score; the cap must not improve on that place.
      const capTenths = Math.max(dnfTenths, baseTenths);
      return {
        pointsTenths: Math.min(baseTenths + penaltyTenths, capTenths),
        basis: 'penalty',
        penaltyTenths,
        ...shared,
      };
    }
  }
}

function getIdsByLatestAdjustment(
  adjustmentsByCompetitorId: Map<string, Adjustment[]>,
  isMatch: (adjustment: Adjustment) => boolean,
): Set<string> {
  const latestAdjustments = [...adjustmentsByCompetitorId.values()].map(
    (adjustments) => adjustments[adjustments.length - 1],
  );
  return new Set(latestAdjustments.filter(isMatch).map((adjustment) => adjustment.competitorId));
}

/** Returns the entries without a record that were not in the class when the race was closed, or are not in it now. */
function getAbsentEntries(race: Race, entriesWithoutRecord: readonly Entry[]): Set<Entry> {
  if (!race.closure || entriesWithoutRecord.length === 0) {
    return new Set(entriesWithoutRecord.filter((entry) => entry.hasMoved));
  }
  const entrantIds = new Set(race.closure.entrantIds);
  return new Set(entriesWithoutRecord.filter((entry) => !entrantIds.has(entry.competitorId)));
}

export function scoreRace(race: Race, entries: readonly Entry[], boatClass: BoatClass): RaceResult {
  const adjustmentsByCompetitorId = getEffectiveAdjustments(race);
  const unplacedIds = getIdsByLatestAdjustment(
    adjustmentsByCompetitorId,
    ({ code }) => SCORING_CODES[code].kind === 'nonFinisher',
  );
  const positionsByCompetitorId = getFinishPositions(race, unplacedIds);
  const absentEntries = getAbsentEntries(
    race,
    entries.filter(
      ({ competitorId }) => !positionsByCompetitorId.has(competitorId) && !adjustmentsByCompetitorId.has(competitorId),
    ),
  );

  const dncCount =
    absentEntries.size + getIdsByLatestAdjustment(adjustmentsByCompetitorId, ({ code }) => code === 'DNC').size;
  const countedEntryCount = entries.length - (boatClass.nonFinisherPointsRule === 'startingArea' ? dncCount : 0);
  const dnfTenths = getNonFinisherTenths(countedEntryCount);
  const dncTenths = getNonFinisherTenths(entries.length);

  const scores = entries.map((entry): RaceScore => {
    const position = positionsByCompetitorId.get(entry.competitorId) ?? null;
    const adjustments = adjustmentsByCompetitorId.get(entry.competitorId);
    if (adjustments) return scoreAdjustedEntry(adjustments, position, dnfTenths, dncTenths);
    if (position)
      return { pointsTenths: getPlaceTenths(position), basis: 'place', codes: NONE, position, adjustments: NONE };
    return absentEntries.has(entry)
      ? { pointsTenths: dncTenths, basis: 'notEntered', codes: ['DNC'], position, adjustments: NONE }
      : { pointsTenths: dnfTenths, basis: 'noRecord', codes: ['DNF'], position, adjustments: NONE };
  });
  return { race, countedEntryCount, scores };
}
