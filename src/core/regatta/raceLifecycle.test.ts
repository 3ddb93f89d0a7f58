import { addLineCode, getCodeLabels } from './adjustments';
import { beginCountdown } from './countdown';
import {
  closeRace,
  findReinstatableAttempt,
  recallStart,
  reinstateRace,
  resailRace,
  setStartTime,
} from './raceLifecycle';
import { getDefaultRace, getFinishingRace, getHighestUsedRaceNumber, getRace, updateRace } from './races';
import { getCompetitorId } from '../../../dev/samples/buildRegatta';
import { buildClasses, createContext, getRaceRef, getScoresBySailId } from '../../../dev/testing/coreSupport';

const RACE = getRaceRef();
const START_CODES = Object.entries({ A: 'OCS', B: 'UFD', C: 'BFD', D: 'ZFP' }).map(([sailId, code]) => ({
  sailId,
  code,
}));

const buildRaces = (...races) => buildClasses({ competitors: [...'ABCD'], races });
const listCodes = (race) => [...getCodeLabels(race).values()].sort();

it('keeps only BFD and ZFP after a general recall', () => {
  const [race] = buildRaces({ finishOrder: [], startAt: 1, adjustments: START_CODES }).races;

  expect(listCodes(recallStart(race, 2))).toEqual(['BFD', 'ZFP']);
});

it('does not revive a BFD that was corrected to UFD before a general recall', () => {
  const [race] = buildRaces({ finishOrder: [], startAt: 1, adjustments: [{ sailId: 'A', code: 'BFD' }] }).races;

  expect(listCodes(recallStart(addLineCode(race, getCompetitorId('A'), 'UFD', createContext()), 2))).toEqual([]);
});

it('counts a recalled race as used while it has the history of a code', () => {
  const regatta = updateRace(buildRaces({ finishOrder: [], startAt: 1, adjustments: [START_CODES[0]] }), RACE, (race) =>
    recallStart(race, 2),
  );

  expect(getHighestUsedRaceNumber(regatta.races, RACE.classId)).toBe(1);
});

it('keeps finishing a race while the next one counts down', () => {
  const regatta = updateRace(buildRaces({ finishOrder: ['A'], isOpen: true }), getRaceRef(2), (race) =>
    beginCountdown(race, 'fiveMinute', 0),
  );

  expect(getFinishingRace(regatta.races, regatta.event.classes[0]).number).toBe(1);
});

it('marks only boats without a record as DNC on closing', () => {
  const regatta = buildRaces({ finishOrder: ['A'], isOpen: true, adjustments: [{ sailId: 'B', code: 'RET' }] });

  const closed = closeRace(
    regatta,
    RACE,
    [...'ABC'].map((sailId) => getCompetitorId(sailId)),
    createContext(),
  );

  expect(getScoresBySailId(closed)).toEqual({ A: '1', B: '5RET', C: '5DNC', D: '5DNF' });
});

describe('an abandoned race', () => {
  const resailWith = (adjustments) =>
    resailRace(buildRaces({ finishOrder: [...'AB'], adjustments, abandoned: true }), RACE, createContext());

  it('carries only BFD and ZFP into its resail', () => {
    expect(listCodes(getRace(resailWith(START_CODES).races, RACE))).toEqual(['BFD', 'ZFP']);
  });

  it.each(['BFD', 'ZFP'])('carries %s for a boat that then retired', (code) => {
    const regatta = resailWith([
      { sailId: 'D', code },
      { sailId: 'D', code: 'RET' },
    ]);

    expect(listCodes(getRace(regatta.races, RACE))).toEqual([code]);
  });

  it('is scored again when it is reinstated before its resail begins', () => {
    expect(getScoresBySailId(reinstateRace(resailWith([]), RACE))).toMatchObject({ A: '1', B: '2' });
  });

  it('cannot be reinstated once its resail has started', () => {
    const regatta = updateRace(resailWith([]), RACE, (race) => setStartTime(race, 1));

    expect(findReinstatableAttempt(regatta.races, RACE)).toBeUndefined();
  });
});

it.each([
  ['the lowest unused number', [['A'], [], ['A']], 2],
  ['a race with only a start', [[], { finishOrder: [], startAt: 1 }], 2],
  ['a race with only a code', [[], { finishOrder: [], adjustments: [{ sailId: 'A', code: 'OCS' }] }], 2],
  [
    'the later of two running races',
    [
      { finishOrder: ['A'], isOpen: true },
      { finishOrder: ['A'], isOpen: true },
    ],
    2,
  ],
  ['the race after an abandoned one', [{ finishOrder: ['A'], abandoned: true }], 2],
])('defaults to %s', (_, races, expectedNumber) => {
  const regatta = buildRaces(...races);

  expect(getDefaultRace(regatta.races, regatta.event.classes[0]).number).toBe(expectedNumber);
});
