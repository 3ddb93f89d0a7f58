import type { ScoreRow, Standings } from '@/types';

import { buildStandings } from './scoreSeries';

export function getScoreRow({ rows, boatClass }: Standings, competitorId: string): ScoreRow {
  const row = rows.find(({ entry }) => entry.competitorId === competitorId);
  if (!row) throw new Error(`competitorId ${competitorId} has no row in classId ${boatClass.id}`);
  return row;
}

/** Returns the index of a race among the scored races, or -1 when it is not scored. */
export function findRaceIndex({ raceResults }: Standings, raceNumber: number): number {
  return raceResults.findIndex(({ race }) => race.number === raceNumber);
}

/** Returns a competitor's rank in the series after each scored race. */
export function getRankHistory({ boatClass, entries, raceResults }: Standings, competitorId: string): number[] {
  return raceResults.map(
    (_, index) => getScoreRow(buildStandings(boatClass, entries, raceResults.slice(0, index + 1)), competitorId).rank,
  );
}
