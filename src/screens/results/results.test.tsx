import { screen } from '@testing-library/react-native';

import { fillFields, openEventTab, pressControls, readSeriesTable } from '../../../dev/testing/appDriver';

const openResults = (adjustments = [], ...laterRaces) =>
  openEventTab('Results', {
    competitors: [...'ABCDE'],
    races: [{ finishOrder: [...'ABCDE'], adjustments }, ...laterRaces],
  });

async function adjustScore(sailId, controlNames, textsByLabel = {}) {
  await pressControls(new RegExp(`^${sailId}, race 1:`), ...controlNames);
  await fillFields({ ...textsByLabel, Reason: 'Protest 2' });
  await pressControls('Save');
}

const readFirstRace = () =>
  [...'ABCDE'].map(
    (sailId) => screen.getByLabelText(new RegExp(`^${sailId}, race 1:`)).props.accessibilityLabel.split(': ')[1],
  );

describe('Adjust', () => {
  it.each([
    ...['DNF', 'DNS', 'OCS', 'DSQ', 'RET'].map((code) => [[code], {}, [`6 ${code}`, '1']]),
    ...['DNC', 'UFD', 'BFD', 'NSC', 'DNE'].map((code) => [['More…', code], {}, [`6 ${code}`, '1']]),
    [['DSQ', 'Non-excludable'], {}, ['6 DNE', '1']],
    [['RDG'], { Points: '2,5' }, ['2.5 RDG', '2']],
    [['RDG', 'Average of all races'], {}, ['3 RDG', '2']],
    [['RDG', 'Average of earlier races'], {}, ['6 RDG', '2']],
    [['Points'], { Points: '0' }, ['0 MAN', '2']],
    [['More…', 'DPI'], { Points: '4' }, ['4 DPI', '2']],
    [['More…', 'ZFP'], { Percentage: '10', Penalties: '3' }, ['2.8 ZFP', '2']],
  ])('scores the first two boats after %j with %j as %j', async (controlNames, textsByLabel, expected) => {
    await openResults([], [...'BCADE']);

    await adjustScore('A', controlNames, textsByLabel);

    expect(readFirstRace().slice(0, 2)).toEqual(expected);
  });

  it('scores SCP for the first and the fifth of five', async () => {
    await openResults();

    await adjustScore('A', ['More…', 'SCP']);
    await adjustScore('E', ['More…', 'SCP']);

    expect(readFirstRace()).toEqual(['2.2 SCP', '2', '3', '4', '6 SCP']);
  });

  it('requires a reason', async () => {
    await openResults();

    await pressControls('A, race 1: 1', 'DSQ', 'Save');

    expect(screen.getByText('Give a reason for the adjustment.')).toBeOnTheScreen();
  });

  it('rejects points with two decimals', async () => {
    await openResults();

    await adjustScore('A', ['RDG'], { Points: '2.55' });

    expect(screen.getByText('Enter points from 0 to 9999.9, with at most one decimal.')).toBeOnTheScreen();
  });

  it('shows the effect before saving', async () => {
    await openResults([], [...'ABCDE']);

    await pressControls('C, race 1: 3', 'DSQ');

    expect(screen.getAllByLabelText(/ becomes /).map((value) => value.props['aria-label'])).toEqual([
      'Race 1: 3 becomes 6',
      'Net: 6 becomes 9',
      'Rank: 3rd becomes 4th',
    ]);
    expect(screen.getByText('2 other boats change')).toBeOnTheScreen();
  });

  it('restores the earlier scores when an adjustment is removed', async () => {
    await openResults([{ sailId: 'A', code: 'DSQ' }]);

    await pressControls('A, race 1: 6 DSQ', 'Remove');

    expect(readFirstRace()).toEqual(['1', '2', '3', '4', '5']);
  });

  it('opens from the single-race table', async () => {
    await openResults();
    await pressControls('Race: Series', 'Race 1');

    await adjustScore('B', ['RET']);

    expect(readFirstRace()).toEqual(['1', '6 RET', '2', '3', '4']);
  });
});

describe('the adjustment history', () => {
  it('keeps a removed adjustment with its reason', async () => {
    await openResults([{ sailId: 'A', code: 'DSQ', reason: 'Protest 2' }]);

    await pressControls('A, race 1: 6 DSQ', 'Remove', 'Adjustment history');

    expect(screen.getByRole('button', { name: /Protest 2/ })).toHaveTextContent(
      /A · Helm AILCA 6 · Race 1 · .*DSQRemoved today, 14:00/,
    );
  });

  it('opens Adjust from an entry', async () => {
    await openResults([{ sailId: 'A', code: 'DSQ', reason: 'Protest 2' }]);

    await pressControls('Adjustment history', 'Protest 2', 'Remove', 'Back');

    expect(readSeriesTable()[0]).toBe('1 A 1 1 1');
  });
});

describe('the competitor page', () => {
  beforeEach(async () => {
    await openResults([{ sailId: 'A', code: 'DSQ' }], [...'DACBE']);
    await pressControls(/, D, Helm D$/);
  });

  it('explains a score that is not her recorded place', () => {
    expect(screen.getByText('Finished 4th; moved up to 3rd because A was disqualified')).toBeOnTheScreen();
  });

  it('charts her rank after each race', () => {
    expect(screen.getByLabelText('Rank after each race: 3rd, 1st')).toBeOnTheScreen();
  });
});

it('says that a race is still running', async () => {
  await openResults([], { finishOrder: ['A'], isOpen: true });

  expect(screen.getByText('Race 2 still running: unfinished boats count as DNF')).toBeOnTheScreen();
});

it('allows landscape only while Results is shown', async () => {
  const { device } = await openResults();
  const isAllowedInResults = device.isRotationAllowed;

  await pressControls('Register');

  expect([isAllowedInResults, device.isRotationAllowed]).toEqual([true, false]);
});
