import { formatPoints, formatRacePoints } from '@/core/scoring/points';
import type { ScoreRow } from '@/types';

import { RANK_COLUMN_WIDTH } from '../tableParts';

/** The widths of a series table. The races and Total are equal columns, which scroll between Competitor and Net. */
export interface SeriesLayout {
  columnWidth: number;
  netColumnWidth: number;
  /** A whole number of columns, since a partly hidden score would read as another number. */
  viewportWidth: number;
  scrollContentWidth: number;
}

const DIGIT_WIDTH = 8.5;
const SAIL_ID_CHARACTER_WIDTH = 9.6;
const MIN_COLUMN_WIDTH = 36;
const MIN_SCROLLING_COLUMN_WIDTH = 44;
const PREFERRED_COLUMN_WIDTH = 48;
const MIN_NAME_WIDTH = 100;
const TIE_ICON_WIDTH = 22;

function getLongestLength(rows: readonly ScoreRow[], getTexts: (row: ScoreRow) => string[]): number {
  return rows.reduce((length, row) => Math.max(length, ...getTexts(row).map((text) => text.length)), 0);
}

export function getSeriesLayout(rows: readonly ScoreRow[], tableWidth: number, textScale: number): SeriesLayout {
  const columnCount = rows[0].raceScores.length + 1;
  const sailIdLength = getLongestLength(rows, ({ entry }) => [entry.sailId]);
  const sumLength = getLongestLength(rows, (row) => [formatPoints(row.totalTenths), formatPoints(row.netTenths)]);
  const scoreLength = getLongestLength(rows, (row) =>
    row.raceScores.map((score, index) => formatRacePoints(score.pointsTenths, row.discarded[index])),
  );

  const nameWidth = Math.max(MIN_NAME_WIDTH, sailIdLength * SAIL_ID_CHARACTER_WIDTH * textScale + TIE_ICON_WIDTH);
  const competitorWidth = Math.min(RANK_COLUMN_WIDTH + nameWidth, tableWidth / 2);
  const netColumnWidth = Math.max(PREFERRED_COLUMN_WIDTH, sumLength * DIGIT_WIDTH * textScale + 14);
  const availableWidth = tableWidth - competitorWidth - netColumnWidth;

  // The columns are narrowed only when that lets all of them fit without scrolling.
  const minColumnWidth = Math.max(MIN_COLUMN_WIDTH, Math.max(scoreLength, sumLength + 1) * DIGIT_WIDTH * textScale);
  const scrollingColumnCount = Math.max(
    1,
    Math.floor(availableWidth / Math.max(MIN_SCROLLING_COLUMN_WIDTH, minColumnWidth)),
  );
  const visibleColumnCount = columnCount * minColumnWidth <= availableWidth ? columnCount : scrollingColumnCount;
  const columnWidth = Math.min(availableWidth / visibleColumnCount, Math.max(PREFERRED_COLUMN_WIDTH, minColumnWidth));
  return {
    columnWidth,
    netColumnWidth,
    viewportWidth: visibleColumnCount * columnWidth,
    scrollContentWidth: columnCount * columnWidth,
  };
}
