import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService, SharedMimeType } from '../bindings';
import { PAGE_MARGIN_POINTS } from '../exports/document-styles';

/** In points, at 72 to the inch. */
const A4_SIZE = { width: 595, height: 842 };

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet':
    'org.openxmlformats.spreadsheetml.sheet',
};

export const documentService: DocumentService = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: IOS_MARGINS });
    return uri;
  },
  shareFile: (localUri, mime) =>
    shareAsync(localUri, { mimeType: mime, UTI: UNIFORM_TYPE_IDENTIFIERS[mime] }),
  openPdf: (localUri) => new File(localUri).preview({ mimeType: 'application/pdf' }),
};
