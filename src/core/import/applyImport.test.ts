import type { ChangeContext, Regatta } from '@/types';

import { applyImport } from './applyImport';
import { buildImportPreview } from './importPreview';
import { parseTable } from './parseTable';
import { buildRegatta } from '../../../dev/samples/buildRegatta';

const REGATTA = buildRegatta({ classes: [{ name: 'ILCA 6', competitors: [{ sailId: '1', divisionName: 'Youth' }] }] });

function createContext(): ChangeContext {
  let idCount = 0;
  return { now: 1000, createId: () => `id${(idCount += 1)}` };
}

function buildPreview(regatta: Regatta, lines: string) {
  const table = parseTable(`Sail,Name,Class,Division\n${lines}`);
  return buildImportPreview(table, table.mapping, regatta.event, null);
}

const importLines = (regatta: Regatta, lines: string) =>
  applyImport(regatta, buildPreview(regatta, lines), createContext());

describe('applyImport', () => {
  it('adds only the ready rows', () => {
    const { event } = importLines(REGATTA, '12,Ann Lee,ILCA 6\n12,Bo Ek,ILCA 6');

    expect(event.competitors.map(({ name }) => name)).toEqual(['Helm 1', 'Ann Lee']);
  });

  it('uses an existing class and division whatever their case', () => {
    const { event } = importLines(REGATTA, '12,Ann Lee,ilca 6,YOUTH');

    expect(event.competitors[1]).toMatchObject({ classId: 'class1', divisionId: 'class1-division1' });
  });

  it('creates a new class and division once for all their rows', () => {
    const { event } = importLines(buildRegatta({ classes: [] }), '12,Ann Lee,Solo,Gold\n13,Bo Ek,SOLO,gold');

    expect(event).toMatchObject({
      classes: [{ id: 'id1', name: 'Solo' }],
      divisions: [{ id: 'id2', classId: 'id1', name: 'Gold' }],
      competitors: [
        { classId: 'id1', divisionId: 'id2' },
        { classId: 'id1', divisionId: 'id2' },
      ],
    });
  });

  it('changes nothing when a list is imported twice', () => {
    const regatta = importLines(REGATTA, '12,Ann Lee,Solo');

    expect(importLines(regatta, '12,Ann Lee,Solo')).toBe(regatta);
  });

  it('throws when a ready row has no class', () => {
    expect(() => importLines(REGATTA, '12,Ann Lee,Solo\n13,Bo Ek')).toThrow('row 3 has no className');
  });

  it('throws when one preview is applied twice', () => {
    const preview = buildPreview(REGATTA, '12,Ann Lee,Solo');
    const regatta = applyImport(REGATTA, preview, createContext());

    expect(() => applyImport(regatta, preview, createContext())).toThrow('stale preview');
  });

  it('does not mutate its input', () => {
    const regatta = buildRegatta({ classes: [] });

    importLines(regatta, '12,Ann Lee,Solo,Gold');

    expect(regatta).toEqual(buildRegatta({ classes: [] }));
  });
});
