import type { ScoreRow, Standings } from '@/types';

import { getDiscardCount } from './discards';
import { rankSeries } from './rankSeries';
import { sumRaceResults } from './scoreSeries';

export function getScoreRow(rows: readonly ScoreRow[], competitorId: string): ScoreRow {
  const row = rows.find(({ entry }) => entry.competitorId === competitorId);
  if (!row) throw new Error(`no row has competitorId ${competitorId} among ${rows.length} rows`);
  return row;
}

/** Returns the index of a race among the scored races, or -1 when it is not scored. */
export function findRaceIndex({ raceResults }: Standings, raceNumber: number): number {
  return raceResults.findIndex(({ race }) => race.number === raceNumber);
}

/** Returns a competitor's rank in the series after each scored race. Only the ties that she is in are broken. */
export function getRankHistory({ boatClass, entries, raceResults }: Standings, competitorId: string): number[] {
  const entryIndex = entries.findIndex((entry) => entry.competitorId === competitorId);
  return raceResults.map((_, raceIndex) => {
    const resultsSoFar = raceResults.slice(0, raceIndex + 1);
    const seriesScores = sumRaceResults(entries, resultsSoFar, getDiscardCount(boatClass, resultsSoFar.length));
    const { netTenths } = seriesScores[entryIndex];
    const boatsAhead = seriesScores.filter((series) => series.netTenths < netTenths);
    const tiedBoats = seriesScores.filter((series) => series.netTenths === netTenths);
    return boatsAhead.length + getScoreRow(rankSeries(tiedBoats, boatClass, resultsSoFar), competitorId).rank;
  });
}
