import { buildClasses, getScoresBySailId } from '../../../dev/testing/coreSupport';

function scoreOneRace(finishOrder, adjustments = [], classOptions = {}) {
  return getScoresBySailId(
    buildClasses({ competitors: [...'ABCD'], races: [{ finishOrder, adjustments }], ...classOptions }),
  );
}

it('scores a boat without a record as DNF', () => {
  expect(scoreOneRace([...'CAB'])).toEqual({ C: '1', A: '2', B: '3', D: '5DNF' });
});

it.each(['DNF', 'DNS', 'OCS', 'DSQ', 'RET', 'UFD', 'BFD', 'NSC', 'DNC'])(
  'moves later finishers up past a boat scored %s',
  (code) => {
    expect(scoreOneRace([...'ABCD'], [{ sailId: 'B', code }])).toEqual({ A: '1', B: `5${code}`, C: '2', D: '3' });
  },
);

it.each(['RDG', 'MAN', 'DPI'])('leaves the other boats unchanged for %s', (code) => {
  expect(scoreOneRace([...'ABCD'], [{ sailId: 'B', code, points: 0.5 }])).toEqual({
    A: '1',
    B: `0.5${code}`,
    C: '3',
    D: '4',
  });
});

it('counts the last adjustment of a competitor', () => {
  const adjustments = [
    { sailId: 'A', code: 'OCS' },
    { sailId: 'A', code: 'RDG', points: 2 },
  ];

  expect(scoreOneRace([...'ABCD'], adjustments)).toMatchObject({ A: '2RDG', B: '2' });
});

it('lets an unidentified finisher hold a place without being an entry', () => {
  expect(scoreOneRace(['A', '?', 'B'])).toEqual({ A: '1', B: '3', C: '5DNF', D: '5DNF' });
});

describe('dead heats', () => {
  it('shares the mean of the places', () => {
    expect(scoreOneRace(['A', ['B', 'C'], 'D'])).toEqual({ A: '1', B: '2.5', C: '2.5', D: '4' });
  });

  it('leaves a disqualified boat out of the shared places', () => {
    expect(scoreOneRace([['A', 'B', 'C'], 'D'], [{ sailId: 'A', code: 'DSQ' }])).toEqual({
      A: '5DSQ',
      B: '1.5',
      C: '1.5',
      D: '3',
    });
  });
});

describe('rule A5.3', () => {
  it('counts the boats that came for DNF and all entries for DNC', () => {
    const scores = scoreOneRace([...'AB'], [{ sailId: 'D', code: 'DNC' }], { nonFinisherPointsRule: 'startingArea' });

    expect(scores).toMatchObject({ C: '4DNF', D: '5DNC' });
  });
});

describe('percentage penalties', () => {
  it('adds 20% of the DNF score by default', () => {
    expect(scoreOneRace([...'ABCD'], [{ sailId: 'A', code: 'SCP' }])).toMatchObject({ A: '2SCP', B: '2' });
  });

  it('rounds 0.05 up before multiplying by the count', () => {
    expect(scoreOneRace([...'ABCD'], [{ sailId: 'A', code: 'ZFP', penaltyPercent: 5, penaltyCount: 3 }]).A).toBe(
      '1.9ZFP',
    );
  });

  it('caps the score at DNF', () => {
    expect(scoreOneRace([...'ABCD'], [{ sailId: 'D', code: 'SCP', penaltyPercent: 50 }]).D).toBe('5SCP');
  });

  it('applies an SCP and a ZFP together', () => {
    expect(
      scoreOneRace(
        [...'ABCD'],
        [
          { sailId: 'A', code: 'ZFP' },
          { sailId: 'A', code: 'SCP' },
        ],
      ).A,
    ).toBe('3ZFP+SCP');
  });

  it('adds to the place that she moved up to', () => {
    expect(
      scoreOneRace(
        [...'ABCD'],
        [
          { sailId: 'A', code: 'DSQ' },
          { sailId: 'B', code: 'SCP' },
        ],
      ).B,
    ).toBe('2SCP');
  });

  it('never improves a place that unidentified boats pushed beyond the DNF score', () => {
    expect(scoreOneRace([...'??ABCD'], [{ sailId: 'D', code: 'SCP' }]).D).toBe('6SCP');
  });
});
