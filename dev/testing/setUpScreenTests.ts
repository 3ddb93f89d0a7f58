import { Dimensions, Platform } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// Jest has no layout, so each list is given a viewport of 390 × 1200 points and rows of 56.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// A phone has no Buffer. With Node's in scope, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const encodingModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return encodingModule;
});

// The preset reports version 1000.0, for which React Navigation falls back to a deprecated API.
const { constants } = Platform;
jest
  .spyOn(Platform, 'constants', 'get')
  .mockReturnValue({ ...constants, reactNativeVersion: { major: 0, minor: 86, patch: 0 } });

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2026, 4, 2, 14, 0, 0),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  consoleSpies.forEach((spy) => spy.mockClear());
});

afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
