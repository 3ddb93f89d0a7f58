import { hasText } from './cells';
import { detectColumns, parseHeader } from './detectColumns';
import type { EntryRow, EntryTable, ReadResult } from './entryTable';
import { type Delimiter, readCsvRecord } from './parseCsv';

type SailwaveRecord = Record<string, unknown>;

/** The only keys that reach the table. Others hold contact details and medical notes. */
const COLUMNS = [
  { key: 'compsailno', name: 'SailNo', isSharedWithAlias: true },
  { key: 'comphelmname', name: 'HelmName', isSharedWithAlias: true },
  { key: 'compboat', name: 'Boat', isSharedWithAlias: true },
  { key: 'compnat', name: 'Nat', isSharedWithAlias: true },
  { key: 'compclass', name: 'Class', isSharedWithAlias: true },
  { key: 'compfleet', name: 'Fleet', isSharedWithAlias: false },
  { key: 'compdivision', name: 'Division', isSharedWithAlias: false },
];

const SERIES_KEYS = [...COLUMNS.map(({ key }) => key), 'compalias', 'compexclude'].join('|');
/** A row of `key,value,competitorHandle,raceHandle` that describes the series or a competitor. */
const SERIES_ROW = new RegExp(`^"?(?:serversion|${SERIES_KEYS})"?([\\t;,]).*\\1"?\\d*"?\\1(?:"")?\\1? *$`, 'm');
/** Nearly all records have an alias and an exclusion of 0, which say nothing. */
const DEFAULT_VALUE_ROW = 'comp(?:alias|exclude)\\W{1,3}0\\b';
/** Captures the key of a competitor's row and, in the form that Sailwave usually writes, its value and handle. */
const COMPETITOR_ROW = new RegExp(
  `\\n"?(?=comp)(?!${DEFAULT_VALUE_ROW})(${SERIES_KEYS})\\b(?:","([^"\\n]*)","(\\d+)")?`,
  'g',
);
const SERIES_SAMPLE_LENGTH = 100_000;

function isRecord(value: unknown): value is SailwaveRecord {
  return typeof value === 'object' && value !== null;
}

function getValue(record: unknown, key: string): string {
  const value = isRecord(record) ? record[key] : undefined;
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

function createTable(recordsByHandle: ReadonlyMap<string, unknown>): EntryTable {
  const rows: EntryRow[] = [];
  for (const record of recordsByHandle.values()) {
    // An alias is the same boat in another fleet.
    const primaryHandle = getValue(record, 'compalias');
    const primaryRecord = primaryHandle === '0' ? undefined : recordsByHandle.get(primaryHandle);
    const cells = COLUMNS.map(
      ({ key, isSharedWithAlias }) => getValue(record, key) || (isSharedWithAlias ? getValue(primaryRecord, key) : ''),
    );
    const flag = getValue(record, 'compexclude') === '1' ? 'excluded in Sailwave' : undefined;
    if (cells.some(hasText)) rows.push({ rowNumber: rows.length + 1, cells, flag });
  }
  const columnNames = COLUMNS.map(({ name }) => name);
  return { columnNames, rows, mapping: detectColumns(parseHeader({ rowNumber: 0, cells: columnNames }), rows) };
}

function createDamageProblem(cause: string): ReadResult {
  return {
    problem: { kind: 'unreadable', message: `${cause} Save it from Sailwave again, or export the competitors as CSV.` },
  };
}

/** Returns the key, value and handle of the row at `startIndex`, or null when it is malformed. */
function readSeriesRow(text: string, startIndex: number, delimiter: Delimiter): string[] | null {
  const { cells, flag } = readCsvRecord(text, startIndex, delimiter);
  return !flag && /^ *\d+ *$/.test(cells[2] ?? '') ? cells : null;
}

/** Reads a .blw file, whose line endings are normalized. Returns null when `text` is something else. */
export function parseSailwaveSeries(text: string): ReadResult | null {
  const delimiter = SERIES_ROW.exec(text.slice(0, SERIES_SAMPLE_LENGTH))?.[1] as Delimiter | undefined;
  if (!delimiter) return null;
  const recordsByHandle = new Map<string, SailwaveRecord>();
  // Most rows are race results, so only the matching ones are parsed. The added line feed lets the first row match,
  // and makes each match's index that of its row in `text`.
  for (const match of `\n${text}`.matchAll(COMPETITOR_ROW)) {
    const cells = match[3] ? match.slice(1) : readSeriesRow(text, match.index, delimiter);
    if (!cells) {
      const lineNumber = text.slice(0, match.index).split('\n').length;
      return createDamageProblem(`This Sailwave file is damaged at line ${lineNumber}.`);
    }
    const handle = cells[2];
    const record = recordsByHandle.get(handle) ?? {};
    record[cells[0]] = cells[1];
    recordsByHandle.set(handle, record);
  }
  return { table: createTable(recordsByHandle) };
}

/** Reads Sailwave's JSON export. Returns null when `text` does not start as JSON does. */
export function parseSailwaveJson(text: string): ReadResult | null {
  if (!/^\s*(?:\{|\[\s*[[\]{"])/.test(text)) return null;
  let series: unknown;
  try {
    series = JSON.parse(text);
  } catch {
    return createDamageProblem('This JSON file is incomplete or damaged.');
  }
  if (!isRecord(series) || !isRecord(series.competitors)) {
    return createDamageProblem('This JSON file has no Sailwave competitors.');
  }
  return { table: createTable(new Map(Object.entries(series.competitors))) };
}
