import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as appText from '@/components/AppText';
import * as raceScoring from '@/core/scoring/scoreRace';

import { generateClass } from '../../../dev/samples/generateClass';
import {
  advanceTime,
  dragRow,
  openEventTab,
  pressControls,
  readFinishedList,
  restartApp,
  swipeRows,
} from '../../../dev/testing/appDriver';

const THREE_BOATS = { competitors: [...'ABC'] };

describe('the swipe list', () => {
  it('ignores a short drag', async () => {
    await openEventTab('Register', THREE_BOATS);

    await dragRow('left', 'A', 30);

    expect(screen.getByText('Entered · 3')).toBeOnTheScreen();
  });

  it('vibrates for each finish', async () => {
    const { device } = await openEventTab('Register', THREE_BOATS);

    await swipeRows('left', 'A', 'B');

    expect(device.vibrations).toEqual(['finish', 'finish']);
  });

  it('offers the swipe as a screen-reader action', async () => {
    await openEventTab('Register', THREE_BOATS);

    await act(async () =>
      fireEvent(screen.getByLabelText('B, Helm B'), 'accessibilityAction', { nativeEvent: { actionName: 'swipe' } }),
    );

    expect(await readFinishedList()).toEqual(['1st B']);
  });

  it('keeps the places of two classes apart', async () => {
    await openEventTab('Register', THREE_BOATS, { name: 'Optimist', competitors: [...'XY'] });
    await swipeRows('left', 'B');
    await pressControls('Class: ILCA 6', 'Optimist');
    await swipeRows('left', 'Y');

    await pressControls('Switch to ILCA 6');
    await swipeRows('left', 'A');

    expect(await readFinishedList()).toEqual(['1st B', '2nd A']);
  });
});

describe('the grid', () => {
  async function openGrid(...competitors) {
    const services = await openEventTab('Register', { competitors });
    await pressControls('Switch to grid view');
    return services;
  }

  it('records eight taps in order, with no render between them', async () => {
    await openGrid(...'123456789');
    const taps = [...'83517264'].map((sailId) => getByGestureTestId(`tap ${sailId}, Helm ${sailId}`));

    await act(async () => taps.forEach((tap) => fireGestureHandler(tap)));

    expect(await readFinishedList()).toEqual(['1st 8', '2nd 3', '3rd 5', '4th 1', '5th 7', '6th 2', '7th 6', '8th 4']);
  });

  it('keeps a place on a second tap', async () => {
    await openGrid('11', '12');

    await pressControls(/^12,/, /^12,/);

    expect(screen.getByLabelText('12, Helm 12, 1st')).toBeOnTheScreen();
  });

  it('shows letters only on equal numbers', async () => {
    await openGrid('GBR 17', 'IRL 17', 'NED 18');

    expect(screen.getAllByText(/^(GBR|IRL|NED)$/).map((text) => text.props.children)).toEqual(['GBR', 'IRL']);
  });

  it('is remembered', async () => {
    await restartApp(await openGrid('11'));

    await pressControls('Spring Cup', 'Register');

    expect(screen.getByLabelText('Switch to list view')).toBeOnTheScreen();
  });
});

describe('the keypad', () => {
  const readMatches = () =>
    screen
      .getAllByLabelText(/, (record|finished) /)
      .map((row) => row.props.accessibilityLabel.replace(/, Helm [^,]+/, ''));

  async function typeSeventeen() {
    await openEventTab(
      'Register',
      { competitors: ['GER 2172', 'FRA 2217', 'NED 2300'], races: [{ finishOrder: ['NED 2300'], isOpen: true }] },
      { name: 'Optimist', competitors: ['GBR 6417'], races: [{ finishOrder: [], startAt: Date.now() }] },
      { name: 'DF65', competitors: ['17'] },
    );
    await pressControls('Keypad', '1', '7');
  }

  it('lists trailing matches first, from every class with an open race', async () => {
    await typeSeventeen();

    expect(readMatches()).toEqual([
      'FRA 2217, ILCA 6, record 2nd',
      'GBR 6417, Optimist, record 1st',
      'GER 2172, ILCA 6, record 2nd',
    ]);
  });

  it('searches the classes that are switched on', async () => {
    await typeSeventeen();

    await pressControls('DF65 · R1', 'ILCA 6 · R1', 'Optimist · R1');

    expect(readMatches()).toEqual(['17, DF65, record 1st']);
  });

  it('records the tapped match in her own class, and then shows her place', async () => {
    await typeSeventeen();

    await pressControls(/^GBR 6417/, '6', '4');

    expect(readMatches()).toEqual(['GBR 6417, Optimist, finished 1st']);
  });

  it('holds the place in the open race when the selected race is closed', async () => {
    await typeSeventeen();
    await pressControls('Close the keypad', 'Close race', 'Close race 1');

    await pressControls('Keypad', 'Not on the list', 'Close the keypad', 'Switch to Optimist');

    expect(await readFinishedList()).toEqual(['1st ?']);
  });

  it('keeps the last finish when a double tap on its close key lands on Undo', async () => {
    await typeSeventeen();

    await pressControls(/^FRA 2217/, 'Close the keypad', 'Undo');

    expect(await readFinishedList()).toEqual(['1st NED 2300', '2nd FRA 2217']);
  });

  it('names the finish that it undid', async () => {
    await typeSeventeen();

    await pressControls(/^GBR 6417/, 'Undo');

    expect(screen.getByText('Undone: 1st place for GBR 6417')).toBeOnTheScreen();
  });

  it('undoes the finish that it shows', async () => {
    await typeSeventeen();

    await pressControls(/^GBR 6417/, 'Undo');

    expect(screen.getByText('1st · NED 2300 · ILCA 6')).toBeOnTheScreen();
  });

  it('holds a place with the typed digits for a boat that is not on the list', async () => {
    await typeSeventeen();

    await pressControls('Not on the list', 'Close the keypad');

    expect(await readFinishedList()).toEqual(['1st NED 2300', '2nd ? 17']);
  });
});

describe('in race 40 of a class of 200 boats', () => {
  async function startLastRace() {
    const boatClass = generateClass({ boatCount: 200, raceCount: 39, maxRaces: 40, seed: 9 });
    const services = await openEventTab('Register', boatClass);
    await pressControls('Start');
    return { ...services, sailId: boatClass.competitors[0].sailId };
  }

  it('a finish writes one race', async () => {
    const { storage, sailId } = await startLastRace();
    storage.onWrite = jest.fn();

    await swipeRows('left', sailId);

    expect(storage.onWrite.mock.calls).toEqual([[[expect.stringMatching(/^race\/.*-40-1$/)]]]);
  });

  it('a finish scores nothing until Results is opened', async () => {
    const { sailId } = await startLastRace();
    const scoreRace = jest.spyOn(raceScoring, 'scoreRace');

    await swipeRows('left', sailId);
    expect(scoreRace).toHaveBeenCalledTimes(0);

    await pressControls('Results');
    expect(scoreRace).toHaveBeenCalledTimes(40);
  });

  it('a tick of the clock renders only the clock', async () => {
    const renderText = jest.spyOn(appText, 'AppText');
    await startLastRace();
    await advanceTime(2_000);
    renderText.mockClear();

    await advanceTime(1_000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['0:03']);
  });
});
