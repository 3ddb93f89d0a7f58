import { parsePoints } from './points';

it.each([
  ['0', 0],
  ['4.5', 45],
  [' 4,5 ', 45],
  ['9999.9', 99_999],
])('parses %j as %i tenths', (text, expected) => {
  expect(parsePoints(text)).toBe(expected);
});

it.each(['', '-1', '4.55', '10000', '1e3', '1,234'])('rejects %j', (text) => {
  expect(parsePoints(text)).toBeNull();
});
