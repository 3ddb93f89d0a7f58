import { renderScoreboardHtml, type ScoreboardOptions } from '@/core/reports/renderScoreboardHtml';

import { getRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { selectSharing } from './publicationRecords';

export function renderCurrentScoreboard(
  runtime: Runtime,
  eventId: string,
  medium: ScoreboardOptions['medium'],
): string {
  const state = runtime.store.getState();
  const { isFinal } = selectSharing(state, eventId);
  return renderScoreboardHtml(getRegatta(runtime, eventId), {
    clubName: state.settings.clubName,
    isFinal,
    now: Date.now(),
    medium,
  });
}
