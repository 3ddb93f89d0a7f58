import type { BoatClass, RaceResult, ScoreRow, SeriesScore, Standings, TieNote } from '@/types';
import { groupBy } from '@/utils/collections';

import { createTiedBoat, describeTie, findTieDecision, type TiedBoat } from './tieBreaks';
import { sortBySailId } from '../regatta/sailIds';

function createScoreRow(series: SeriesScore, rank: number, tieNote: TieNote | null): ScoreRow {
  const { entry, raceScores, discarded, totalTenths, netTenths } = series;
  return { entry, raceScores, discarded, totalTenths, netTenths, rank, tieNote };
}

function compareTiedBoats(first: TiedBoat, second: TiedBoat): number {
  const decision = findTieDecision(first, second);
  return decision ? decision.firstTenths - decision.secondTenths : 0;
}

/** Ranks boats with equal net scores from `firstRank` on. Boats that share a rank are listed in sail-number order. */
function rankTiedBoats(
  tiedSeries: readonly SeriesScore[],
  firstRank: number,
  { tieBreakRule }: BoatClass,
  raceNumbers: readonly number[],
): ScoreRow[] {
  const boats = sortBySailId(tiedSeries, ({ entry }) => entry.sailId)
    .map((series) => createTiedBoat(series, tieBreakRule))
    .sort(compareTiedBoats);
  // notes[index] compares the boats at index and index + 1. Before the first race there is no tie to explain.
  const notes = boats
    .slice(1)
    .map((boat, index) => (raceNumbers.length > 0 ? describeTie(boats[index], boat, tieBreakRule, raceNumbers) : null));

  let rank = firstRank;
  return boats.map((boat, index) => {
    if (index > 0 && compareTiedBoats(boats[index - 1], boat) !== 0) rank = firstRank + index;
    return createScoreRow(boat.series, rank, notes[Math.max(0, index - 1)]);
  });
}

export function rankSeries(
  seriesScores: readonly SeriesScore[],
  boatClass: BoatClass,
  raceResults: readonly RaceResult[],
): ScoreRow[] {
  const raceNumbers = raceResults.map(({ race }) => race.number);
  const netGroups = [...groupBy(seriesScores, (series) => series.netTenths).values()];
  netGroups.sort((first, second) => first[0].netTenths - second[0].netTenths);

  const rows: ScoreRow[] = [];
  for (const group of netGroups) {
    const firstRank = rows.length + 1;
    if (group.length === 1) rows.push(createScoreRow(group[0], firstRank, null));
    else rows.push(...rankTiedBoats(group, firstRank, boatClass, raceNumbers));
  }
  return rows;
}

/** Returns the class's rows of one division, ranked again. Race scores stay as scored in the class. */
export function rankDivision({ rows, boatClass, raceResults }: Standings, divisionId: string): ScoreRow[] {
  const divisionRows = rows.filter((row) => row.entry.divisionId === divisionId);
  return rankSeries(divisionRows, boatClass, raceResults);
}

/** Returns each tie note once. The first two rows of a tie share one. */
export function listTieNotes(rows: readonly ScoreRow[]): TieNote[] {
  return [...new Set(rows.flatMap((row) => row.tieNote ?? []))];
}
