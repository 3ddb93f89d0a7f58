// What a change to the setup does to the scores, in the officer's words.
import type { Competitor, Regatta } from '@/types';
import { getById } from '@/utils/collections';
import { formatCount } from '@/utils/text';

import { type CompetitorInput, hasResults } from './competitors';
import { getClassRaces, isRaceClosed, isRaceScored } from './races';

/** Returns null when the class has no closed race, so that joining it changes no earlier score. */
export function describeLateEntry({ event, races }: Regatta, classId: string): string | null {
  const closedRaceCount = getClassRaces(races, classId).filter(isRaceClosed).length;
  if (closedRaceCount === 0) return null;
  const { name, nonFinisherPointsRule } = getById(event.classes, classId);
  const raisedScores = nonFinisherPointsRule === 'startingArea' ? 'DNC scores' : 'DNF and similar scores';
  return `As a late entry in ${name} she scores DNC in ${formatCount(closedRaceCount, 'closed race')}, and earlier ${raisedScores} rise by one point.`;
}

function describeClassMove(regatta: Regatta, competitor: Competitor, newClassId: string): string {
  const { event, races } = regatta;
  const oldClassName = getById(event.classes, competitor.classId).name;
  const departure = hasResults(getClassRaces(races, competitor.classId), competitor.id)
    ? `Her results stay in ${oldClassName}, marked as moved. She scores DNC in its later races, so nobody else’s score changes.`
    : `She has no result in ${oldClassName} and leaves its table, which then has one entry fewer.`;
  const arrival = competitor.formerEntries.some(({ classId }) => classId === newClassId)
    ? `She resumes her row in ${getById(event.classes, newClassId).name}.`
    : describeLateEntry(regatta, newClassId);
  return arrival ? `${departure} ${arrival}` : departure;
}

/** Returns null when the edit is no move, or when neither class has raced yet. */
export function describeMove(regatta: Regatta, competitor: Competitor, input: CompetitorInput): string | null {
  const hasRacingBegun = regatta.races.some(
    ({ classId }) => classId === competitor.classId || classId === input.classId,
  );
  if (!hasRacingBegun) return null;
  if (input.classId !== competitor.classId) return describeClassMove(regatta, competitor, input.classId);
  if (input.divisionId === competitor.divisionId) return null;
  return input.divisionId
    ? `All her scores follow her to ${getById(regatta.event.divisions, input.divisionId).name}. The class results do not change.`
    : 'She leaves her division’s results. The class results do not change.';
}

export function describeCompetitorDeletion({ races }: Regatta, competitorId: string): string {
  return hasResults(races, competitorId)
    ? 'Her finishes and adjustments are deleted, and the boats behind her move up in every race. This cannot be undone.'
    : 'She has no results. Her class will have one entry fewer.';
}

export function describeClassDeletion({ event, races }: Regatta, classId: string): string {
  const competitors = event.competitors.filter((competitor) => competitor.classId === classId);
  const returningCount = competitors.filter(({ formerEntries }) => formerEntries.length > 0).length;
  const raceCount = getClassRaces(races, classId).filter(isRaceScored).length;
  const loss = `Its ${formatCount(competitors.length - returningCount, 'competitor')} and the results of ${formatCount(raceCount, 'race')} are deleted.`;
  const returning = returningCount > 0 ? ' Competitors who moved here return to their previous class.' : '';
  return `${loss}${returning} This cannot be undone.`;
}
