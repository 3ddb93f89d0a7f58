import { hasDigit, hasText } from './cells';
import type { ColumnMapping, EntryRow } from './entryTable';
import { MAX_COLUMN_COUNT } from './importLimits';
import { filterColumns, isCounterColumn, sampleColumns } from './inferColumns';
import { type HeaderKind, matchHeader } from './matchHeader';
import { isNationalSailNumber, isSailNumber } from './sailingTerms';

export interface Header {
  row: EntryRow;
  /** What each column holds. */
  kinds: (HeaderKind | null)[];
}

/** Returns the index of a column that has values, trying `kinds` in order. */
type ColumnFinder = (...kinds: HeaderKind[]) => number | null;

const RACE_LABEL = /^(?:r|race ?)\d\d?$/i;

export function parseHeader(row: EntryRow): Header {
  return { row, kinds: row.cells.slice(0, MAX_COLUMN_COUNT).map(matchHeader) };
}

function hasSailIdColumn({ kinds }: Header): boolean {
  return kinds.some((kind) => kind === 'sailNumber' || kind === 'boatNumber' || kind === 'genericNumber');
}

function hasNameColumn({ kinds }: Header): boolean {
  return kinds.some((kind) => kind === 'boatName' || kind?.includes('.'));
}

/** Returns the header among `rows`. One that names both required columns outranks a title like "Name:,Spring Cup". */
export function findHeader(rows: readonly EntryRow[]): Header | null {
  let partialHeader: Header | null = null;
  let isBelowData = false;
  for (const row of rows) {
    const filledCells = row.cells.filter(hasText);
    if (filledCells.length < 2) continue;
    const header = parseHeader(row);
    if (hasSailIdColumn(header) && hasNameColumn(header)) return header;
    // Among the data, one match is a coincidence: a boat named "Skipper", or the answer "No".
    isBelowData ||= filledCells.some((cell) => hasDigit(cell) && !RACE_LABEL.test(cell.trim()));
    const matchCount = new Set(header.kinds.filter((kind) => kind !== null && kind !== 'genericNumber')).size;
    const hasRequiredColumn = hasSailIdColumn(header) || hasNameColumn(header);
    if (hasRequiredColumn && matchCount >= (isBelowData ? 2 : 1)) partialHeader ??= header;
  }
  return partialHeader;
}

function detectNameColumns(findColumn: ColumnFinder): Pick<ColumnMapping, 'name' | 'lastName'> {
  for (const role of ['helm', 'sailor'] as const) {
    // Beside "Vorname", "Name" is the last name. Beside "Surname", it is the first.
    const fullIndex = findColumn(`${role}.full`);
    const firstIndex = findColumn(`${role}.first`) ?? fullIndex;
    const lastIndex = findColumn(`${role}.last`) ?? fullIndex;
    const name = firstIndex ?? lastIndex;
    if (name !== null) return { name, lastName: lastIndex === name ? null : lastIndex };
  }
  return { name: findColumn('owner.full'), lastName: null };
}

/** Finds sail IDs under an unrecognized header. Bare numbers could be ratings, so they need "No" or "Boat". */
function inferSailIdColumn({ kinds }: Header, rows: readonly EntryRow[]): number | null {
  const columns = filterColumns(sampleColumns(rows), isSailNumber).filter((column) => !isCounterColumn(column));
  const sailColumn =
    filterColumns(columns, isNationalSailNumber).at(0) ??
    columns.find(({ index }) => kinds[index] === 'genericNumber' || kinds[index] === 'boatName');
  return sailColumn?.index ?? null;
}

/** Maps columns by their headers. A column that is empty in all `rows` is not used. */
export function detectColumns(header: Header, rows: readonly EntryRow[]): ColumnMapping {
  const hasValues = (index: number): boolean => rows.some((row) => !row.flag && hasText(row.cells[index]));
  const findColumn: ColumnFinder = (...kinds) =>
    kinds
      .map((kind) => header.kinds.findIndex((candidate, index) => candidate === kind && hasValues(index)))
      .find((index) => index !== -1) ?? null;
  return {
    ...detectNameColumns(findColumn),
    sailId: findColumn('sailNumber', 'boatNumber') ?? inferSailIdColumn(header, rows),
    className: findColumn('fleet', 'boatClass'),
    divisionName: findColumn('division', 'category'),
    nationality: findColumn('sailPrefix', 'nationality'),
    boatName: findColumn('boatName', 'teamName'),
    excluded: findColumn('excluded'),
  };
}
