import type { AdjustmentInput, RaceRef, Regatta, ScoreRow, Standings } from '@/types';

import { scoreSeries } from './scoreSeries';
import { addAdjustments } from '../regatta/adjustments';
import { updateRace } from '../regatta/races';

export interface AdjustmentPreview {
  /** The class's standings as they will be once the adjustment is saved. */
  standings: Standings;
  /** How many other boats get another race score or rank. */
  otherChangedCount: number;
}

function hasRowChanged(before: ScoreRow | undefined, after: ScoreRow): boolean {
  return (
    before?.rank !== after.rank ||
    before.raceScores.some((score, index) => score.pointsTenths !== after.raceScores[index].pointsTenths)
  );
}

/** Scores the series with `input` added, and compares it with `currentStandings`. */
export function previewAdjustment(
  regatta: Regatta,
  currentStandings: Standings,
  raceRef: RaceRef,
  input: Omit<AdjustmentInput, 'reason'>,
): AdjustmentPreview {
  const context = { now: 0, createId: () => 'preview' };
  const adjusted = updateRace(regatta, raceRef, (race) => addAdjustments(race, [{ ...input, reason: '' }], context));
  const standings = scoreSeries(adjusted, raceRef.classId);
  const currentRowsByCompetitorId = new Map(currentStandings.rows.map((row) => [row.entry.competitorId, row]));
  const otherChangedRows = standings.rows.filter(
    (row) =>
      row.entry.competitorId !== input.competitorId &&
      hasRowChanged(currentRowsByCompetitorId.get(row.entry.competitorId), row),
  );
  return { standings, otherChangedCount: otherChangedRows.length };
}
