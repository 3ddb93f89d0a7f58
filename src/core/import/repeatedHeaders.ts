import { type Header, parseHeader } from './detectColumns';
import type { EntryRow } from './entryTable';

/** For each column of `firstHeader`, returns the index of the same column under `laterHeader`, or -1. */
function matchColumns(firstHeader: Header, laterHeader: Header): number[] {
  const getColumnKeys = ({ row, kinds }: Header): string[] => kinds.map((kind, index) => kind ?? row.cells[index]);
  const firstKeys = getColumnKeys(firstHeader);
  const laterKeys = getColumnKeys(laterHeader);
  const getNamePart = (key: string): string => key.replace(/^(?:helm|sailor|owner)\./, '');
  return firstKeys.map((key, index) => {
    if (laterKeys[index] === key) return index;
    if (laterKeys.includes(key)) return laterKeys.indexOf(key);
    // One table can say "Helm" where another says "Name".
    return laterKeys.findIndex((other) => !firstKeys.includes(other) && getNamePart(other) === getNamePart(key));
  });
}

/** Flags each repetition of `header`, and puts the cells of the table below it in the column order of `header`. */
export function alignRepeatedTables(header: Header, rows: readonly EntryRow[]): EntryRow[] {
  const normalizeCell = (cell = ''): string => cell.trim().toLowerCase();
  const labelIndexes = header.kinds.flatMap((kind, index) => (kind === null || kind === 'genericNumber' ? [] : index));
  // Matching each cell of each row against the vocabulary would be slow, so a row must first share a label.
  const hasSharedLabel = ({ cells }: EntryRow): boolean =>
    labelIndexes.some((index) => cells.includes(header.row.cells[index])) ||
    normalizeCell(cells[labelIndexes[0]]) === normalizeCell(header.row.cells[labelIndexes[0]]);
  const minMatchCount = Math.min(2, labelIndexes.length);

  let sourceIndexes: number[] | null = null;
  return rows.map((row) => {
    const candidate = hasSharedLabel(row) ? parseHeader(row) : null;
    const columnIndexes = candidate ? matchColumns(header, candidate) : [];
    if (candidate && labelIndexes.filter((index) => columnIndexes[index] !== -1).length >= minMatchCount) {
      sourceIndexes = labelIndexes.every((index) => columnIndexes[index] === index) ? null : columnIndexes;
      return { ...row, flag: 'repeats the column names' };
    }
    return sourceIndexes ? { ...row, cells: sourceIndexes.map((index) => row.cells[index] ?? '') } : row;
  });
}
