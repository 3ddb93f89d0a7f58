import type { Entry, RaceScore, SeriesScore } from '@/types';

import { sortBySailId } from '../regatta/sailIds';

export interface RaceTableRow {
  entry: Entry;
  score: RaceScore;
  /** Null for a boat that did not finish or lost her place. */
  place: number | null;
}

export function getScoredPlace({ position, basis }: RaceScore): number | null {
  return position && basis !== 'nonFinisher' ? position.scoredPlace : null;
}

/** Returns one race's column of a series table: the placed boats in order, then the others by points. */
export function getRaceTable(rows: readonly SeriesScore[], raceIndex: number): RaceTableRow[] {
  const getSortPlace = (row: RaceTableRow): number => row.place ?? Number.MAX_SAFE_INTEGER;
  return sortBySailId(rows, ({ entry }) => entry.sailId)
    .map(({ entry, raceScores }) => ({
      entry,
      score: raceScores[raceIndex],
      place: getScoredPlace(raceScores[raceIndex]),
    }))
    .sort(
      (first, second) =>
        getSortPlace(first) - getSortPlace(second) || first.score.pointsTenths - second.score.pointsTenths,
    );
}

/** Returns a division's rows of a race table, with places counted within the division. */
export function filterRaceTable(table: readonly RaceTableRow[], divisionId: string): RaceTableRow[] {
  const divisionRows = table.filter(({ entry }) => entry.divisionId === divisionId);
  const classPlaces = divisionRows.map((row) => row.place);
  return divisionRows.map((row) => ({ ...row, place: row.place && classPlaces.indexOf(row.place) + 1 }));
}
