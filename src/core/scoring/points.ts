import type { FinishPosition } from '@/types';

/** Formats 45 tenths as "4.5" and 40 tenths as "4". */
export function formatPoints(pointsTenths: number): string {
  return String(pointsTenths / 10);
}

/** Formats 45 tenths as "4.5 points" and 10 tenths as "1 point". */
export function formatPointsWithUnit(pointsTenths: number): string {
  return `${formatPoints(pointsTenths)} ${pointsTenths === 10 ? 'point' : 'points'}`;
}

/** Formats a race score as in a series table, where a discarded score is in brackets. */
export function formatRacePoints(pointsTenths: number, isDiscarded: boolean): string {
  return isDiscarded ? `(${formatPoints(pointsTenths)})` : formatPoints(pointsTenths);
}

/** Parses "4", "4.5" or "4,5", from 0 to 9999.9, as tenths. Returns null for any other text. */
export function parsePoints(text: string): number | null {
  const match = /^(\d{1,4})(?:[.,](\d))?$/.exec(text.trim());
  return match ? Number(match[1]) * 10 + Number(match[2] ?? 0) : null;
}

/** RRS A5.2: one more than the number of entries. */
export function getNonFinisherTenths(entryCount: number): number {
  return (entryCount + 1) * 10;
}

/** RRS A7: boats in a dead heat score the mean of the places that they share. */
export function getPlaceTenths({ scoredPlace, tiedBoatCount }: FinishPosition): number {
  return scoredPlace * 10 + (tiedBoatCount - 1) * 5;
}
