import * as fc from 'fast-check';

import { copyRegatta } from './copyRegatta';
import { parseEventFile, serializeEventFile } from './eventFile';
import { getEventId } from '../../../dev/samples/buildRegatta';
import { generateClass } from '../../../dev/samples/generateClass';
import { buildClasses, createContext, getScoresBySailId } from '../../../dev/testing/coreSupport';

const REGATTA = buildClasses({
  competitors: [{ sailId: 'A', divisionName: 'Youth' }, 'B', 'C'],
  races: [{ finishOrder: [...'AB'], adjustments: [{ sailId: 'A', code: 'RDG', points: 2 }] }],
});

function parseEditedFile(editFile) {
  const file = JSON.parse(serializeEventFile(REGATTA));
  editFile(file);
  return parseEventFile(Buffer.from(JSON.stringify(file)));
}

it('reads back any exported event unchanged', () => {
  const options = fc.record({
    boatCount: fc.integer({ min: 1, max: 30 }),
    raceCount: fc.nat(8),
    seed: fc.integer({ min: 1, max: 1e6 }),
    name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  });

  fc.assert(
    fc.property(options, (classOptions) => {
      const regatta = buildClasses(generateClass({ ...classOptions, divisionNames: ['Youth'] }));

      expect(parseEventFile(Buffer.from(serializeEventFile(regatta)))).toEqual({ regatta });
    }),
    { seed: 3 },
  );
});

it('answers arbitrary bytes with a message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), fc.json().map(Buffer.from)), (bytes) => {
      expect(parseEventFile(bytes).problem).toMatch(/not a Fleetline event file/);
    }),
    { seed: 4 },
  );
});

it('asks for an update when the file is from a newer version', () => {
  expect(parseEditedFile((file) => (file.formatVersion = 2)).problem).toMatch(/Update the app/);
});

it.each([
  ['a finish of an unknown competitor', (file) => (file.races[0].finishes[0].competitorId = 'unknown')],
  [
    'two finishes of one boat',
    (file) => (file.races[0].finishes[1].competitorId = file.races[0].finishes[0].competitorId),
  ],
  ['a repeated sail ID', (file) => (file.event.competitors[1].sailId = ' a')],
  ['a repeated race', (file) => file.races.push(file.races[0])],
  ['a competitor of an unknown class', (file) => (file.event.competitors[2].classId = 'unknown')],
  ['redress without points', (file) => delete file.races[0].adjustments[0].pointsTenths],
  ['an event ID that is a path', (file) => (file.event.id = '../event')],
])('refuses a file with %s', (_, editFile) => {
  expect(parseEditedFile(editFile).problem).toMatch(/damaged/);
});

describe('a copy', () => {
  const copy = copyRegatta(REGATTA, getEventId(2), createContext());

  it('has the same scores', () => {
    expect(getScoresBySailId(copy)).toEqual({ A: '2RDG', B: '2', C: '4DNF' });
  });

  it('has none of the original IDs', () => {
    expect(JSON.stringify(copy)).not.toMatch(/"(class1|c1-|record)/);
  });
});
