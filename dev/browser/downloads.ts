import type { DocumentService, PhotoLibrary } from '@/services/bindings';

import { fetchBlob } from './fetch-blob';
import { findFileName } from './file-storage';

function downloadFile(uri: string, fileName = 'gyeol'): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const photoLibrary: PhotoLibrary = {
  saveImage(localUri) {
    downloadFile(localUri, findFileName(localUri));
    return Promise.resolve('saved');
  },
};

/** A page cannot write a PDF, so a printed document stays HTML, and sharing it opens the print dialog. */
export const documentService: DocumentService = {
  printToPdf(html) {
    const pageStyle = '<style>@page { size: A4; }</style>';
    return Promise.resolve(
      URL.createObjectURL(new Blob([html, pageStyle], { type: 'text/html;charset=utf-8' })),
    );
  },

  async shareFile(localUri) {
    const { type } = await fetchBlob(localUri);
    if (!type.startsWith('text/html')) {
      downloadFile(localUri, findFileName(localUri));
      return;
    }
    const printWindow = window.open(localUri);
    printWindow?.addEventListener('load', () => printWindow.print());
  },

  openPdf(localUri) {
    window.open(localUri);
    return Promise.resolve();
  },
};
