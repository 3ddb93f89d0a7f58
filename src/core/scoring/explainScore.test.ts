import { explainScore } from './explainScore';
import { scoreClass } from '../../../dev/testing/coreSupport';

function explainBoatC(finishOrder, adjustments = [], classOptions = {}) {
  const standings = scoreClass({ competitors: [...'ABCD'], races: [{ finishOrder, adjustments }], ...classOptions });
  const { entry, raceScores } = standings.rows.find((row) => row.entry.sailId === 'C');
  return explainScore(standings, 0, entry, raceScores[0]);
}

it('has nothing to say about a plain place', () => {
  expect(explainBoatC([...'ABCD'], [{ sailId: 'D', code: 'DSQ' }])).toBeNull();
});

it('names each boat that she moved up past', () => {
  expect(
    explainBoatC(
      [...'ABC'],
      [
        { sailId: 'A', code: 'DSQ' },
        { sailId: 'B', code: 'OCS' },
      ],
    ),
  ).toBe('Finished 3rd; moved up to 1st because A was disqualified and B was scored OCS');
});

it('names the places shared in a dead heat', () => {
  expect(explainBoatC(['A', ['B', 'C']])).toBe('Finished 2nd; a dead heat with B, so places 2 and 3 are shared');
});

it('counts the starting area under rule A5.3', () => {
  expect(explainBoatC(['A'], [{ sailId: 'D', code: 'DNC' }], { nonFinisherPointsRule: 'startingArea' })).toBe(
    'DNF: 3 boats in the starting area + 1; no finish is recorded',
  );
});

it.each([
  [{ code: 'DNC' }, 'DNC: 4 entries + 1; she crossed the line 3rd'],
  [{ code: 'DSQ', nonExcludable: true }, 'DNE: 4 entries + 1; she crossed the line 3rd; it cannot be discarded'],
  [{ code: 'DPI', points: 4.5 }, 'DPI: 4.5 points, as entered'],
  [{ code: 'SCP' }, 'Finished 3rd; SCP 20% of the DNF score adds 1'],
  [{ code: 'ZFP', penaltyCount: 3 }, 'Finished 3rd; ZFP 3 × 20% of the DNF score adds 3, limited to the DNF score'],
  [
    { code: 'RDG', redressMethod: 'allRaces' },
    'RDG: there is no race to average yet, so she has the DNF score for now',
  ],
])('explains the adjustment %j', (adjustment, expected) => {
  expect(explainBoatC([...'ABCD'], [{ sailId: 'C', ...adjustment }])).toBe(expected);
});
