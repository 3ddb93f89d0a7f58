import { formatPoints, formatRacePoints } from '@/core/scoring/points';
import type { ScoreRow } from '@/types';

import { RANK_COLUMN_WIDTH } from '../tableParts';

/** The widths of a series table. The race columns and Total scroll within a viewport between Competitor and Net. */
export interface SeriesLayout {
  raceColumnWidth: number;
  sumColumnWidth: number;
  viewportWidth: number;
  scrollContentWidth: number;
}

const DIGIT_WIDTH = 8.5;
const SAIL_ID_CHARACTER_WIDTH = 9.6;
const MIN_RACE_COLUMN_WIDTH = 36;
const PREFERRED_COLUMN_WIDTH = 48;
const MIN_NAME_WIDTH = 100;
const TIE_ICON_WIDTH = 22;

function getLongestLength(rows: readonly ScoreRow[], getTexts: (row: ScoreRow) => string[]): number {
  return rows.reduce((length, row) => Math.max(length, ...getTexts(row).map((text) => text.length)), 0);
}

export function getSeriesLayout(rows: readonly ScoreRow[], tableWidth: number, textScale: number): SeriesLayout {
  const raceCount = rows[0].raceScores.length;
  const sailIdLength = getLongestLength(rows, ({ entry }) => [entry.sailId]);
  const sumLength = getLongestLength(rows, (row) => [formatPoints(row.totalTenths), formatPoints(row.netTenths)]);
  const scoreLength = getLongestLength(rows, (row) =>
    row.raceScores.map((score, index) => formatRacePoints(score.pointsTenths, row.discarded[index])),
  );

  const nameWidth = Math.max(MIN_NAME_WIDTH, sailIdLength * SAIL_ID_CHARACTER_WIDTH * textScale + TIE_ICON_WIDTH);
  const competitorWidth = Math.min(RANK_COLUMN_WIDTH + nameWidth, tableWidth / 2);
  const sumColumnWidth = Math.max(PREFERRED_COLUMN_WIDTH, sumLength * DIGIT_WIDTH * textScale + 14);
  const availableWidth = tableWidth - competitorWidth - sumColumnWidth;

  // The columns are narrowed only when that lets every race fit without scrolling.
  const minRaceColumnWidth = Math.max(MIN_RACE_COLUMN_WIDTH, scoreLength * DIGIT_WIDTH * textScale);
  const preferredRaceColumnWidth = Math.max(PREFERRED_COLUMN_WIDTH, minRaceColumnWidth);
  const fittingWidth = Math.floor((availableWidth - sumColumnWidth) / raceCount);
  const raceColumnWidth =
    fittingWidth >= minRaceColumnWidth ? Math.min(fittingWidth, preferredRaceColumnWidth) : preferredRaceColumnWidth;

  const scrollContentWidth = raceCount * raceColumnWidth + sumColumnWidth;
  return {
    raceColumnWidth,
    sumColumnWidth,
    scrollContentWidth,
    viewportWidth: Math.min(availableWidth, scrollContentWidth),
  };
}
