import { editEvent } from './actions/eventActions';
import { beginCountdown, postponeStart } from './actions/raceActions';
import { getRegatta } from './regattas';
import { undoLastAction } from './undoHistory';
import { EVENT_ID, startPhoneWithEvent } from '../../dev/testing/storeSupport';

const BEGIN_TIME = 1_000_000;

async function startCountdown() {
  jest.useFakeTimers({ now: BEGIN_TIME });
  const phone = await startPhoneWithEvent({ competitors: ['A'] });
  beginCountdown(phone.target, 'threeMinute');
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

const getStartTime = ({ runtime }) => getRegatta(runtime, EVENT_ID).races[0]?.startAt;

it('sounds and vibrates at each signal', async () => {
  const { device } = await startCountdown();

  await jest.advanceTimersByTimeAsync(180_000);

  expect([device.sounds.length, device.vibrations.length]).toEqual([4, 4]);
});

it('keeps the screen awake until the start', async () => {
  const { device } = await startCountdown();
  const countDuringCountdown = device.keepAwakeCount;

  await jest.advanceTimersByTimeAsync(180_000);

  expect([countDuringCountdown, device.keepAwakeCount]).toEqual([1, 0]);
});

describe('after the phone was locked over the start', () => {
  async function unlockLate() {
    const phone = await startCountdown();
    jest.setSystemTime(BEGIN_TIME + 500_000);
    phone.device.returnToForeground();
    await jest.advanceTimersByTimeAsync(0);
    return phone;
  }

  it('starts the race at the planned time', async () => {
    expect(getStartTime(await unlockLate())).toBe(BEGIN_TIME + 180_000);
  });

  it('gives none of the missed signals', async () => {
    expect((await unlockLate()).device.sounds).toEqual(['long']);
  });
});

it('continues after a restart', async () => {
  const phone = await (await startCountdown()).restartApp();

  await jest.advanceTimersByTimeAsync(180_000);

  expect(getStartTime(phone)).toBe(BEGIN_TIME + 180_000);
});

it('cannot be brought back by Undo once the timer is off', async () => {
  const phone = await startCountdown();
  postponeStart(phone.target);
  editEvent(phone.runtime, EVENT_ID, { timerEnabled: false });

  undoLastAction(phone.runtime, EVENT_ID);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(getStartTime(phone)).toBeUndefined();
});

it.each([
  ['a postponement', ({ target }) => postponeStart(target)],
  ['the timer is turned off', ({ runtime }) => editEvent(runtime, EVENT_ID, { timerEnabled: false })],
])('sets no start after %s', async (_, interruptCountdown) => {
  const phone = await startCountdown();

  interruptCountdown(phone);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(getStartTime(phone)).toBeUndefined();
});
