import { parseTable } from './parseTable';

/** Returns the column name of each mapped field. */
function getMappedColumns(text: string) {
  const { mapping, columnNames } = parseTable(text);
  return Object.fromEntries(
    Object.entries(mapping).flatMap(([field, index]) => (index === null ? [] : [[field, columnNames[index]]])),
  );
}

const getFlags = (text: string) => parseTable(text).rows.map((row) => row.flag ?? null);

describe('a table with a header', () => {
  it.each([';', '\t'])('splits at %j although cells have unquoted commas', (delimiter) => {
    const text = 'Cup, May, 2026\nSail|Name\n12|Pryce, Owen'.replaceAll('|', delimiter);

    expect(parseTable(text).rows).toEqual([{ rowNumber: 3, cells: ['12', 'Pryce, Owen'] }]);
  });

  it('gives the sep= line no row number', () => {
    expect(parseTable('sep=;\nSail;Name\n12;Ann Lee').rows).toEqual([{ rowNumber: 2, cells: ['12', 'Ann Lee'] }]);
  });

  it('skips a title row that contains header terms', () => {
    expect(parseTable('Name:,Spring Cup,Class:,Solo\nSail,Helm\n12,Ann Lee').columnNames).toEqual(['Sail', 'Helm']);
  });

  it('makes blank and repeated column names unique', () => {
    expect(parseTable('Sail,Name,,R1,R1,\n12,Ann Lee,x,1,2,').columnNames).toEqual([
      'Sail',
      'Name',
      'Column 3',
      'R1',
      'R1 (column 5)',
    ]);
  });

  it.each([
    ['Helm over Owner', 'Owner,Helm,Sail\nA,B,12', { sailId: 'Sail', name: 'Helm' }],
    ['the sail number over the bow number', 'Bow,Sail,Name\n1,12,A', { sailId: 'Sail', name: 'Name' }],
    ['Fleet over Class', 'Sail,Class,Fleet\n12,Solo,Slow', { sailId: 'Sail', className: 'Fleet' }],
    ['Class over an empty Fleet', 'Sail,Class,Fleet\n12,Solo,', { sailId: 'Sail', className: 'Class' }],
    ['Name as the last name beside Vorname', 'Name;Vorname\nLee;Ann', { name: 'Vorname', lastName: 'Name' }],
    ['Name as the first name beside Surname', 'Name,Surname\nAnn,Lee', { name: 'Name', lastName: 'Surname' }],
    ['national sail numbers under any header', 'Reg,Helm\nGBR 12,A', { sailId: 'Reg', name: 'Helm' }],
    ['"No" when it holds sail numbers', 'No,Helm\n87,A\n12,B', { sailId: 'No', name: 'Helm' }],
    ['no sail ID from row numbers or ratings', 'No,Helm,PY\n1,A,1100\n2,B,1142', { name: 'Helm' }],
  ])('maps %s', (_, text, expectedColumns) => {
    expect(getMappedColumns(text)).toEqual(expectedColumns);
  });

  it('flags a repeated header', () => {
    expect(getFlags('Sail,Name\n12,Ann Lee\nSAIL,NAME\n13,Bo Ek')).toEqual([null, 'repeats the column names', null]);
  });

  it('reorders the cells of a second table whose columns differ', () => {
    const { rows } = parseTable('Sail,Name\n12,Ann Lee\nRank,Helm,Sail\n1,Bo Ek,13');

    expect(rows[2].cells).toEqual(['13', 'Bo Ek']);
  });

  it('flags a row that an unquoted comma has shifted', () => {
    expect(getFlags('Sail,Name,Club\n12,Lee, Ann,HSC\n13,Bo Ek,HSC')).toEqual([
      'more cells than there are columns',
      null,
    ]);
  });

  it('accepts an unquoted comma after the mapped columns', () => {
    expect(getFlags('Sail,Name,Notes\n12,Ann Lee,paid, late\n13,Bo Ek,')).toEqual([null, null]);
  });

  it('flags rows that two stray quotes have merged', () => {
    expect(getFlags('Sail,Name\n12,"Ann Lee\n13,Bo Ek"\n14,Al Fox')).toEqual(['a quotation mark is not closed', null]);
  });
});

describe('a table without a recognized header', () => {
  it('keeps the first row', () => {
    expect(parseTable('A1,Sailor 1\nA2,Sailor 2').rows).toHaveLength(2);
  });

  it('maps columns by their values', () => {
    expect(getMappedColumns('1\tOwen\tPryce\tGBR\t1987\tILCA 6\n2\tAnn\tLee\tIRL\t12\tRS 200')).toEqual({
      name: 'Column 2',
      lastName: 'Column 3',
      nationality: 'Column 4',
      sailId: 'Column 5',
      className: 'Column 6',
    });
  });

  it('takes column names from a header in an unknown language', () => {
    expect(getMappedColumns('Vardas,Burė\nAnn Lee,12\nBo Ek,13')).toEqual({ name: 'Vardas', sailId: 'Burė' });
  });

  it('flags the row that it takes for a header', () => {
    expect(getFlags('XYZ,Al Fox\n12,Ann Lee')).toEqual(['read as the column names', null]);
  });

  it('flags rows that two stray quotes have merged', () => {
    expect(getFlags('12,"Ann Lee\n13,Bo Ek"\n14,Al Fox')).toEqual(['a quotation mark is not closed', null]);
  });

  it('returns the columns when it finds no sail IDs', () => {
    expect(parseTable('Red;Ann Lee\nBlue;Bo Ek')).toMatchObject({
      columnNames: ['Column 1', 'Column 2'],
      mapping: { sailId: null },
    });
  });
});
