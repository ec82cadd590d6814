import { LIMITS } from './limits';
import type { MediaMimeType } from './media';

export interface UploadType {
  mime: MediaMimeType;
  maxByteLength: number;
}

/** The extension of a storage path decides its type and size limit. Any other extension gives `null`. */
export function getUploadType(path: string): UploadType | null {
  if (path.endsWith('.jpg')) return { mime: 'image/jpeg', maxByteLength: LIMITS.imageBytes };
  if (path.endsWith('.pdf')) return { mime: 'application/pdf', maxByteLength: LIMITS.pdfBytes };
  return null;
}
