import { applyImport } from '@/core/import/applyImport';
import type { ImportPreview } from '@/core/import/importPreview';
import * as classes from '@/core/regatta/classes';
import * as competitors from '@/core/regatta/competitors';
import type { Division } from '@/types';
import { getById } from '@/utils/collections';
import { formatCount } from '@/utils/text';

import { changeRegatta, getRegatta } from '../regattas';
import type { Runtime } from '../runtime';
import { showToast } from '../toasts';
import { clearUndoHistory } from '../undoHistory';

/** Adds a class, or with `classId` edits one. */
export function saveClass(runtime: Runtime, eventId: string, input: classes.ClassInput, classId?: string): void {
  const previous = getRegatta(runtime, eventId).event.classes.find(({ id }) => id === classId);
  changeRegatta(runtime, eventId, (regatta, { createId }) =>
    classes.putClass(regatta, { id: classId ?? createId(), ...input }),
  );
  if (previous && input.maxRaces < previous.maxRaces) clearUndoHistory(runtime, eventId);
}

export function deleteClass(runtime: Runtime, eventId: string, classId: string): void {
  changeRegatta(runtime, eventId, (regatta) => classes.deleteClass(regatta, classId));
  clearUndoHistory(runtime, eventId);
}

/** Adds a division, or with `divisionId` renames one. */
export function saveDivision(
  runtime: Runtime,
  eventId: string,
  input: Omit<Division, 'id'>,
  divisionId?: string,
): void {
  changeRegatta(runtime, eventId, (regatta, { createId }) =>
    classes.putDivision(regatta, { id: divisionId ?? createId(), ...input }),
  );
}

export function deleteDivision(runtime: Runtime, eventId: string, divisionId: string): void {
  changeRegatta(runtime, eventId, (regatta) => classes.deleteDivision(regatta, divisionId));
}

export function addCompetitor(runtime: Runtime, eventId: string, input: competitors.CompetitorInput): void {
  changeRegatta(runtime, eventId, (regatta, context) =>
    competitors.addCompetitors(regatta, [competitors.createCompetitor(input, context)]),
  );
}

export function updateCompetitor(
  runtime: Runtime,
  eventId: string,
  competitorId: string,
  input: competitors.CompetitorInput,
): void {
  const previous = getById(getRegatta(runtime, eventId).event.competitors, competitorId);
  changeRegatta(runtime, eventId, (regatta) => competitors.updateCompetitor(regatta, competitorId, input));
  if (input.classId !== previous.classId) clearUndoHistory(runtime, eventId);
}

export function deleteCompetitor(runtime: Runtime, eventId: string, competitorId: string): void {
  changeRegatta(runtime, eventId, (regatta) => competitors.deleteCompetitor(regatta, competitorId));
  clearUndoHistory(runtime, eventId);
}

export function importCompetitors(runtime: Runtime, eventId: string, preview: ImportPreview): void {
  changeRegatta(runtime, eventId, (regatta, context) => applyImport(regatta, preview, context));
  showToast(runtime, `Added ${formatCount(preview.readyCount, 'competitor')}`);
}
