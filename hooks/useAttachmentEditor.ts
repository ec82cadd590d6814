import { useState } from 'react';
import { useStore } from 'zustand';

import { useBindings } from '@/contexts/BindingsContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { isUploaded, moveAttachment, type Attachment } from '@/domain/attachment';
import { getDraftPrefix, type Draft } from '@/domain/draft';
import { LIMITS } from '@/domain/limits';
import type { MediaKind, MediaMimeType } from '@/domain/media';
import { encodeValidationMessage } from '@/domain/validation';
import type { PickedFile } from '@/services/bindings';
import type { RefusalReason } from '@/services/drafts/attachment-files';

import { useAsyncAction } from './useAsyncAction';
import { useDraftAttachments } from './useDraftAttachments';

export interface Refusal {
  fileName: string | null;
  reason: RefusalReason;
}

export interface AttachmentEditor {
  attachments: Attachment[];
  maxCount: number;
  /** Files that are being compressed or uploaded, or are waiting for a connection. */
  pendingCount: number;
  isPreparing: boolean;
  /** The files of the last selection that were not added. */
  refusals: Refusal[];
  isPermissionDenied: boolean;
  /** A validation message, once `validate` has run. */
  error: string | undefined;
  pickFiles: (kind: MediaKind, mime: MediaMimeType) => void;
  remove: (storagePath: string) => void;
  move: (storagePath: string, index: number) => void;
  setKind: (storagePath: string, kind: MediaKind) => void;
  /** Returns whether the draft's files are ready to be submitted, and otherwise shows why not. */
  validate: () => boolean;
}

/** Picking, ordering and removing the files of the draft in an editor. */
export function useAttachmentEditor(draft: Draft): AttachmentEditor {
  const { filePicker } = useBindings();
  const { manager } = useDrafts();
  const attachments = useDraftAttachments(draft.id);
  const [preparingCount, setPreparingCount] = useState(0);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [isValidated, setIsValidated] = useState(false);
  const maxCount = draft.type === 'project' ? LIMITS.projectMediaCount : LIMITS.proposalImageCount;
  const isMissing = draft.type === 'project' && attachments.length === 0;

  const unfinishedCount = useStore(
    manager.uploads.transfers,
    () => attachments.filter((attachment) => !isUploaded(attachment, Date.now())).length,
  );
  const failedCount = useStore(
    manager.uploads.transfers,
    (transfers) => attachments.filter(({ item }) => transfers[item.storagePath] === 'failed').length,
  );

  async function addFile(file: PickedFile, kind: MediaKind, mime: MediaMimeType): Promise<void> {
    const isFull = (manager.store.getDraft(draft.id)?.attachments.length ?? 0) >= maxCount;
    const prefix = getDraftPrefix(manager.userId, draft);
    const result = isFull ? 'tooMany' : await manager.files.importPickedFile(file, { prefix, kind, mime });
    if (typeof result === 'string')
      setRefusals((earlier) => [...earlier, { fileName: file.fileName, reason: result }]);
    else manager.editAttachments(draft.id, (current) => [...current, result]);
  }

  const picker = useAsyncAction(async (kind: MediaKind, mime: MediaMimeType) => {
    const files = await (mime === 'application/pdf'
      ? filePicker.pickPdfs()
      : filePicker.pickImages(maxCount - attachments.length));
    setRefusals([]);
    setIsPermissionDenied(files === 'permission-denied');
    if (files === 'permission-denied') return;
    // The draft stays open until every file is in it, even if the user leaves the editor.
    const closeDraft = manager.store.openDraft(draft);
    for (const [index, file] of files.entries()) {
      setPreparingCount(files.length - index);
      await addFile(file, kind, mime);
    }
    setPreparingCount(0);
    closeDraft();
  });

  function getError(): string | undefined {
    if (!isValidated) return undefined;
    if (isMissing) return encodeValidationMessage('mediaRequired');
    return failedCount > 0 ? encodeValidationMessage('uploadsIncomplete') : undefined;
  }

  return {
    attachments,
    maxCount,
    pendingCount: preparingCount + unfinishedCount - failedCount,
    isPreparing: preparingCount > 0,
    refusals,
    isPermissionDenied,
    error: getError(),
    pickFiles: picker.run,
    remove: (storagePath) => {
      setRefusals([]);
      manager.editAttachments(draft.id, (current) =>
        current.filter(({ item }) => item.storagePath !== storagePath),
      );
    },
    move: (storagePath, index) =>
      manager.editAttachments(draft.id, (current) => moveAttachment(current, storagePath, index)),
    setKind: (storagePath, kind) =>
      manager.editAttachments(draft.id, (current) =>
        current.map((attachment) =>
          attachment.item.storagePath === storagePath
            ? { ...attachment, item: { ...attachment.item, kind } }
            : attachment,
        ),
      ),
    validate: () => {
      setIsValidated(true);
      // An upload may have expired while the editor was open.
      manager.uploads.startPendingUploads();
      return !isMissing && attachments.every((attachment) => isUploaded(attachment, Date.now()));
    },
  };
}
