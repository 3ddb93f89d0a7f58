import * as fc from 'fast-check';

import { getRankHistory } from './competitorResults';
import { filterRaceTable, getRaceTable } from './raceTable';
import { rankDivision } from './rankSeries';
import { scoreClosedRaces } from './scoreSeries';
import { getClassId } from '../../../dev/samples/buildRegatta';
import { buildClasses, getScoresBySailId, scoreClass } from '../../../dev/testing/coreSupport';

/** Describes a class in which each boat has exactly the given points. */
function describePoints(pointsBySailId, classOptions = {}) {
  const sailIds = Object.keys(pointsBySailId);
  const races = pointsBySailId[sailIds[0]].map((_, index) => ({
    finishOrder: sailIds,
    adjustments: sailIds.map((sailId) => ({ sailId, code: 'MAN', points: pointsBySailId[sailId][index] })),
  }));
  return { competitors: sailIds, races, ...classOptions };
}

const getRanks = (rows) => rows.map(({ rank, entry }) => `${rank} ${entry.sailId}`);

describe('discards', () => {
  it('keeps at least one score', () => {
    expect(scoreClass(describePoints({ A: [1, 2] }, { deductions: 5 })).rows[0].discarded).toEqual([false, true]);
  });

  it('discards the earliest of equal worst scores', () => {
    expect(scoreClass(describePoints({ A: [1, 4, 4] }, { deductions: 1 })).rows[0].discarded).toEqual([
      false,
      true,
      false,
    ]);
  });

  it.each([
    [3, 0],
    [4, 1],
    [7, 1],
    [8, 2],
  ])('allows, with thresholds 4 and 8, after %i races %i discards', (raceCount, expected) => {
    const points = { A: Array(raceCount).fill(1) };

    expect(scoreClass(describePoints(points, { deductions: 2, discardThresholds: [4, 8] })).discardCount).toBe(
      expected,
    );
  });

  it('passes over a non-excludable disqualification', () => {
    const firstRace = { finishOrder: [...'AB'], adjustments: [{ sailId: 'A', code: 'DSQ', nonExcludable: true }] };
    const regatta = buildClasses({ competitors: [...'AB'], deductions: 1, races: [firstRace, [...'BA'], [...'AB']] });

    expect(getScoresBySailId(regatta).A).toBe('3DNE (2) 1');
  });
});

describe('scored races', () => {
  it('leaves out an abandoned race', () => {
    expect(scoreClass({ competitors: ['A'], races: [{ finishOrder: ['A'], abandoned: true }] }).raceResults).toEqual(
      [],
    );
  });

  it('scores a race whose only finisher is disqualified', () => {
    const races = [{ finishOrder: ['A'], adjustments: [{ sailId: 'A', code: 'DSQ' }] }];

    expect(getScoresBySailId(buildClasses({ competitors: [...'AB'], races }))).toEqual({ A: '3DSQ', B: '3DNF' });
  });

  it('leaves a running race out of shared results', () => {
    const regatta = buildClasses({ competitors: [...'AB'], races: [[...'AB'], { finishOrder: ['B'], isOpen: true }] });

    expect(scoreClosedRaces(regatta, getClassId()).rows.map((row) => row.netTenths)).toEqual([10, 20]);
  });
});

describe('average redress', () => {
  const createRedressRace = (redressMethod) => ({
    finishOrder: ['B'],
    adjustments: [{ sailId: 'A', code: 'RDG', redressMethod }],
  });
  const getScores = (races) => getScoresBySailId(buildClasses({ competitors: [...'AB'], races })).A;

  it('rounds the mean of all other races to a tenth, 0.05 up', () => {
    expect(getScores([createRedressRace('allRaces'), ['A'], ['A'], ['A'], [...'BA']])).toBe('1.3RDG 1 1 1 2');
  });

  it('averages only earlier races when asked', () => {
    expect(getScores([['A'], createRedressRace('earlierRaces'), [...'BA']])).toBe('1 1RDG 2');
  });

  it('leaves other averaged races out', () => {
    expect(getScores([createRedressRace('earlierRaces'), ['A'], createRedressRace('allRaces')])).toBe('3RDG 1 1RDG');
  });
});

describe('ties', () => {
  it('treats 1.1 + 2.2 and 1.3 + 2 as equal', () => {
    expect(scoreClass(describePoints({ A: [1.3, 2], B: [1.1, 2.2] })).rows[0].tieNote).toEqual({
      summary: 'Tie on 3.3 points, broken by rule A8.1',
      detail: "B's best score is 1.1; A's is 1.3.",
    });
  });

  it('counts a discarded last race under A8.2', () => {
    const { rows } = scoreClass(describePoints({ A: [1, 2, 9], B: [2, 1, 5] }, { deductions: 1 }));

    expect(rows[0].tieNote.detail).toBe("B's race 3 score is 5; A's is 9.");
  });

  it('compares discarded scores first under Appendix B', () => {
    const { rows } = scoreClass(
      describePoints({ A: [1, 3, 9], B: [2, 2, 5] }, { deductions: 1, tieBreakRule: 'appendixB' }),
    );

    expect(getRanks(rows)).toEqual(['1 B', '2 A']);
  });

  it('shares a rank that no rule breaks', () => {
    expect(getRanks(scoreClass(describePoints({ A: [1], B: [1], C: [3] })).rows)).toEqual(['1 A', '1 B', '3 C']);
  });
});

describe('divisions', () => {
  const standings = scoreClass({
    competitors: ['A', { sailId: 'B', divisionName: 'Youth' }, { sailId: 'C', divisionName: 'Youth' }],
    races: [[...'CAB']],
  });
  const { divisionId } = standings.entries[1];

  it('ranks again and keeps the class scores', () => {
    expect(rankDivision(standings, divisionId).map((row) => [row.rank, row.netTenths])).toEqual([
      [1, 10],
      [2, 30],
    ]);
  });

  it('counts places within the division in a single race', () => {
    expect(filterRaceTable(getRaceTable(standings.rows, 0), divisionId).map((row) => row.place)).toEqual([1, 2]);
  });
});

it('gives the rank after each race with the discards of that time', () => {
  const standings = scoreClass(describePoints({ A: [9, 1, 5], B: [2, 2, 2] }, { deductions: 1 }));

  expect(getRankHistory(standings, standings.entries[0].competitorId)).toEqual([2, 1, 2]);
});

it('ranks the same for any order of entry', () => {
  const sailIds = [...'ABCDEF'];
  const adjustment = fc.record({
    sailId: fc.constantFrom(...sailIds),
    code: fc.constantFrom('DSQ', 'DNC', 'SCP'),
    nonExcludable: fc.boolean(),
  });
  const options = fc.record({
    deductions: fc.nat(3),
    tieBreakRule: fc.constantFrom('appendixA', 'appendixB'),
    races: fc.array(
      fc.record({ finishOrder: fc.shuffledSubarray(sailIds), adjustments: fc.array(adjustment, { maxLength: 2 }) }),
      { maxLength: 5 },
    ),
  });

  fc.assert(
    fc.property(options, fc.shuffledSubarray(sailIds, { minLength: 6 }), (classOptions, entryOrder) => {
      const expected = getRanks(scoreClass({ ...classOptions, competitors: sailIds }).rows);

      expect(getRanks(scoreClass({ ...classOptions, competitors: entryOrder }).rows)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
