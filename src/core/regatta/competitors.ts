import type { ChangeContext, Competitor, Race, Regatta } from '@/types';
import { MAX_COMPETITORS_PER_EVENT } from '@/types/limits';
import { getById, upsertById } from '@/utils/collections';

import { updateEvent } from './events';
import { hasFinished, removeFinish } from './finishOrder';

export type CompetitorInput = Pick<Competitor, 'name' | 'sailId' | 'classId' | 'divisionId'>;

export function createCompetitor(input: CompetitorInput, context: ChangeContext): Competitor {
  return { id: context.createId(), ...input, createdAt: context.now, formerEntries: [] };
}

export function addCompetitors(regatta: Regatta, newCompetitors: readonly Competitor[]): Regatta {
  const competitors = [...regatta.event.competitors, ...newCompetitors];
  if (competitors.length > MAX_COMPETITORS_PER_EVENT) {
    throw new Error(
      `competitor count ${competitors.length} exceeds MAX_COMPETITORS_PER_EVENT ${MAX_COMPETITORS_PER_EVENT}`,
    );
  }
  return updateEvent(regatta, { competitors });
}

/** True when the competitor has a finish or an adjustment in any of `races`. */
export function hasResults(races: readonly Race[], competitorId: string): boolean {
  return races.some(
    (race) =>
      hasFinished(race, competitorId) ||
      race.adjustments.some((adjustment) => adjustment.competitorId === competitorId && adjustment.removedAt === null),
  );
}

/** Removes the finishes and adjustments of the matching competitors. Returns `race` itself when it has none. */
export function removeCompetitorRecords(race: Race, isMatch: (competitorId: string) => boolean): Race {
  const removedFinishes = race.finishes.filter(({ competitorId }) => competitorId !== null && isMatch(competitorId));
  const adjustments = race.adjustments.filter(({ competitorId }) => !isMatch(competitorId));
  if (removedFinishes.length === 0 && adjustments.length === race.adjustments.length) return race;
  return removedFinishes.reduce((remaining, finish) => removeFinish(remaining, finish.id), { ...race, adjustments });
}

/**
 * Edits a competitor. When she changes class, her row stays in the old class if she has results there,
 * and a row that she left in the new class earlier is resumed.
 */
export function updateCompetitor(regatta: Regatta, competitorId: string, input: CompetitorInput): Regatta {
  const competitor = getById(regatta.event.competitors, competitorId);
  const { classId, divisionId, sailId } = competitor;
  const formerEntries = competitor.formerEntries.filter((entry) => entry.classId !== input.classId);
  let { races } = regatta;
  if (input.classId !== classId) {
    const isOldClassRace = (race: Race): boolean => race.classId === classId;
    if (hasResults(races.filter(isOldClassRace), competitorId)) {
      formerEntries.push({ classId, divisionId, sailId });
    } else {
      // Her removed adjustments leave with her, since the old class no longer has a row for them.
      races = races.map((race) =>
        isOldClassRace(race) ? removeCompetitorRecords(race, (id) => id === competitorId) : race,
      );
    }
  }
  const competitors = upsertById(regatta.event.competitors, { ...competitor, ...input, formerEntries });
  return { ...updateEvent(regatta, { competitors }), races };
}

/** Deletes a competitor with her results in every class. The boats behind her move up. */
export function deleteCompetitor({ event, races }: Regatta, competitorId: string): Regatta {
  return {
    event: { ...event, competitors: event.competitors.filter(({ id }) => id !== competitorId) },
    races: races.map((race) => removeCompetitorRecords(race, (id) => id === competitorId)),
  };
}
