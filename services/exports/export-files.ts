import type { CallableOutput } from '@/domain/callables';
import { CodedError } from '@/domain/errors';
import { getThumbnailPath } from '@/domain/storage-paths';

import type { AppBindings, SharedMimeType } from '../bindings';
import { getImageUri } from '../media-uri';

type ExportBindings = Pick<AppBindings, 'fileStorage' | 'mediaStore' | 'documentService'>;

const IMAGE_DIRECTORY = 'export-images/';
/** Holds the latest export only. It outlives the share sheet, because the receiving app may read it later. */
export const EXPORT_DIRECTORY = 'exports/';

/** Returns the thumbnails of `imagePaths` as data URIs, by path. One that cannot be loaded has no entry. */
export async function loadEmbeddedImages(
  { fileStorage, mediaStore }: ExportBindings,
  imagePaths: readonly string[],
): Promise<Map<string, string>> {
  const results = await Promise.allSettled(
    imagePaths.map(async (path, index) => {
      const key = `${IMAGE_DIRECTORY}${index}.jpg`;
      await fileStorage.importFile(await getImageUri(mediaStore, getThumbnailPath(path)), key);
      return [path, `data:image/jpeg;base64,${await fileStorage.readBase64(key)}`] as const;
    }),
  );
  await fileStorage.remove(IMAGE_DIRECTORY);
  return new Map(results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])));
}

async function shareExport(
  { fileStorage, documentService }: ExportBindings,
  fileName: string,
  mime: SharedMimeType,
  writeFile: (key: string) => Promise<void>,
): Promise<void> {
  const key = EXPORT_DIRECTORY + fileName;
  await fileStorage.remove(EXPORT_DIRECTORY);
  await writeFile(key);
  const uri = await fileStorage.getUri(key);
  if (uri === null)
    throw new CodedError('unknown', `No file exists at the key "${key}" after it was written.`);
  await documentService.shareFile(uri, mime);
}

/** Prints `html`, and shares the PDF as `fileName` in place of the random name that printing gives it. */
export async function sharePdf(bindings: ExportBindings, html: string, fileName: string): Promise<void> {
  const printedUri = await bindings.documentService.printToPdf(html);
  await shareExport(bindings, fileName, 'application/pdf', (key) =>
    bindings.fileStorage.importFile(printedUri, key),
  );
}

export function shareWorkbook(
  bindings: ExportBindings,
  { fileName, base64 }: CallableOutput<'exportWorkbook'>,
): Promise<void> {
  const mime = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  return shareExport(bindings, fileName, mime, (key) => bindings.fileStorage.writeBase64(key, base64));
}
