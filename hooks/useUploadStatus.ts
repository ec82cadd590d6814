import { useStore } from 'zustand';

import { useDrafts } from '@/contexts/DraftsContext';
import { isUploaded, type Attachment } from '@/domain/attachment';

export type UploadStatus = 'waiting' | 'uploading' | 'uploaded' | 'failed';

/** The upload of one attachment. `progress` runs from 0 to 1. */
export function useUploadStatus(attachment: Attachment): {
  status: UploadStatus;
  progress: number;
  retry: () => void;
} {
  const { uploads } = useDrafts().manager;
  const { storagePath } = attachment.item;
  const transfer = useStore(
    uploads.transfers,
    (transfers) => transfers[storagePath] ?? (isUploaded(attachment, Date.now()) ? 'uploaded' : 'waiting'),
  );
  const retry = (): void => uploads.retryUpload(storagePath);
  return typeof transfer === 'number'
    ? { status: 'uploading', progress: transfer, retry }
    : { status: transfer, progress: 0, retry };
}
