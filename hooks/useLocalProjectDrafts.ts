import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDrafts } from '@/contexts/DraftsContext';
import { getDraftVersion, type ProjectDraft } from '@/domain/draft';
import type { Project } from '@/domain/project';
import { normalizeSingleLineText } from '@/domain/text';

export interface LocalProjectDraft extends Pick<
  Project,
  'id' | 'title' | 'region' | 'areaText' | 'categories' | 'mediaCount' | 'updatedAt'
> {
  /** True when the draft cannot sync until the designer corrects a field or retries an upload. */
  needsAttention: boolean;
}

function summarizeDraft(draft: ProjectDraft, failedPaths: readonly string[]): LocalProjectDraft {
  const { values, attachments } = draft;
  const hasFailedUpload = attachments.some(({ item }) => failedPaths.includes(item.storagePath));
  return {
    id: draft.id,
    title: normalizeSingleLineText(values.title),
    region: values.region,
    areaText: normalizeSingleLineText(values.areaText),
    categories: values.categories,
    mediaCount: attachments.length,
    updatedAt: draft.editedAt ?? draft.createdAt,
    needsAttention: hasFailedUpload || getDraftVersion(draft) === null,
  };
}

/**
 * The project drafts that have not synced yet, newest first. One replaces the server's draft of the same id.
 * A draft is left out while its editor is open, so that typing does not render the list behind it.
 */
export function useLocalProjectDrafts(): LocalProjectDraft[] {
  const { store, uploads } = useDrafts().manager;
  const drafts = useStore(
    store.state,
    useShallow(({ draftsById, openIds }) =>
      Object.values(draftsById)
        .filter((draft) => draft.type === 'project')
        .filter((draft) => !draft.isPublished && !openIds.includes(draft.id)),
    ),
  );
  const failedPaths = useStore(
    uploads.transfers,
    useShallow((transfers) => Object.keys(transfers).filter((path) => transfers[path] === 'failed')),
  );
  return useMemo(
    () =>
      orderBy(
        drafts.map((draft) => summarizeDraft(draft, failedPaths)),
        ['updatedAt'],
        ['desc'],
      ),
    [drafts, failedPaths],
  );
}
