import { CodedError } from '@/domain/errors';
import { sanitizeFileName } from '@/domain/file-name';

import type { AppBindings, FileStorage } from './bindings';
import { getImageUri } from './media-uri';

const IMAGE_DIRECTORY = 'saving-images/';
/** Holds the latest PDF only. It outlives the call, because the phone's viewer reads it later. */
export const PDF_DIRECTORY = 'opened-pdf/';
const MAX_BASE_NAME_LENGTH = 60;

async function importToUri(fileStorage: FileStorage, sourceUri: string, key: string): Promise<string> {
  await fileStorage.importFile(sourceUri, key);
  const uri = await fileStorage.getUri(key);
  if (uri === null) throw new CodedError('unknown', `No file exists at the key "${key}" after its import`);
  return uri;
}

/** Copies the image at `path` to the phone's photos. An image that is in the cache needs no connection. */
export async function saveImageToPhotos(
  { fileStorage, mediaStore, photoLibrary }: Pick<AppBindings, 'fileStorage' | 'mediaStore' | 'photoLibrary'>,
  path: string,
): Promise<'saved' | 'permission-denied'> {
  const extension = /\.(png|webp|gif|heic)(?:$|[?#])/i.exec(path)?.[1] ?? 'jpg';
  const key = `${IMAGE_DIRECTORY}gyeol-${Date.now()}.${extension}`;
  try {
    const localUri = await importToUri(fileStorage, await getImageUri(mediaStore, path), key);
    return await photoLibrary.saveImage(localUri);
  } finally {
    await fileStorage.remove(key);
  }
}

/** `fileName` as one path segment that ends with `.pdf`. */
export function toPdfFileName(fileName: string): string {
  return `${sanitizeFileName(fileName.replace(/\.pdf$/i, ''), MAX_BASE_NAME_LENGTH)}.pdf`;
}

/** Downloads the PDF at `path`, replacing the one opened before, and shows it under `fileName`. */
export async function openStoredPdf(
  {
    fileStorage,
    mediaStore,
    documentService,
  }: Pick<AppBindings, 'fileStorage' | 'mediaStore' | 'documentService'>,
  path: string,
  fileName: string,
): Promise<void> {
  const url = await mediaStore.getUrl(path);
  await fileStorage.remove(PDF_DIRECTORY);
  await documentService.openPdf(await importToUri(fileStorage, url, PDF_DIRECTORY + toPdfFileName(fileName)));
}
