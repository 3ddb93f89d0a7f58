import type { Entry, RaceResult, RaceScore, Regatta, SeriesScore, Standings } from '@/types';
import { getById } from '@/utils/collections';

import { getDiscardCount, selectDiscards } from './discards';
import { rankSeries } from './rankSeries';
import { applyAverageRedress } from './redress';
import { scoreRace } from './scoreRace';
import { getEntries } from '../regatta/entries';
import { getClassRaces, isRaceClosed, isRaceScored } from '../regatta/races';

function sumSeries(entry: Entry, raceScores: RaceScore[], discardCount: number): SeriesScore {
  const discarded = selectDiscards(raceScores, discardCount);
  let totalTenths = 0;
  let netTenths = 0;
  for (let index = 0; index < raceScores.length; index += 1) {
    const { pointsTenths } = raceScores[index];
    totalTenths += pointsTenths;
    if (!discarded[index]) netTenths += pointsTenths;
  }
  return { entry, raceScores, discarded, totalTenths, netTenths };
}

/** Combines the results of single races into each entry's series score. */
export function sumRaceResults(
  entries: readonly Entry[],
  raceResults: readonly RaceResult[],
  discardCount: number,
): SeriesScore[] {
  const averagedCompetitorIds = new Set(
    raceResults
      .flatMap(({ race }) => race.adjustments.filter(({ redressMethod }) => redressMethod))
      .map(({ competitorId }) => competitorId),
  );
  return entries.map((entry, entryIndex) => {
    const raceScores = raceResults.map((result) => result.scores[entryIndex]);
    const hasAverage = averagedCompetitorIds.has(entry.competitorId);
    return sumSeries(entry, hasAverage ? applyAverageRedress(raceScores) : raceScores, discardCount);
  });
}

/** Scores a class as the officer sees it: a running race counts at once, with DNF for the boats still racing. */
export function scoreSeries({ event, races }: Regatta, classId: string): Standings {
  const boatClass = getById(event.classes, classId);
  const entries = getEntries(event, classId);
  const scoredRaces = getClassRaces(races, classId).filter(isRaceScored);
  const raceResults = scoredRaces.map((race) => scoreRace(race, entries, boatClass));
  const discardCount = getDiscardCount(boatClass, raceResults.length);
  const rows = rankSeries(sumRaceResults(entries, raceResults, discardCount), boatClass, raceResults);
  return { boatClass, entries, raceResults, discardCount, rows };
}

/** Scores a class as it is shared: closed races only, so a boat that is still racing is never shown as DNF. */
export function scoreClosedRaces({ event, races }: Regatta, classId: string): Standings {
  return scoreSeries({ event, races: races.filter(isRaceClosed) }, classId);
}
