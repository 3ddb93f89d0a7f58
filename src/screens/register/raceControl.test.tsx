import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  openEventTab,
  pressControls,
  readFinishedList,
  readSeriesTable,
  swipeRows,
} from '../../../dev/testing/appDriver';

const ONE_FINISHER = { finishOrder: ['A'], isOpen: true };
const openRaces = (...races) => openEventTab('Register', { competitors: [...'ABC'], races });

describe('the countdown', () => {
  async function beginCountdown() {
    const services = await openRaces();
    await pressControls('Countdown', '3-2-1-0');
    return services;
  }

  it('shows the flag and the next signal', async () => {
    await beginCountdown();

    await advanceTime(78_000);

    expect(screen.getByText('Preparatory flag up')).toBeOnTheScreen();
    expect(screen.getByText('Take it down at 1:00, in 0:42')).toBeOnTheScreen();
  });

  it('syncs to the nearest signal', async () => {
    await beginCountdown();
    await advanceTime(55_000);

    await pressControls('Sync to 2:00');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('starts the race at zero', async () => {
    await beginCountdown();

    await advanceTime(180_000);

    expect(screen.getByLabelText('Start: 14:03:00')).toBeOnTheScreen();
  });

  it('sounds on another screen', async () => {
    const { device } = await beginCountdown();
    await pressControls('Back');

    await advanceTime(60_000);

    expect(device.sounds).toEqual(['long', 'long']);
  });

  it.each([
    ['Postpone', 10_000],
    ['General recall', 185_000],
  ])('offers a new start after %s', async (controlName, elapsed) => {
    await beginCountdown();
    await advanceTime(elapsed);

    await pressControls(controlName);

    expect(screen.getByLabelText('Countdown')).toBeOnTheScreen();
  });
});

it('stays in a running race when the system sends Back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openRaces(ONE_FINISHER);
  const [, handleBack] = addListener.mock.calls.at(-1);

  await act(async () => handleBack());

  expect(screen.getByText('A race is on. To leave, use the arrow at the top.')).toBeOnTheScreen();
});

describe('Close race', () => {
  it('says who will score DNF', async () => {
    await openRaces({ ...ONE_FINISHER, adjustments: [{ sailId: 'B', code: 'RET' }] });

    await pressControls('Close race');

    expect(screen.getByLabelText(/: DNF$/)).toHaveAccessibleName('C: DNF');
  });

  it.each([
    ['B: DNF', ['2 B 4 DNC 4 4', '2 C 4 DNF 4 4']],
    ['All DNC', ['2 B 4 DNC 4 4', '2 C 4 DNC 4 4']],
  ])('marks boats DNC through %j', async (controlName, expected) => {
    await openRaces(ONE_FINISHER);

    await pressControls('Close race', controlName, 'Close race 1', 'Results');

    expect(readSeriesTable().slice(1)).toEqual(expected);
  });

  it('can also close an earlier race, and then offers the next', async () => {
    await openRaces(ONE_FINISHER, ONE_FINISHER);

    await pressControls('Close race', 'Also close race 1', 'Close race 2');

    expect(screen.getByText('Go to race 3')).toBeOnTheScreen();
  });

  it('lets the screen sleep again', async () => {
    const { device } = await openRaces(ONE_FINISHER);
    const countDuringRace = device.keepAwakeCount;

    await pressControls('Close race', 'Close race 1');

    expect([countDuringRace, device.keepAwakeCount]).toEqual([1, 0]);
  });
});

describe('an abandoned race', () => {
  beforeEach(async () => {
    await openRaces(ONE_FINISHER);
    await pressControls('Race options', 'Abandon race');
  });

  it('is not scored', async () => {
    await pressControls('Results');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('is scored again once reinstated', async () => {
    await pressControls('Reinstate', 'Results');

    expect(readSeriesTable()[0]).toBe('1 A 1 1 1');
  });

  it('is resailed under the same number', async () => {
    await pressControls('Resail');
    await swipeRows('left', 'C');
    await pressControls('Results');

    expect(screen.getByLabelText('C, race 1: 1')).toBeOnTheScreen();
  });

  it('stays readable after its resail', async () => {
    await pressControls('Resail', 'Race options', 'View abandoned attempt 1');

    expect(await readFinishedList()).toEqual(['1st A']);
  });
});
