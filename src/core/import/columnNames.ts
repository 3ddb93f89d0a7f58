import { cleanCell, hasText } from './cells';
import type { EntryRow } from './entryTable';
import { MAX_COLUMN_COUNT } from './importLimits';

const MAX_COLUMN_NAME_LENGTH = 40;

/** Returns the number of cells without the trailing empty ones. */
function countUsedCells(cells: readonly string[]): number {
  let cellCount = Math.min(cells.length, MAX_COLUMN_COUNT);
  while (cellCount > 0 && !hasText(cells[cellCount - 1])) cellCount -= 1;
  return cellCount;
}

/** Returns a unique, displayable name for each column up to the last one with a header or a value. */
export function createColumnNames(headerCells: readonly string[], rows: readonly EntryRow[]): string[] {
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, countUsedCells(row.cells)),
    countUsedCells(headerCells),
  );
  const names = new Set<string>();
  for (let index = 0; index < columnCount; index += 1) {
    const label = cleanCell(headerCells[index] ?? '') || `Column ${index + 1}`;
    let name = label.length > MAX_COLUMN_NAME_LENGTH ? `${label.slice(0, MAX_COLUMN_NAME_LENGTH - 1)}…` : label;
    while (names.has(name)) name = `${name} (column ${index + 1})`;
    names.add(name);
  }
  return [...names];
}
