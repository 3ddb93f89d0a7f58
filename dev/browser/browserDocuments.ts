import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentServices } from '@/services/appServices';

/** The browser's print dialog also saves a PDF. */
async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

export const browserDocuments: DocumentServices = {
  async pickFile() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0].file;
    if (!file) return null;
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  sharePdf: (_fileName, html) => printHtml(html),
  printHtml,
};
