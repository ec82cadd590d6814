import { useStore } from 'zustand';

import { useDrafts } from '@/contexts/DraftsContext';
import type { Attachment } from '@/domain/attachment';

const NO_ATTACHMENTS: Attachment[] = [];

/** The attachments of a draft. Typing in the draft's form does not change the result. */
export function useDraftAttachments(draftId: string): Attachment[] {
  return useStore(
    useDrafts().manager.store.state,
    ({ draftsById }) => draftsById[draftId]?.attachments ?? NO_ATTACHMENTS,
  );
}
