import type { DocumentService, SharedMimeType } from '@/services/bindings';

import type { MemoryFileStorage } from './memory-file-storage';

export class FakeDocumentService implements DocumentService {
  readonly printedDocuments: { html: string }[] = [];
  readonly sharedFiles: { uri: string; mime: SharedMimeType; content: Buffer }[] = [];
  readonly openedPdfUris: string[] = [];

  constructor(private readonly fileStorage: MemoryFileStorage) {}

  printToPdf(html: string): Promise<string> {
    this.printedDocuments.push({ html });
    return Promise.resolve(`file:///printed/${this.printedDocuments.length}.pdf`);
  }

  shareFile(localUri: string, mime: SharedMimeType): Promise<void> {
    this.sharedFiles.push({ uri: localUri, mime, content: this.fileStorage.readUri(localUri) });
    return Promise.resolve();
  }

  openPdf(localUri: string): Promise<void> {
    this.openedPdfUris.push(localUri);
    return Promise.resolve();
  }
}
