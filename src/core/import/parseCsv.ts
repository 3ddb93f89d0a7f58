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

const SPACES = / */y;
const LINE_FEEDS = /\n*/y;
const UNQUOTED_CELL_PATTERNS: Record<Delimiter, RegExp> = { '\t': /[^\t\n]*/y, ';': /[^;\n]*/y, ',': /[^,\n]*/y };

export function normalizeLineEndings(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/** Returns the index after the match at `startIndex` of `pattern`, which is sticky and can match nothing. */
function skipMatch(text: string, startIndex: number, pattern: RegExp): number {
  pattern.lastIndex = startIndex;
  pattern.test(text);
  return pattern.lastIndex;
}

function skipSpaces(text: string, startIndex: number): number {
  return text[startIndex] === ' ' ? skipMatch(text, startIndex, SPACES) : startIndex;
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

/** The cell ends at the next delimiter whatever its quotes, so an unclosed one affects only its own record. */
function appendUnquotedCell(record: CsvRecord, text: string, startIndex: number, delimiter: Delimiter): void {
  record.endIndex = skipMatch(text, startIndex, UNQUOTED_CELL_PATTERNS[delimiter]);
  const cell = text.slice(startIndex, record.endIndex);
  if (cell.trimStart().startsWith('"') && cell.split('"').length % 2 === 0) record.flag = UNCLOSED_QUOTE_FLAG;
  // Some programs quote a cell without doubling the quotes in it: "Al "Bud" Fox".
  const hasOuterQuotes = cell[0] === '"' && cell.endsWith('"');
  record.cells.push(hasOuterQuotes ? cell.slice(1, -1) : cell);
}

/** The fast path, for a line with no quotes or with exactly two around each cell. Returns null for any other. */
function splitUniformLine(line: string, delimiter: Delimiter): string[] | null {
  if (!line.includes('"')) return line.split(delimiter);
  if (line.length < 2 || line[0] !== '"' || line[line.length - 1] !== '"') return null;
  const cells = line.slice(1, -1).split(`"${delimiter}"`);
  return cells.join('').includes('"') ? null : cells;
}

/** Reads the record that starts at `startIndex` of `text`, whose line endings are normalized. */
export function readCsvRecord(text: string, startIndex: number, delimiter: Delimiter): CsvRecord {
  const lineFeedIndex = text.indexOf('\n', startIndex);
  const line = text.slice(startIndex, lineFeedIndex === -1 ? text.length : lineFeedIndex);
  const cells = splitUniformLine(line, delimiter);
  if (cells) return { cells, endIndex: startIndex + line.length };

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
  let rowNumber = 1;
  while (startIndex < text.length && rows.length < maxRowCount) {
    const { cells, endIndex, flag } = readCsvRecord(text, startIndex, delimiter);
    if (cells.some(hasText)) rows.push({ rowNumber, cells, flag });
    startIndex = skipMatch(text, endIndex, LINE_FEEDS);
    rowNumber += startIndex - endIndex;
  }
  return rows;
}
