import { getCellText, hasDigit, isMajority } from './cells';
import { type ColumnMapping, EMPTY_MAPPING, type EntryRow } from './entryTable';
import { MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT } from './importLimits';
import { isKnownClassName, isNationalityCode, isNationalSailNumber, isSailNumber } from './sailingTerms';

interface ColumnSample {
  index: number;
  /** The non-empty cells. */
  values: string[];
}

/** Returns the leading values of each column that has any. */
export function sampleColumns(rows: readonly EntryRow[]): ColumnSample[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(0, ...sampleRows.map((row) => row.cells.length)));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    values: sampleRows.map((row) => getCellText(row, index)).filter(Boolean),
  })).filter(({ values }) => values.length > 0);
}

/** Returns the columns in which most values match. */
export function filterColumns(columns: readonly ColumnSample[], isMatch: (value: string) => boolean): ColumnSample[] {
  return columns.filter(({ values }) => isMajority(values, isMatch));
}

/** True for a column of row numbers or ranks: 1, 2, 3. */
export function isCounterColumn({ values }: ColumnSample): boolean {
  return isMajority([...values.filter(hasDigit).entries()], ([index, value]) => Number(value) === index + 1);
}

function hasRepeatedValues({ values }: ColumnSample): boolean {
  return new Set(values).size * 2 <= values.length;
}

function hasSingleWords({ values }: ColumnSample): boolean {
  return isMajority(values, (value) => !value.includes(' '));
}

function inferSailColumn(columns: readonly ColumnSample[]): ColumnSample | undefined {
  const candidates = filterColumns(columns, isSailNumber);
  return (
    filterColumns(candidates, isNationalSailNumber).at(0) ??
    candidates.find((column) => !isCounterColumn(column) && !hasRepeatedValues(column)) ??
    candidates.at(0)
  );
}

function inferNameColumns(columns: readonly ColumnSample[]): Pick<ColumnMapping, 'name' | 'lastName'> {
  const textColumns = filterColumns(columns, (value) => value.length > 1 && !/^\d|@/.test(value));
  const candidates = textColumns.filter((column) => !hasRepeatedValues(column));
  const nameColumn = candidates.at(0) ?? textColumns.at(0);
  if (!nameColumn) return { name: null, lastName: null };
  const nextColumn = candidates.find(({ index }) => index === nameColumn.index + 1);
  const isSplitName = nextColumn && hasSingleWords(nameColumn) && hasSingleWords(nextColumn);
  return { name: nameColumn.index, lastName: isSplitName ? nextColumn.index : null };
}

/** Maps the columns of a table without a recognized header, from their values. */
export function inferColumns(rows: readonly EntryRow[]): ColumnMapping {
  const columns = sampleColumns(rows);
  const sailColumn = inferSailColumn(columns);
  const nationalityColumn = filterColumns(columns, isNationalityCode).at(0);
  const classColumn = filterColumns(columns, isKnownClassName).at(0);
  const mappedColumns = [sailColumn, nationalityColumn, classColumn];
  return {
    ...EMPTY_MAPPING,
    ...inferNameColumns(columns.filter((column) => !mappedColumns.includes(column))),
    sailId: sailColumn?.index ?? null,
    nationality: nationalityColumn?.index ?? null,
    className: classColumn?.index ?? null,
  };
}
