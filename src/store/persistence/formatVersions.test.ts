// The fixtures are data as a release wrote it. Every later version must open them, so they are never edited.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseEventFile } from '@/core/eventFile/eventFile';

import { loadStoredState } from './loadStoredState';
import { getScoresBySailId } from '../../../dev/testing/coreSupport';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { EVENT_ID } from '../../../dev/testing/storeSupport';

const EXPECTED_SCORES = { A: '(2)SCP 1 1', B: '2.5 5DNE (3)', C: '2.5 2.5RDG (5)DNF', D: '4 3.5MAN (5)DNC' };

const readFixture = (fileName) => readFileSync(path.join(__dirname, '../../../dev/fixtures', fileName));

describe('format version 1', () => {
  const loadFixture = () =>
    loadStoredState(new MemoryStorage(Object.entries(JSON.parse(readFixture('storage-v1.json')))));

  it('opens a stored event', async () => {
    expect(getScoresBySailId((await loadFixture()).regattasByEventId[EVENT_ID])).toEqual(EXPECTED_SCORES);
  });

  it('opens the stored settings and sharing records', async () => {
    expect(await loadFixture()).toMatchObject({
      settings: { clubName: 'Estuary SC' },
      publisher: { revision: 1 },
      publications: [
        { kind: 'upload', status: 'sent' },
        { kind: 'email', status: 'pending' },
      ],
      unreadableKeys: [],
    });
  });

  it('opens an event file', () => {
    expect(getScoresBySailId(parseEventFile(readFixture('event-v1.fleetline.json')).regatta)).toEqual(EXPECTED_SCORES);
  });
});
