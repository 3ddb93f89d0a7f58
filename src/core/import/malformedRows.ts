import { hasText, isMajority } from './cells';
import type { ColumnMapping, EntryRow } from './entryTable';
import { type Delimiter, UNCLOSED_QUOTE_FLAG } from './parseCsv';

/** True when two stray quotes made one row out of several lines that each have a full row's delimiters. */
function hasMergedLines({ cells }: EntryRow, columnCount: number, delimiter: Delimiter): boolean {
  const text = cells.join(delimiter);
  return text.includes('\n') && text.split('\n').every((line) => line.split(delimiter).length === columnCount);
}

/** Flags the rows whose cells do not line up with `referenceCells`: the header, or else the first row. */
export function flagMalformedRows(
  rows: readonly EntryRow[],
  referenceCells: readonly string[],
  mapping: ColumnMapping,
  delimiter: Delimiter,
): EntryRow[] {
  const columnCount = referenceCells.length;
  const lastMappedIndex = Math.max(...Object.values(mapping).map((index) => index ?? 0));
  const hasExtraCells = ({ cells }: EntryRow): boolean => cells.length > columnCount;
  const isReferenceShort = isMajority(rows, hasExtraCells);

  const hasSplitCell = ({ cells }: EntryRow): boolean => {
    // An unquoted "Pryce, Owen" leaves a cell that starts with a space.
    const isContinuation = (cell: string, index: number): boolean =>
      index > 0 && /^ \S/.test(cell) && !referenceCells.at(1)?.startsWith(' ');
    if (cells.slice(0, lastMappedIndex + 2).some(isContinuation)) return true;
    return !isReferenceShort && lastMappedIndex === columnCount - 1 && cells.slice(columnCount).some(hasText);
  };

  return rows.map((row) => {
    if (row.flag) return row;
    if (hasMergedLines(row, columnCount, delimiter)) return { ...row, flag: UNCLOSED_QUOTE_FLAG };
    return hasExtraCells(row) && hasSplitCell(row) ? { ...row, flag: 'more cells than there are columns' } : row;
  });
}
