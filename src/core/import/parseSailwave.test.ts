import { parseSailwaveJson, parseSailwaveSeries } from './parseSailwave';

const formatSeries = (rows: string[][]) =>
  [['serversion', '2.38', ''], ...rows].map((cells) => `"${cells.join('","')}",""`).join('\n');

describe('parseSailwaveSeries', () => {
  it('groups rows by competitor handle', () => {
    const text = formatSeries([
      ['compsailno', '12', '7'],
      ['compsailno', '13', '3'],
      ['comphelmname', 'Lee, Ann', '7'],
    ]);

    expect(parseSailwaveSeries(text)).toHaveProperty('table.rows', [
      { rowNumber: 1, cells: ['12', 'Lee, Ann', '', '', '', '', ''] },
      { rowNumber: 2, cells: ['13', '', '', '', '', '', ''] },
    ]);
  });

  it('reads unquoted rows from the first line', () => {
    expect(parseSailwaveSeries('compsailno,12,7,\n')).toHaveProperty('table.rows.0.cells.0', '12');
  });

  it('leaves out contact details and medical notes', () => {
    const text = formatSeries([
      ['compsailno', '12', '7'],
      ['comphelmemail', 'ann@example.com', '7'],
      ['compmedical', 'Asthma', '7'],
    ]);

    expect(parseSailwaveSeries(text)).toHaveProperty('table.rows.0.cells', ['12', '', '', '', '', '', '']);
  });

  it('completes an alias from its primary record', () => {
    const text = formatSeries([
      ['compalias', '7', '8'],
      ['compfleet', 'Open', '8'],
      ['compsailno', '12', '7'],
      ['compfleet', 'Club', '7'],
    ]);

    expect(parseSailwaveSeries(text)).toHaveProperty('table.rows.0.cells', ['12', '', '', '', '', 'Open', '']);
  });

  it('flags an excluded competitor', () => {
    const text = formatSeries([
      ['compsailno', '12', '7'],
      ['compexclude', '1', '7'],
    ]);

    expect(parseSailwaveSeries(text)).toHaveProperty('table.rows.0.flag', 'excluded in Sailwave');
  });

  it('ignores a blank record', () => {
    expect(parseSailwaveSeries(formatSeries([['compsailno', '', '7']]))).toHaveProperty('table.rows', []);
  });

  it('names the line at which a file is truncated', () => {
    const text = `${formatSeries([['compsailno', '12', '7']])}\n"comphelmname","Ann L`;

    expect(parseSailwaveSeries(text)).toHaveProperty('problem.message', expect.stringContaining('damaged at line 3'));
  });

  it('returns null for a table', () => {
    expect(parseSailwaveSeries('SailNo,HelmName\n12,Ann Lee')).toBeNull();
  });
});

describe('parseSailwaveJson', () => {
  it('reads the competitors by handle', () => {
    const text = JSON.stringify({ competitors: { 7: { compsailno: 12, comphelmname: 'Ann Lee' }, 8: null } });

    expect(parseSailwaveJson(text)).toHaveProperty('table.rows', [
      { rowNumber: 1, cells: ['12', 'Ann Lee', '', '', '', '', ''] },
    ]);
  });

  it.each(['{"competitors":{"7":', '{"name":"Spring Cup"}'])('reports %j as unreadable', (text) => {
    expect(parseSailwaveJson(text)).toHaveProperty('problem.kind', 'unreadable');
  });
});
