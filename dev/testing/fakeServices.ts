import { createElement, type ReactElement } from 'react';

import type { AppServices, HtmlViewProps } from '@/services/appServices';
import type { Regatta } from '@/types';

import { FakeApi } from '../fakeApi';
import { FakeDevice } from './FakeDevice';
import { FakeDocuments, MemoryFileStore } from './fakeFiles';
import { MemoryStorage } from './MemoryStorage';
import { storeRegattas } from '../samples/storeRegattas';

export interface FakeServices extends AppServices {
  storage: MemoryStorage;
  backupFiles: MemoryFileStore;
  documents: FakeDocuments;
  device: FakeDevice;
  publishApi: FakeApi;
}

function FakeHtmlView({ html }: HtmlViewProps): ReactElement {
  return createElement('HtmlView', { testID: 'html view', html });
}

/** Returns a phone whose storage holds `regattas`. */
export async function createFakeServices(regattas: readonly Regatta[] = []): Promise<FakeServices> {
  const storage = new MemoryStorage();
  await storeRegattas(storage, regattas);
  return {
    storage,
    backupFiles: new MemoryFileStore(),
    documents: new FakeDocuments(),
    device: new FakeDevice(),
    publishApi: new FakeApi(),
    HtmlView: FakeHtmlView,
    appVersion: '1.2.3',
    defaultResultsSiteUrl: 'https://results.club.example',
  };
}
