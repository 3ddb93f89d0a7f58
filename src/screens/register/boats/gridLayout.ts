import { splitSailId } from '@/core/regatta/sailIds';
import type { Entry } from '@/types';
import { groupBy } from '@/utils/collections';

export interface GridTile {
  entry: Entry;
  /** The sail number, or the whole sail ID when it has no digit. */
  label: string;
  /** The letters before the number, when another boat has the same number. */
  letters: string;
}

const MIN_TILE_WIDTH = 60;
const TILE_PADDING = 14;
const CHARACTER_WIDTH = 11.5;
/** A longer label is set smaller, on two lines. */
export const MAX_SINGLE_LINE_LENGTH = 8;

export function createGridTiles(entries: readonly Entry[]): GridTile[] {
  const splitEntries = entries.map((entry) => ({ entry, ...splitSailId(entry.sailId) }));
  const entriesByDigits = groupBy(splitEntries, ({ digits }) => digits);
  return splitEntries.map(({ entry, prefix, digits, suffix }) => {
    if (digits === '') return { entry, label: entry.sailId, letters: '' };
    const isNumberShared = entriesByDigits.get(digits)?.length !== 1;
    return { entry, label: digits + suffix, letters: isNumberShared ? prefix.trim() : '' };
  });
}

export function getGridColumnCount(tiles: readonly GridTile[], availableWidth: number, textScale: number): number {
  const longestLength = tiles.reduce((length, { label }) => Math.max(length, label.length), 0);
  const labelWidth = Math.min(longestLength, MAX_SINGLE_LINE_LENGTH) * CHARACTER_WIDTH * textScale;
  return Math.max(1, Math.floor(availableWidth / Math.max(MIN_TILE_WIDTH, labelWidth + TILE_PADDING)));
}
