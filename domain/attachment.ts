import * as z from 'zod';

import { DAY_MS } from './calendar-date';
import { LIMITS } from './limits';
import { mediaItemSchema, storagePathSchema, type MediaItem, type MediaMimeType } from './media';
import { getThumbnailPath } from './storage-paths';

/** The server deletes an upload that no document references after 7 days. */
const UNREFERENCED_UPLOAD_LIFETIME_MS = 3 * DAY_MS;

export const PDF_LIMIT_MEGABYTES = LIMITS.pdfBytes / 1024 ** 2;

const filePathsSchema = z.object({
  storagePath: storagePathSchema,
  thumbnailPath: storagePathSchema.nullable(),
});
export type FilePaths = z.output<typeof filePathsSchema>;

/** One file of a draft. `item.storagePath` identifies it. */
export const attachmentSchema = z.object({
  item: mediaItemSchema,
  /** The stored files that this one is a copy of. A picked file has none. */
  source: filePathsSchema.nullable(),
  uploadedAt: z.number().nullable(),
  /** Whether a document on the server is known to reference the file. */
  isReferenced: z.boolean(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export function createFilePaths(prefix: string, fileId: string, mime: MediaMimeType): FilePaths {
  if (mime === 'application/pdf') return { storagePath: `${prefix}${fileId}.pdf`, thumbnailPath: null };
  const storagePath = `${prefix}${fileId}.jpg`;
  return { storagePath, thumbnailPath: getThumbnailPath(storagePath) };
}

export function listFilePaths({ storagePath, thumbnailPath }: FilePaths): string[] {
  return thumbnailPath === null ? [storagePath] : [storagePath, thumbnailPath];
}

export function listAttachmentPaths(attachments: readonly Attachment[]): string[] {
  return attachments.flatMap(({ item }) => listFilePaths(item));
}

export function toReferencedAttachment(media: MediaItem): Attachment {
  const { kind, storagePath, thumbnailPath, mime, width, height, fileName } = media;
  const item = { kind, storagePath, thumbnailPath, mime, width, height, fileName };
  return { item, source: null, uploadedAt: null, isReferenced: true };
}

export function toProposalAttachment(imagePath: string): Attachment {
  return toReferencedAttachment({
    kind: 'photo',
    storagePath: imagePath,
    thumbnailPath: getThumbnailPath(imagePath),
    mime: 'image/jpeg',
    width: null,
    height: null,
    fileName: null,
  });
}

/** A document may reference only files under its own prefix, so a duplicate needs its own copy. */
export function copyAttachment(attachment: Attachment, prefix: string, fileId: string): Attachment {
  const { item, source, isReferenced } = attachment;
  const ownPaths = { storagePath: item.storagePath, thumbnailPath: item.thumbnailPath };
  return {
    item: { ...item, ...createFilePaths(prefix, fileId, item.mime) },
    source: isReferenced ? ownPaths : source,
    uploadedAt: null,
    isReferenced: false,
  };
}

export function isUploaded({ isReferenced, uploadedAt }: Attachment, nowMs: number): boolean {
  return isReferenced || (uploadedAt !== null && nowMs - uploadedAt < UNREFERENCED_UPLOAD_LIFETIME_MS);
}

/** Moves the attachment at `storagePath` to `index`. */
export function moveAttachment(
  attachments: readonly Attachment[],
  storagePath: string,
  index: number,
): Attachment[] {
  const moved = attachments.filter(({ item }) => item.storagePath === storagePath);
  const others = attachments.filter(({ item }) => item.storagePath !== storagePath);
  return [...others.slice(0, index), ...moved, ...others.slice(index)];
}
