import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentServices } from '../appServices';

/** In points, at 72 to the inch. */
const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
/** 12 mm in points. iOS takes the margins from here, Android from the document's @page rule. */
const PAGE_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

const TYPE_IDENTIFIERS_BY_MIME_TYPE = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

async function shareFile(file: File, mimeType: keyof typeof TYPE_IDENTIFIERS_BY_MIME_TYPE): Promise<void> {
  await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS_BY_MIME_TYPE[mimeType] });
}

/** iOS rejects printAsync with this code when the officer closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const documents: DocumentServices = {
  async pickFile() {
    // Sailwave's .blw has no MIME type, and Android reports several types for CSV.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    if (!assets) return null;
    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    return { name, byteCount: size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareFile(file, mimeType);
  },

  async sharePdf(fileName, html, paperSize) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZES[paperSize], margins: PAGE_MARGINS, textZoom: 100 });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareFile(file, 'application/pdf');
  },

  async printHtml(html, paperSize) {
    try {
      await printAsync({ html, ...PAGE_SIZES[paperSize], margins: PAGE_MARGINS });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
