import * as z from 'zod';

import { createSingleLineSchema } from './field-schemas';
import { LIMITS } from './limits';
import { parseStoragePath } from './storage-paths';

export const MEDIA_KINDS = ['perspective', 'floorplan', 'photo'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type MediaMimeType = (typeof MEDIA_MIME_TYPES)[number];

export const storagePathSchema = z.string().refine((path) => parseStoragePath(path) !== null);

const mediaShape = {
  kind: z.enum(MEDIA_KINDS),
  storagePath: storagePathSchema,
  thumbnailPath: storagePathSchema.nullable(),
  mime: z.enum(MEDIA_MIME_TYPES),
  width: z.int().positive().nullable(),
  height: z.int().positive().nullable(),
  fileName: createSingleLineSchema(LIMITS.fileNameLength).nullable(),
};

/** One uploaded file of a project. Its index in the project's list becomes `order`. */
export const mediaItemSchema = z
  .strictObject(mediaShape)
  .refine((item) => item.mime === 'image/jpeg' || item.kind === 'floorplan');
export type MediaItem = z.output<typeof mediaItemSchema>;

/** `media/{projectId}_{order}` */
export const projectMediaSchema = z.object({
  ...mediaShape,
  id: z.string(),
  projectId: z.string(),
  designerId: z.string(),
  order: z.int(),
});
export type ProjectMedia = z.output<typeof projectMediaSchema>;

export function getMediaId(projectId: string, order: number): string {
  return `${projectId}_${String(order)}`;
}

/** The fields that a project copies from its media, so that a list needs no media query. */
export function summarizeMedia(media: readonly MediaItem[]): {
  coverPath: string | null;
  mediaCount: number;
} {
  const cover = media.find((item) => item.thumbnailPath !== null);
  return { coverPath: cover?.thumbnailPath ?? null, mediaCount: media.length };
}
