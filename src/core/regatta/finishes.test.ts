import * as fc from 'fast-check';

import { insertMissedFinish, recordFinish } from './finishes';
import { moveFinish, removeFinish } from './finishOrder';
import { updateRace } from './races';
import { getRaceTimes } from './raceTimes';
import { buildRegatta, getCompetitorId } from '../../../dev/samples/buildRegatta';
import { buildClasses, createContext, getFinishOrder, getRaceRef } from '../../../dev/testing/coreSupport';

const RACE = getRaceRef();

function finishBoat(regatta, sailId, { now = 0 } = {}) {
  return recordFinish(regatta, RACE, { competitorId: getCompetitorId(sailId) }, createContext(now));
}

const getFinishId = (race, sailId) =>
  race.finishes.find(({ competitorId }) => competitorId === getCompetitorId(sailId))?.id;
const removeBoat = (regatta, sailId) =>
  updateRace(regatta, RACE, (race) => removeFinish(race, getFinishId(race, sailId)));
const buildRace = (race) => buildClasses({ competitors: [...'ABCD'], races: [race] });

describe('recording', () => {
  it('ignores a second finish of the same boat', () => {
    const regatta = buildRace({ finishOrder: ['A'], isOpen: true });

    expect(finishBoat(regatta, 'A')).toBe(regatta);
  });

  it('records no time with the timer off', () => {
    const regatta = buildRegatta({ timerEnabled: false, classes: [{ competitors: ['A'] }] });

    expect(getRaceTimes(finishBoat(regatta, 'A', { now: 5 }).races[0])).toEqual({
      startAt: null,
      firstFinishAt: null,
      durationSec: null,
    });
  });

  it('adds a finish to a closed race without a time, and leaves it closed', () => {
    const [race] = finishBoat(buildRace(['A']), 'B', { now: 5 }).races;

    expect([race.state, race.finishes[1].finishedAt]).toEqual(['finished', null]);
  });

  it('leaves no gap in the places after any sequence of swipes', () => {
    const swipes = fc.array(fc.record({ isLeft: fc.boolean(), sailId: fc.constantFrom(...'ABCD') }), {
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(swipes, (sequence) => {
        let regatta = buildRace([]);
        const expectedOrder = new Set();
        for (const { isLeft, sailId } of sequence) {
          regatta = isLeft ? finishBoat(regatta, sailId) : removeBoat(regatta, sailId);
          expectedOrder[isLeft ? 'add' : 'delete'](sailId);
        }

        expect(getFinishOrder(regatta)).toEqual([...expectedOrder].map((sailId, index) => `${index + 1} ${sailId}`));
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('removing', () => {
  it('keeps the start when the last finish is removed', () => {
    const [race] = removeBoat(buildRace({ finishOrder: ['A'], startAt: 1000 }), 'A').races;

    expect({ state: race.state, ...getRaceTimes(race) }).toEqual({
      state: 'notStarted',
      startAt: 1000,
      firstFinishAt: null,
      durationSec: null,
    });
  });

  it('takes the duration from the earliest remaining finish', () => {
    const [race] = removeBoat(buildRace({ finishOrder: [...'AB'], startAt: 0, durationSec: 60 }), 'A').races;

    expect(getRaceTimes(race).durationSec).toBe(73);
  });

  it('does not tie the rest of a dead heat with the boat ahead', () => {
    expect(getFinishOrder(removeBoat(buildRace({ finishOrder: ['A', [...'BCD']] }), 'B'))).toEqual([
      '1 A',
      '2 C',
      '2 D',
    ]);
  });
});

describe('correcting', () => {
  it('inserts a boat behind a dead heat instead of into it', () => {
    const regatta = buildRace({ finishOrder: [[...'AB'], 'C'] });

    const corrected = updateRace(regatta, RACE, (race) =>
      insertMissedFinish(race, getCompetitorId('D'), 1, createContext()),
    );

    expect(getFinishOrder(corrected)).toEqual(['1 A', '1 B', '3 D', '4 C']);
  });

  it.each([
    ['D', 1, ['1 A', '2 D', '3 B', '4 C']],
    ['A', 2, ['1 B', '2 C', '3 A', '4 D']],
  ])('moves %s to index %i', (sailId, index, expected) => {
    const corrected = updateRace(buildRace([...'ABCD']), RACE, (race) =>
      moveFinish(race, getFinishId(race, sailId), index),
    );

    expect(getFinishOrder(corrected)).toEqual(expected);
  });
});
