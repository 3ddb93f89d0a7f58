import * as fc from 'fast-check';

import { type Delimiter, normalizeLineEndings, parseCsv } from './parseCsv';

const parseRows = (text: string) => parseCsv(text, ',', 100);

describe('parseCsv', () => {
  it('reads back any table written as CSV', () => {
    const character = fc.oneof(
      fc.constantFrom('"', ',', ';', '\t', '\n', ' '),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const table = fc.array(fc.array(fc.string({ unit: character, maxLength: 6 }), { minLength: 1, maxLength: 5 }));
    const format = fc.record({
      delimiter: fc.constantFrom<Delimiter>(',', ';', '\t'),
      lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
      quotesEveryCell: fc.boolean(),
      hasFinalLineEnding: fc.boolean(),
    });

    fc.assert(
      fc.property(table, format, (rows, { delimiter, lineEnding, quotesEveryCell, hasFinalLineEnding }) => {
        const formatCell = (cell: string) =>
          quotesEveryCell || cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
        const lines = rows.map((cells) => cells.map(formatCell).join(delimiter));
        const text = lines.join(lineEnding) + (hasFinalLineEnding ? lineEnding : '');
        const expectedRows = rows
          .map((cells, index) => ({ rowNumber: index + 1, cells }))
          .filter(({ cells }) => cells.join('').trim() !== '');

        expect(parseCsv(normalizeLineEndings(text), delimiter, 100)).toEqual(expectedRows);
      }),
      { seed: 20260502, numRuns: 2000 },
    );
  });

  it('counts empty rows, but not line breaks in quotes, in row numbers', () => {
    expect(parseRows('\na,"b\nc"\n\n,,\nd').map((row) => row.rowNumber)).toEqual([2, 5]);
  });

  it('allows spaces around a quoted cell', () => {
    expect(parseRows('1, "Pryce, Owen" ,A')[0].cells).toEqual(['1', 'Pryce, Owen', 'A']);
  });

  it('keeps the quotes of a nickname in an unquoted cell', () => {
    expect(parseRows('1,"Bud" Fox')).toEqual([{ rowNumber: 1, cells: ['1', '"Bud" Fox'] }]);
  });

  it('reads a quoted cell whose inner quotes are not doubled', () => {
    expect(parseRows('"1","Al "Bud" Fox"')[0].cells).toEqual(['1', 'Al "Bud" Fox']);
  });

  it('flags a row with an unclosed quote and reads the rows below it', () => {
    expect(parseRows('1,"Owen\n2,"Lee, Ann"')).toEqual([
      { rowNumber: 1, cells: ['1', '"Owen'], flag: 'a quotation mark is not closed' },
      { rowNumber: 2, cells: ['2', 'Lee, Ann'] },
    ]);
  });

  it('stops at maxRowCount', () => {
    expect(parseCsv('a\nb\nc', ',', 2)).toHaveLength(2);
  });
});
