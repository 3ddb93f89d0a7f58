import { createRange } from '@/utils/collections';

import type { ClassDescription, CompetitorDescription, RaceDescription } from './buildRegatta';

interface GeneratorOptions extends Omit<ClassDescription, 'competitors' | 'races'> {
  boatCount: number;
  raceCount: number;
  seed: number;
  divisionNames?: string[];
  firstSailNumber?: number;
  firstStartAt?: number;
}

export interface GeneratedClass extends ClassDescription {
  competitors: CompetitorDescription[];
  races: RaceDescription[];
}

const NATIONS = ['GBR', 'IRL', 'NED', 'FRA', 'GER', 'DEN', 'SWE', 'ESP', 'ITA', 'POL', 'NOR'];
const NAME_STARTS = [
  'Blue',
  'Silver',
  'Wild',
  'Northern',
  'Little',
  'Storm',
  'Red',
  'Morning',
  'Salty',
  'Swift',
  'Golden',
  'Arctic',
  'Lucky',
];
const NAME_ENDS = [
  'Heron',
  'Tern',
  'Otter',
  'Petrel',
  'Mistral',
  'Gannet',
  'Marlin',
  'Zephyr',
  'Puffin',
  'Skua',
  'Dolphin',
  'Curlew',
  'Fulmar',
  'Sirocco',
  'Osprey',
  'Kestrel',
];
const HOUR_MS = 3_600_000;

/** Returns a seeded generator of numbers in (0, 1): the Park-Miller linear congruential generator. */
export function createRandomSource(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Generates a class whose boats have a steady form with some luck, and a few DNFs and codes in each race. */
export function generateClass(options: GeneratorOptions): GeneratedClass {
  const {
    boatCount,
    raceCount,
    seed,
    divisionNames = [],
    firstSailNumber = 1900,
    firstStartAt = Date.UTC(2026, 4, 2, 10),
    ...classOptions
  } = options;
  const getRandom = createRandomSource(seed);
  const competitors = createRange(boatCount).map((number) => ({
    sailId: `${NATIONS[Math.floor(getRandom() * NATIONS.length)]} ${firstSailNumber + number * 13 + Math.floor(getRandom() * 13)}`,
    name: `${NAME_STARTS[(number + seed) % NAME_STARTS.length]} ${NAME_ENDS[(number + 3 * seed) % NAME_ENDS.length]}`,
    divisionName: divisionNames.at(number % (divisionNames.length + 1)),
  }));
  const forms = competitors.map(getRandom);

  const races = createRange(raceCount).map((number): RaceDescription => {
    const sailIds = competitors
      .map(({ sailId }, index) => ({ sailId, performance: forms[index] + 0.6 * getRandom() }))
      .sort((first, second) => first.performance - second.performance)
      .map(({ sailId }) => sailId);
    return {
      finishOrder: sailIds.filter(() => getRandom() > 0.02),
      adjustments: sailIds
        .filter(() => getRandom() < 0.025)
        .map((sailId) => ({ sailId, code: 'OCS', reason: 'Over the line at the start' })),
      startAt: firstStartAt + (number - 1) * HOUR_MS,
      durationSec: 2100 + Math.floor(getRandom() * 600),
    };
  });
  return { ...classOptions, competitors, races };
}
