import type { Regatta } from '@/types';

import { buildRegatta } from './buildRegatta';
import { generateClass } from './generateClass';

const EXTREME_EVENT_NAME = 'International Open Championship for Single-Handed Dinghies and Foiling Boards';

/** 200 boats and 40 races, with names near the length limit. */
export function createExtremeEvent(): Regatta {
  const boatClass = generateClass({
    name: 'Single-Handed Dinghies with the Standard Rig, Open to All Ages and Nationalities',
    boatCount: 200,
    raceCount: 40,
    deductions: 6,
    seed: 77,
    firstSailNumber: 210_000,
    divisionNames: ['Great Grand Masters and Legends over Sixty-Five', 'Youth'],
  });
  const competitors = boatClass.competitors.map((competitor, index) =>
    index % 3 === 0
      ? { ...competitor, name: `${competitor.name} of the Outer Estuary and Northern Approaches Sailing Club` }
      : competitor,
  );
  return buildRegatta({ name: EXTREME_EVENT_NAME, classes: [{ ...boatClass, competitors }] });
}
