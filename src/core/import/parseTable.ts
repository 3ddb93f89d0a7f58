import { getCellText, hasDigit, hasText, isMajority } from './cells';
import { createColumnNames } from './columnNames';
import { detectColumns, findHeader, type Header } from './detectColumns';
import type { EntryRow, EntryTable } from './entryTable';
import { ROW_COUNT_LIMIT, SAMPLE_ROW_COUNT } from './importLimits';
import { inferColumns } from './inferColumns';
import { flagMalformedRows } from './malformedRows';
import { type Delimiter, parseCsv } from './parseCsv';
import { parseMessage } from './parseMessage';
import { alignRepeatedTables } from './repeatedHeaders';

interface TableSample {
  delimiter: Delimiter;
  rows: EntryRow[];
}

/** In order of precedence: tab and semicolon files have unquoted commas. */
const DELIMITERS: Delimiter[] = ['\t', ';', ','];
/** Excel hides this line, so it has no row number. */
const DELIMITER_DECLARATION = /^"?sep=([\t;,])"?[\t;, ]*(?:\n|$)/i;

function parseAllRows(text: string, delimiter: Delimiter): EntryRow[] {
  return parseCsv(text, delimiter, SAMPLE_ROW_COUNT + ROW_COUNT_LIMIT);
}

function hasSeveralValues(row: EntryRow): boolean {
  return row.cells.filter(hasText).length > 1;
}

function dropTitleRows(rows: EntryRow[]): EntryRow[] {
  return rows.slice(Math.max(0, rows.slice(0, SAMPLE_ROW_COUNT).findIndex(hasSeveralValues)));
}

/** A person types a space after a comma, and a spreadsheet does not. */
function isDelimited({ delimiter, rows }: TableSample): boolean {
  const isSplit = ({ cells }: EntryRow): boolean =>
    cells.slice(1).some((cell) => hasText(cell) && (delimiter !== ',' || !cell.startsWith(' ')));
  const rowsWithNumbers = rows.filter((row) => row.cells.some(hasDigit));
  return isMajority(rowsWithNumbers.length > 0 ? rowsWithNumbers : rows, isSplit);
}

function parseTableWithHeader(text: string, delimiter: Delimiter, header: Header): EntryTable {
  const bodyRows = parseAllRows(text, delimiter).filter((row) => row.rowNumber > header.row.rowNumber);
  const alignedRows = alignRepeatedTables(header, bodyRows);
  const mapping = detectColumns(header, alignedRows);
  const rows = flagMalformedRows(alignedRows, header.row.cells, mapping, delimiter);
  return { columnNames: createColumnNames(header.row.cells, rows), rows, mapping };
}

function parseTableWithoutHeader(text: string, delimiter: Delimiter): EntryTable {
  const rows = dropTitleRows(parseAllRows(text, delimiter));
  const laterRows = rows.slice(1);
  const laterMapping = inferColumns(laterRows);
  const firstSailId = rows.length > 0 ? getCellText(rows[0], laterMapping.sailId) : '';
  if (firstSailId === '' || hasDigit(firstSailId)) {
    const mapping = inferColumns(rows);
    const checkedRows = flagMalformedRows(rows, rows.at(0)?.cells ?? [], mapping, delimiter);
    return { columnNames: createColumnNames([], rows), rows: checkedRows, mapping };
  }
  // A word above a column of sail numbers is probably a header in an unknown language. It stays visible in case not.
  return {
    columnNames: createColumnNames(rows[0].cells, laterRows),
    rows: [
      { ...rows[0], flag: 'read as the column names' },
      ...flagMalformedRows(laterRows, rows[0].cells, laterMapping, delimiter),
    ],
    mapping: laterMapping,
  };
}

/** Reads delimited or free text, whose line endings are normalized. */
export function parseTable(source: string): EntryTable {
  const declaration = DELIMITER_DECLARATION.exec(source);
  const text = source.slice(declaration?.[0].length ?? 0);
  const delimiters = DELIMITERS.filter((delimiter) => !declaration || delimiter === declaration[1]);
  const samples = delimiters.map((delimiter) => ({ delimiter, rows: parseCsv(text, delimiter, SAMPLE_ROW_COUNT) }));
  for (const { delimiter, rows } of samples) {
    const header = findHeader(rows);
    if (header) return parseTableWithHeader(text, delimiter, header);
  }
  const sample = declaration ? samples[0] : samples.find(isDelimited);
  if (sample) return parseTableWithoutHeader(text, sample.delimiter);
  return parseMessage(text) ?? parseTableWithoutHeader(text, ',');
}
