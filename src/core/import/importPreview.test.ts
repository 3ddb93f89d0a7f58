import { updateCompetitor } from '@/core/regatta/competitors';
import { createRange } from '@/utils/collections';

import { buildImportPreview } from './importPreview';
import { parseTable } from './parseTable';
import { buildRegatta, getClassId, getCompetitorId } from '../../../dev/samples/buildRegatta';

const EVENT = buildRegatta({
  classes: [{ name: 'ILCA 6', competitors: [{ sailId: 'GBR 1', divisionName: 'Youth' }] }],
}).event;

function buildPreview(text: string, fallbackClassName: string | null = null, event = EVENT) {
  const table = parseTable(text);
  return buildImportPreview(table, table.mapping, event, fallbackClassName);
}

describe('values', () => {
  it.each([
    ['12', 'irl', 'IRL 12'],
    ['12', 'Ireland (IRL)', 'IRL 12'],
    ['12', 'Ireland', '12'],
    ['D 12', 'DEN', 'D 12'],
    ['007', '', '007'],
    ['="007"', '', '007'],
    ['1987.0', '', '1987'],
    ['214,123', '', '214123'],
    ['１２', 'JPN', 'JPN 12'],
  ])('reads sail number %j with nationality %j as %j', (sailNumber, nationality, expectedSailId) => {
    expect(buildPreview(`Sail;Nat;Name\n${sailNumber};${nationality};Ann Lee`).rows[0].sailId).toBe(expectedSailId);
  });

  it.each([
    ['joins first and last names', 'Sail,First,Last\n12,Ann,Lee', 'Ann Lee'],
    ['does not repeat a last name', 'Sail,Name,Surname\n12,Ann Lee,Lee', 'Ann Lee'],
    ['uses the boat name when there is no helm', 'Sail,Helm,Boat\n12,,Zest\n13,Bo Ek,Tern', 'Zest'],
    ['removes invisible characters and extra spaces', 'Sail,Name\n12, \u200eAnn\u00a0 Lee', 'Ann Lee'],
  ])('%s', (_, text, expectedName) => {
    expect(buildPreview(text).rows[0].name).toBe(expectedName);
  });

  it('follows an edited mapping', () => {
    const table = parseTable('Sail,Helm,Crew\n12,Ann Lee,Bo Ek');

    expect(buildImportPreview(table, { ...table.mapping, name: 2 }, EVENT, null).rows[0].name).toBe('Bo Ek');
  });
});

describe('flags', () => {
  const longName = 'x'.repeat(81);

  it.each([
    ['no sail ID', ',Bo Ek'],
    ['no sail ID', '#N/A,Bo Ek'],
    ['no name', '13,'],
    ['same sail ID as row 2', 'gbr12,Bo Ek,SOLO'],
    ['already entered in ILCA 6', 'gbr1,Bo Ek,ilca 6'],
    ['sail ID is longer than 30 characters', `${'1'.repeat(31)},Bo Ek`],
    ['name is longer than 80 characters', `13,${longName}`],
    ['class is longer than 80 characters', `13,Bo Ek,${longName}`],
    ['division is longer than 80 characters', `13,Bo Ek,Solo,${longName}`],
    ['the spreadsheet shortened the sail ID', '2.14E+05,Bo Ek'],
    ['name has unreadable characters', '13,SÃ¸ren Holm'],
    ['a number in place of the name', 'Total,14'],
    ['marked as excluded', '13,Bo Ek,Solo,,1'],
  ])('flags a row with "%s"', (expectedFlag, line) => {
    const { rows } = buildPreview(`Sail,Name,Class,Division,Exclude\nGBR 12,Ann Lee,Solo\n${line}`);

    expect(rows.map((row) => row.flag)).toEqual([null, expectedFlag]);
  });

  it('allows one sail ID in two classes', () => {
    expect(buildPreview('Sail,Name,Class\n12,Ann Lee,IRC\n12,Ann Lee,ORC').readyCount).toBe(2);
  });

  it('does not count a flagged row as the first use of a sail ID', () => {
    expect(buildPreview('Sail,Name\n12,\n12,Ann Lee')).toMatchObject({ readyCount: 1, flaggedCount: 1 });
  });

  it('flags the sail ID of a competitor who moved and left results in the class', () => {
    const regatta = buildRegatta({
      classes: [
        { competitors: ['12'], races: [['12']] },
        { name: 'Solo', competitors: [] },
      ],
    });
    const { event } = updateCompetitor(regatta, getCompetitorId('12'), {
      name: 'Ann Lee',
      sailId: '12',
      classId: getClassId(1),
      divisionId: null,
    });

    expect(buildPreview('Sail,Name\n12,Bo Ek', 'ILCA 6', event).rows[0].flag).toBe('already entered in ILCA 6');
  });
});

describe('classes and divisions', () => {
  it('names each new class once, in its first spelling', () => {
    expect(buildPreview('Sail,Name,Class\n2,A,Solo\n3,B,SOLO\n4,C,ilca 6').newClassNames).toEqual(['Solo']);
  });

  it('names each new division once in its class', () => {
    const text = 'Sail,Name,Class,Division\n2,A,ILCA 6,YOUTH\n3,B,Solo,Youth\n4,C,Solo,youth';

    expect(buildPreview(text).newDivisions).toEqual([{ className: 'Solo', name: 'Youth' }]);
  });

  it('creates nothing for a flagged row', () => {
    expect(buildPreview('Sail,Name,Class,Division\n2,,Solo,Gold')).toMatchObject({
      newClassNames: [],
      newDivisions: [],
    });
  });

  it.each([null, 'Open'])('gives the fallback class %j only to rows without a class', (fallbackClassName) => {
    expect(buildPreview('Sail,Name,Class\n2,A,Solo\n3,B,', fallbackClassName)).toMatchObject({
      rows: [{ className: 'Solo' }, { className: fallbackClassName }],
      classlessCount: 1,
    });
  });
});

describe('event size', () => {
  const { event } = buildRegatta({ classes: [{ competitors: createRange(4999).map(String) }] });

  it('allows an import that fills the event', () => {
    expect(buildPreview('Sail,Name\n2,A', 'Solo', event).problem).toBeNull();
  });

  it('reports an import that would exceed 5,000 competitors', () => {
    expect(buildPreview('Sail,Name\n2,A\n3,B', 'Solo', event).problem?.message).toContain('5,001 competitors');
  });
});
