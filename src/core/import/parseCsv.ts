import { hasText } from './cells';
import type { EntryRow } from './entryTable';

export type Delimiter = '\t' | ';' | ',';

interface CsvRecord {
  cells: string[];
  /** The index of the line feed that ends the record, or the length of the text. */
  endIndex: number;
  flag?: string;
}

export const UNCLOSED_QUOTE_FLAG = 'a quotation mark is not closed';

const UNQUOTED_CELL_PATTERNS: Record<Delimiter, RegExp> = { '\t': /[^\t\n]*/y, ';': /[^;\n]*/y, ',': /[^,\n]*/y };

export function normalizeLineEndings(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

function skipSpaces(text: string, startIndex: number): number {
  let index = startIndex;
  while (text[index] === ' ') index += 1;
  return index;
}

/** Returns the index of the first quote after `openingIndex` that is not doubled, or -1. */
function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return index;
}

/** Appends the quoted cell at `startIndex` to `record`. Returns false when no well-formed quoted cell starts there. */
function appendQuotedCell(record: CsvRecord, text: string, startIndex: number, delimiter: Delimiter): boolean {
  const openingIndex = skipSpaces(text, startIndex);
  const closingIndex = text[openingIndex] === '"' ? findClosingQuote(text, openingIndex) : -1;
  if (closingIndex === -1) return false;
  const endIndex = skipSpaces(text, closingIndex + 1);
  if (text[endIndex] !== delimiter && text[endIndex] !== '\n' && endIndex < text.length) return false;
  record.cells.push(text.slice(openingIndex + 1, closingIndex).replaceAll('""', '"'));
  record.endIndex = endIndex;
  return true;
}

/** Quotes are literal here, so an unclosed one affects only its own record. */
function appendUnquotedCell(record: CsvRecord, text: string, startIndex: number, delimiter: Delimiter): void {
  const pattern = UNQUOTED_CELL_PATTERNS[delimiter];
  pattern.lastIndex = startIndex;
  pattern.test(text);
  const cell = text.slice(startIndex, pattern.lastIndex);
  if (cell.trimStart().startsWith('"') && cell.split('"').length % 2 === 0) record.flag = UNCLOSED_QUOTE_FLAG;
  record.cells.push(cell);
  record.endIndex = pattern.lastIndex;
}

/** Reads the record that starts at `startIndex` of `text`, whose line endings are normalized. */
export function readCsvRecord(text: string, startIndex: number, delimiter: Delimiter): CsvRecord {
  const lineFeedIndex = text.indexOf('\n', startIndex);
  const line = text.slice(startIndex, lineFeedIndex === -1 ? text.length : lineFeedIndex);
  if (!line.includes('"')) return { cells: line.split(delimiter), endIndex: startIndex + line.length };

  const record: CsvRecord = { cells: [], endIndex: startIndex - 1 };
  do {
    const cellIndex = record.endIndex + 1;
    if (!appendQuotedCell(record, text, cellIndex, delimiter)) appendUnquotedCell(record, text, cellIndex, delimiter);
  } while (text[record.endIndex] === delimiter);
  return record;
}

/** Returns the first `maxRowCount` non-empty rows of `text`, whose line endings are normalized. */
export function parseCsv(text: string, delimiter: Delimiter, maxRowCount: number): EntryRow[] {
  const rows: EntryRow[] = [];
  let startIndex = 0;
  for (let rowNumber = 1; startIndex < text.length && rows.length < maxRowCount; rowNumber += 1) {
    const { cells, endIndex, flag } = readCsvRecord(text, startIndex, delimiter);
    if (cells.some(hasText)) rows.push({ rowNumber, cells, flag });
    startIndex = endIndex + 1;
  }
  return rows;
}
