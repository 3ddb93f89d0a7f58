import { collapseWhitespace } from '@/utils/text';

import type { EntryRow } from './entryTable';

/** Soft hyphens, zero-width spaces and direction marks, which web pages and messengers leave in copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]+/g;
const NON_LATIN_OR_DOUBLE_SPACE = /[^ -~À-ſ]| {2}/;

export function cleanCell(cell: string): string {
  // Most cells need only trimming, and Unicode normalization is slow.
  if (!NON_LATIN_OR_DOUBLE_SPACE.test(cell)) return cell.trim();
  const text = cell.replace(INVISIBLE_CHARACTERS, '').replace(FULL_WIDTH_ASCII, (match) => match.normalize('NFKC'));
  return collapseWhitespace(text).normalize('NFC');
}

/** Returns the cleaned text of a cell, or '' when `columnIndex` is null or beyond the row. */
export function getCellText(row: EntryRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : cleanCell(row.cells[columnIndex] ?? '');
}

export function hasText(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** True when more than half of `items` match. */
export function isMajority<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): boolean {
  return items.filter(isMatch).length * 2 > items.length;
}
