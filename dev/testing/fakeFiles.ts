import type { DocumentServices, FileStore, PickedFile, SharedTextFile } from '@/services/appServices';

export class MemoryFileStore implements FileStore {
  readonly textsByFileName = new Map<string, string>();

  async listFileNames(): Promise<string[]> {
    return [...this.textsByFileName.keys()];
  }

  async readFile(fileName: string): Promise<Uint8Array> {
    return Uint8Array.from(Buffer.from(this.textsByFileName.get(fileName) ?? ''));
  }

  async writeFile(fileName: string, text: string): Promise<void> {
    this.textsByFileName.set(fileName, text);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.textsByFileName.delete(fileName);
  }
}

export class FakeDocuments implements DocumentServices {
  /** What the file picker returns. Null is a cancellation. */
  pickedFile: PickedFile | null = null;
  readonly sharedFiles: SharedTextFile[] = [];
  readonly printJobs: { html: string; paperSize: string; pdfFileName?: string }[] = [];

  offerFile(name: string, content: string | Uint8Array): void {
    const bytes = Uint8Array.from(Buffer.from(content));
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async shareTextFile(file: SharedTextFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async sharePdf(pdfFileName: string, html: string, paperSize: string): Promise<void> {
    this.printJobs.push({ html, paperSize, pdfFileName });
  }

  async printHtml(html: string, paperSize: string): Promise<void> {
    this.printJobs.push({ html, paperSize });
  }
}
