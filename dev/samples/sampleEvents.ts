import type { Regatta } from '@/types';

import { buildRegatta, getEventId } from './buildRegatta';
import { type GeneratedClass, generateClass } from './generateClass';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Turns the class's last race into one that started at `startAt` and has `finisherCount` finishers so far. */
function leaveLastRaceRunning(boatClass: GeneratedClass, startAt: number, finisherCount: number): GeneratedClass {
  const finishOrder = boatClass.races[boatClass.races.length - 1].finishOrder.slice(0, finisherCount);
  return {
    ...boatClass,
    races: [...boatClass.races.slice(0, -1), { finishOrder, startAt, durationSec: 2141, isOpen: true }],
  };
}

/** Three classes on one line, two of them in mid-race. */
export function createWeekendRegatta(now: number): Regatta {
  const firstStartAt = now - 300 * MINUTE_MS;
  const ilca = generateClass({
    name: 'ILCA 6',
    boatCount: 24,
    raceCount: 4,
    seed: 11,
    deductions: 1,
    maxRaces: 8,
    divisionNames: ['Under 19', 'Masters'],
    firstStartAt,
  });
  const optimist = generateClass({
    name: 'Optimist',
    boatCount: 60,
    raceCount: 4,
    seed: 5,
    deductions: 1,
    firstSailNumber: 5790,
    divisionNames: ['Senior', 'Junior'],
    firstStartAt,
  });
  const foil = generateClass({
    name: 'iQFOiL',
    boatCount: 12,
    raceCount: 4,
    seed: 8,
    deductions: 1,
    maxRaces: 16,
    firstSailNumber: 110,
    tieBreakRule: 'appendixB',
    firstStartAt,
  });
  return buildRegatta({
    name: 'Spring Cup',
    updatedAt: now,
    classes: [
      leaveLastRaceRunning(ilca, now - 42 * MINUTE_MS, 3),
      leaveLastRaceRunning(optimist, now - 38 * MINUTE_MS, 7),
      foil,
    ],
  });
}

export function createSampleEvents(now: number): Regatta[] {
  const radioClass = generateClass({
    name: 'DF65',
    boatCount: 14,
    raceCount: 24,
    seed: 3,
    deductions: 4,
    maxRaces: 40,
    firstSailNumber: 0,
    firstStartAt: now - 5 * DAY_MS,
  });
  const paddleClasses = ['14 ft', 'Inflatable'].map((name, index) =>
    generateClass({
      name,
      boatCount: 9,
      raceCount: 3,
      seed: 20 + index,
      maxRaces: 3,
      firstSailNumber: 0,
      firstStartAt: now - 15 * DAY_MS,
    }),
  );
  return [
    createWeekendRegatta(now),
    buildRegatta({
      id: getEventId(2),
      name: 'Wednesday Radio Series',
      updatedAt: now - 3 * DAY_MS,
      classes: [radioClass],
    }),
    buildRegatta({
      id: getEventId(3),
      name: 'Estuary Paddle Sprint',
      updatedAt: now - 14 * DAY_MS,
      classes: paddleClasses,
    }),
    buildRegatta({ id: getEventId(4), name: 'Autumn Open', updatedAt: now - 30 * DAY_MS, classes: [] }),
  ];
}
