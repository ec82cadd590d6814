import type { Attachment } from '@/domain/attachment';

import { useDraftState } from './useDraftState';

const NO_ATTACHMENTS: Attachment[] = [];

/** The attachments of a draft. Typing in the draft's form does not change the result. */
export function useDraftAttachments(draftId: string): Attachment[] {
  return useDraftState(({ draftsById }) => draftsById[draftId]?.attachments ?? NO_ATTACHMENTS);
}
