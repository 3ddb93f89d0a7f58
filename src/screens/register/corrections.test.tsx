import { screen } from '@testing-library/react-native';

import {
  fillFields,
  longPressControl,
  openEventTab,
  pressControls,
  readFinishedList,
  readSeriesTable,
  swipeRows,
} from '../../../dev/testing/appDriver';

describe.each([
  ['an open race', true],
  ['a closed race', false],
])('in %s', (_, isOpen) => {
  beforeEach(async () => {
    const race = { finishOrder: [...'ABC'], isOpen, startAt: new Date(2026, 4, 2, 13).getTime(), durationSec: 1800 };
    await openEventTab('Register', { competitors: [...'ABCD'], maxRaces: 1, races: [race] });
  });

  it('inserts a missed boat in four taps', async () => {
    await pressControls('Race options', 'Insert a missed boat', 'D, Helm D', 'Take 2nd from B');

    expect(await readFinishedList()).toEqual(['1st A', '2nd D', '3rd B', '4th C']);
  });

  it('moves a finisher', async () => {
    await pressControls(/^3rd, C/, 'Move to another place', 'Take 1st from A');

    expect(await readFinishedList()).toEqual(['1st C', '2nd A', '3rd B']);
  });

  it('marks a dead heat', async () => {
    await pressControls(/^3rd, C/, 'Dead heat with B', 'Results');

    expect(readSeriesTable().slice(1, 3)).toEqual(['2 B 2.5 2.5 2.5', '2 C 2.5 2.5 2.5']);
  });

  it('clears a dead heat', async () => {
    await pressControls(/^3rd, C/, 'Dead heat with B', /^2nd, C/, 'Clear the dead heat with B');

    expect(await readFinishedList()).toEqual(['1st A', '2nd B', '3rd C']);
  });

  it('corrects the start time', async () => {
    await pressControls('Race options', 'Correct the start time');
    await fillFields({ 'Start time': '1305' });
    await pressControls('Save', 'Results', 'Race: Series', 'Race 1');

    expect(screen.getByLabelText('Duration: 25:00')).toBeOnTheScreen();
  });
});

describe('an unidentified boat', () => {
  beforeEach(async () => {
    await openEventTab('Register', { competitors: [...'AB'] }, { name: 'Optimist', competitors: [...'XY'] });
    await pressControls('Not on the list');
    await swipeRows('left', 'A');
  });

  it('is assigned to a competitor when Close race asks about her', async () => {
    await pressControls('Close race', 'Identify', 'Assign to a competitor', 'B, Helm B');

    expect(await readFinishedList()).toEqual(['1st B', '2nd A']);
  });

  it('is assigned to a competitor of another class', async () => {
    await pressControls(/Unidentified$/, 'Assign to a competitor', 'Y, Helm Y', 'Switch to Optimist');

    expect(await readFinishedList()).toEqual(['1st Y']);
  });

  it('is entered as a new competitor', async () => {
    await pressControls(/Unidentified$/, 'Enter as a new competitor');
    await fillFields({ 'Sail ID': '99', Name: 'Petrel' });
    await pressControls('Save');

    expect(await readFinishedList()).toEqual(['1st 99', '2nd A']);
  });

  it('is removed', async () => {
    await pressControls(/Unidentified$/, 'Remove her place');

    expect(await readFinishedList()).toEqual(['1st A']);
  });
});

describe('codes at the line', () => {
  beforeEach(async () => {
    await openEventTab('Register', { competitors: [...'AB'] });
    await longPressControl('A, Helm A');
  });

  it.each(['OCS', 'UFD', 'BFD', 'DNS', 'DNC', 'RET', 'NSC'])(
    'scores %s for a boat that then crosses the line',
    async (code) => {
      await pressControls(code);
      await swipeRows('left', 'A', 'B');
      await pressControls('Results');

      expect(readSeriesTable()).toEqual(['1 B 1 1 1', `2 A 3 ${code} 3 3`]);
    },
  );

  it('gives her the place back when the code is cleared', async () => {
    await pressControls('OCS');
    await swipeRows('left', 'A', 'B');

    await pressControls(/^1st, A/, 'Clear OCS', 'Results');

    expect(readSeriesTable()).toEqual(['1 A 1 1 1', '2 B 2 2 2']);
  });
});

describe('Undo', () => {
  beforeEach(async () => {
    await openEventTab('Register', { competitors: [...'ABC'] });
    await swipeRows('left', 'A', 'B');
  });

  it('names what it undid', async () => {
    await pressControls('Undo');

    expect(screen.getByText('Undone: 2nd place for B')).toBeOnTheScreen();
  });

  it('goes back through several actions, into the previous race', async () => {
    await swipeRows('right', 'A');
    await pressControls('Close race', 'Close race 1', 'Go to race 2', 'Start');

    await pressControls('Undo', 'Undo', 'Undo');

    expect(await readFinishedList()).toEqual(['1st A', '2nd B']);
  });
});
