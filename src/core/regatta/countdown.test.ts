import { getCountdownStatus, getSoundSignals } from './countdown';

const getSignalSeconds = (sequenceName) =>
  getSoundSignals({ sequenceName, startAt: 0 })
    .map(({ signalAt }) => Math.abs(signalAt) / 1000)
    .sort((first, second) => second - first);
const getStatusAt = (secondsToStart) =>
  getCountdownStatus({ sequenceName: 'fiveMinute', startAt: 0 }, -secondsToStart * 1000);

it.each([
  ['fiveMinute', [300, 240, 60, 0]],
  ['threeMinute', [180, 120, 60, 0]],
  ['twoMinute', [120, 60, 50, 40, 30, 20, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]],
])('has the signals of the %s sequence', (sequenceName, expected) => {
  expect(getSignalSeconds(sequenceName)).toEqual(expected);
});

it.each([
  [241, 'Class flag up'],
  [240, 'Preparatory flag up'],
  [60, 'Preparatory flag down'],
])('shows at %i seconds: %s', (seconds, expected) => {
  expect(getStatusAt(seconds).phase.title).toBe(expected);
});

it.each([
  [246, 240],
  [222, 240],
  [70, 60],
  [4, 0],
])('syncs %i seconds to the nearest signal, %i', (seconds, expected) => {
  expect(getStatusAt(seconds).nearestSignalSeconds).toBe(expected);
});
