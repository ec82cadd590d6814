import { attemptAsync } from 'es-toolkit';

import { createFilePaths, listFilePaths, type Attachment } from '@/domain/attachment';
import { LIMITS } from '@/domain/limits';
import type { MediaItem, MediaKind, MediaMimeType } from '@/domain/media';
import { getThumbnailPath } from '@/domain/storage-paths';
import { normalizeSingleLineText } from '@/domain/text';

import type { AppBindings, PickedFile } from '../bindings';
import { createId } from '../firebase/create-id';

const IMAGE_OPTIONS = { maxLongEdge: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS = { maxLongEdge: 720, quality: 0.7 };

export type RefusalReason = 'empty' | 'tooLarge' | 'unreadable' | 'notSaved' | 'tooMany';

export interface ImportTarget {
  prefix: string;
  kind: MediaKind;
  mime: MediaMimeType;
}

type FileBindings = Pick<AppBindings, 'firebase' | 'fileStorage' | 'imageProcessor' | 'mediaStore'>;

function getLocalKey(storagePath: string): string {
  return `drafts/${storagePath}`;
}

function normalizeFileName(fileName: string | null): string | null {
  const name = normalizeSingleLineText(fileName ?? '');
  return name === '' ? null : name.slice(-LIMITS.fileNameLength);
}

/** Moves the files of drafts between a picker, the app's own storage and the media store. */
export class AttachmentFiles {
  constructor(private readonly bindings: FileBindings) {}

  getLocalUri(storagePath: string): Promise<string | null> {
    return this.bindings.fileStorage.getUri(getLocalKey(storagePath));
  }

  /** Compresses `file` and copies it to app storage, because a picker's own copy may be gone after a restart. */
  async importPickedFile(
    file: PickedFile,
    { prefix, kind, mime }: ImportTarget,
  ): Promise<Attachment | RefusalReason> {
    if (file.byteLength === 0) return 'empty';
    if (mime === 'application/pdf' && file.byteLength > LIMITS.pdfBytes) return 'tooLarge';

    const paths = createFilePaths(prefix, createId(this.bindings.firebase), mime);
    const item = {
      ...paths,
      kind,
      mime,
      width: null,
      height: null,
      fileName: normalizeFileName(file.fileName),
    };
    try {
      const result =
        mime === 'image/jpeg' ? await this.importImage(file, item) : await this.importPdf(file, item);
      return result === null
        ? 'unreadable'
        : { item: result, source: null, uploadedAt: null, isReferenced: false };
    } catch {
      return 'notSaved';
    }
  }

  /** Uploads the file and its thumbnail. A copy is first fetched from its source. */
  async uploadAttachment(
    { item, source }: Attachment,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const { mediaStore } = this.bindings;
    const uri = await this.ensureLocalFile(item.storagePath, source?.storagePath);
    await mediaStore.upload(uri, item.storagePath, onProgress);
    if (item.thumbnailPath === null) return;
    const thumbnailUri = await this.ensureLocalFile(
      item.thumbnailPath,
      source?.thumbnailPath ?? source?.storagePath,
    );
    await mediaStore.upload(thumbnailUri, item.thumbnailPath);
  }

  /** Gives `copy` the files that this phone has of `original`. */
  async copyLocalFiles(original: Attachment, copy: Attachment): Promise<void> {
    const originalPaths = listFilePaths(original.item);
    for (const [index, path] of listFilePaths(copy.item).entries()) {
      const uri = await this.getLocalUri(originalPaths[index] ?? original.item.storagePath);
      if (uri !== null) await this.bindings.fileStorage.importFile(uri, getLocalKey(path));
    }
  }

  /** Takes paths, or prefixes that end with `/`. A file that cannot be removed only takes up space. */
  async removeLocalFiles(paths: readonly string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.bindings.fileStorage.remove(getLocalKey(path))));
  }

  /** A file that cannot be removed now is left to the server's purge of unreferenced uploads. */
  async removeUploads(paths: readonly string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.bindings.mediaStore.remove(path)));
  }

  private async importPdf(file: PickedFile, item: MediaItem): Promise<MediaItem> {
    await this.bindings.fileStorage.importFile(file.uri, getLocalKey(item.storagePath));
    return item;
  }

  /** Resolves to `null` when `file` cannot be decoded. */
  private async importImage(file: PickedFile, item: MediaItem): Promise<MediaItem | null> {
    const { imageProcessor, fileStorage } = this.bindings;
    const [, image] = await attemptAsync(() => imageProcessor.convertToJpeg(file.uri, IMAGE_OPTIONS));
    if (image === null) return null;
    const thumbnail = await imageProcessor.convertToJpeg(image.uri, THUMBNAIL_OPTIONS);
    await fileStorage.importFile(image.uri, getLocalKey(item.storagePath));
    await fileStorage.importFile(thumbnail.uri, getLocalKey(getThumbnailPath(item.storagePath)));
    return { ...item, width: image.width, height: image.height };
  }

  private async ensureLocalFile(path: string, sourcePath: string | undefined): Promise<string> {
    const { fileStorage, mediaStore } = this.bindings;
    if (sourcePath !== undefined && (await this.getLocalUri(path)) === null) {
      await fileStorage.importFile(await mediaStore.getUrl(sourcePath), getLocalKey(path));
    }
    const uri = await this.getLocalUri(path);
    if (uri === null) throw new Error(`The local file of ${path} does not exist.`);
    return uri;
  }
}
