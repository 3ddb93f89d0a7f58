import { parseMessage } from './parseMessage';

const parseCells = (text: string) => parseMessage(text)?.rows.map((row) => row.cells);

describe('parseMessage', () => {
  it.each([
    ['GBR 1987 Owen Pryce', ['GBR 1987', 'Owen Pryce', '']],
    ['Owen Pryce, 1987', ['1987', 'Owen Pryce', '']],
    ['1. 1987 - Owen Pryce', ['1987', 'Owen Pryce', '']],
    ['12) 7 Mary-Jane Day', ['7', 'Mary-Jane Day', '']],
    ['• Owen Pryce (GBR 1987)', ['GBR 1987', 'Owen Pryce', '']],
    ['1987-Owen Pryce', ['1987', 'Owen Pryce', '']],
    ['1987 Pryce, Owen', ['1987', 'Pryce, Owen', '']],
    ['Ann LEE 22', ['22', 'Ann LEE', '']],
    ['Per Olsen NOR 4', ['NOR 4', 'Per Olsen', '']],
    ['88 Ann Lee ILCA 6', ['88', 'Ann Lee', 'ILCA 6']],
    ['12 Al Fox 07700 900123', ['12', 'Al Fox', '']],
    ['31 Ann - paid', ['31', 'Ann', '', 'paid']],
    ['GER   12   Ann Lee    Harbour SC', ['GER 12', 'Ann Lee', '', 'Harbour SC']],
    ['[09:14, 02/05/2026] Sam: 1987 Owen Pryce', ['1987', 'Owen Pryce', '']],
  ])('reads %j', (line, expectedCells) => {
    expect(parseCells(line)).toEqual([expectedCells]);
  });

  it.each(['Morning Sam', 'Hi Sam, here are the entries for 12 May', 'Spring Cup 2026', '2026 Spring Cup'])(
    'ignores %j above the entries',
    (line) => {
      expect(parseCells(`${line}\n12 Ann Lee`)).toEqual([['12', 'Ann Lee', '']]);
    },
  );

  it('keeps a later line that has no sail number', () => {
    expect(parseCells('12 Ann Lee\nBo Ek')?.[1]).toEqual(['', 'Bo Ek']);
  });

  it('flags two entries on one line', () => {
    expect(parseMessage('1987 Owen Pryce and 2141 Ann Lee')?.rows[0].flag).toBe('more than one sail number');
  });

  it('applies a class heading until the next heading', () => {
    const cells = parseCells('ILCA 6\n12 Ann Lee\nOptimist:\n13 Bo Ek\nVisitors:\n14 Al Fox');

    expect(cells?.filter(([sailId]) => sailId).map(([, , className]) => className)).toEqual(['ILCA 6', 'Optimist', '']);
  });

  it('returns null when no line has a sail number', () => {
    expect(parseMessage('See you at 10')).toBeNull();
  });
});
