import { createElement, type ReactElement } from 'react';

import type { AppServices, HtmlViewProps } from '@/services/appServices';
import { phoneServices } from '@/services/phoneServices';

import { browserBackupFiles } from './browserBackupFiles';
import { browserDocuments } from './browserDocuments';

function IframeHtmlView({ html }: HtmlViewProps): ReactElement {
  return createElement('iframe', { title: 'Preview', srcDoc: html, sandbox: '', style: { flex: 1, border: 0 } });
}

function doNothing(): void {}

/** The phone's services, with a stand-in for each module that a browser lacks. */
export const browserServices: AppServices = {
  ...phoneServices,
  backupFiles: browserBackupFiles,
  documents: browserDocuments,
  device: {
    ...phoneServices.device,
    vibrate: doNothing,
    setRotationAllowed: doNothing,
    keepScreenAwake: () => doNothing,
  },
  HtmlView: IframeHtmlView,
};
