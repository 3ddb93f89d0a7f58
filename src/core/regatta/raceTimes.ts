import { addDays } from 'date-fns/addDays';
import { closestTo } from 'date-fns/closestTo';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { set } from 'date-fns/set';

import type { Race } from '@/types';
import { formatDuration, formatTimeOfDay } from '@/utils/time';

export interface RaceTimes {
  startAt: number | null;
  firstFinishAt: number | null;
  durationSec: number | null;
}

export function getRaceTimes({ startAt, finishes }: Race): RaceTimes {
  const finishTimes = finishes.map((finish) => finish.finishedAt).filter((finishedAt) => finishedAt !== null);
  const firstFinishAt = finishTimes.length > 0 ? Math.min(...finishTimes) : null;
  const hasDuration = startAt !== null && firstFinishAt !== null && firstFinishAt >= startAt;
  return { startAt, firstFinishAt, durationSec: hasDuration ? differenceInSeconds(firstFinishAt, startAt) : null };
}

/** Returns each of a race's times as text, or null when it has none. */
export function formatRaceTimes(race: Race): Record<'start' | 'firstFinish' | 'duration', string | null> {
  const { startAt, firstFinishAt, durationSec } = getRaceTimes(race);
  return {
    start: startAt === null ? null : formatTimeOfDay(startAt),
    firstFinish: firstFinishAt === null ? null : formatTimeOfDay(firstFinishAt),
    duration: durationSec === null ? null : formatDuration(durationSec),
  };
}

/**
 * Parses "14:10", "14.10.05" or "141005" as the occurrence of that time of day nearest to `referenceTime`.
 * Returns null for any other text.
 */
export function parseTimeOfDay(text: string, referenceTime: number): number | null {
  const match = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)(?:[:.,]?([0-5]\d))?$/.exec(text.trim());
  if (!match) return null;
  const [, hours, minutes, seconds] = match.map((part) => Number(part ?? 0));
  const sameDayTime = set(referenceTime, { hours, minutes, seconds, milliseconds: 0 });
  const candidates = [-1, 0, 1].map((dayOffset) => addDays(sameDayTime, dayOffset));
  return (closestTo(referenceTime, candidates) ?? sameDayTime).getTime();
}
