import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Entry, Finish, Race } from '@/types';

import { indexEntriesByCompetitorId } from './entries';
import { getRecordedPlace } from './finishOrder';
import { getRaceTimes } from './raceTimes';

export interface ListedFinisher {
  finish: Finish;
  place: number;
  isInDeadHeat: boolean;
  sailId: string;
  name: string;
  /** Seconds after the first finish, or null without a time. */
  gapSec: number | null;
}

export function listFinishers(race: Race, entries: readonly Entry[]): ListedFinisher[] {
  const entriesByCompetitorId = indexEntriesByCompetitorId(entries);
  const { firstFinishAt } = getRaceTimes(race);
  return race.finishes.map((finish, index) => {
    const entry = entriesByCompetitorId.get(finish.competitorId);
    return {
      finish,
      place: getRecordedPlace(race, index),
      isInDeadHeat: finish.isTiedWithPrevious || (race.finishes.at(index + 1)?.isTiedWithPrevious ?? false),
      sailId: entry?.sailId ?? `? ${finish.sailDigits ?? ''}`.trim(),
      name: entry?.name ?? 'Unidentified',
      gapSec:
        finish.finishedAt === null || firstFinishAt === null
          ? null
          : differenceInSeconds(finish.finishedAt, firstFinishAt),
    };
  });
}
