import { useState } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useDrafts } from '@/contexts/DraftsContext';
import type { Category } from '@/domain/catalog';
import {
  createDraftFromProject,
  createProjectDraft,
  createProposalDraft,
  findProposalDraft,
  type ProjectDraft,
  type ProposalDraft,
} from '@/domain/draft';
import { createId } from '@/services/firebase/create-id';

import type { StoredProject } from './useStoredProject';

/** What the Project Editor starts from: this phone's draft, the server's project, or an empty draft. */
export function useInitialProjectDraft(
  projectId: string | null,
  stored: StoredProject | null | undefined,
): ProjectDraft {
  const { firebase } = useBindings();
  const { store } = useDrafts().manager;
  const [draft] = useState(() => {
    const localDraft = projectId === null ? undefined : store.getDraft(projectId);
    if (localDraft?.type === 'project') return localDraft;
    return stored
      ? createDraftFromProject(stored.project, stored.media, Date.now())
      : createProjectDraft(createId(firebase), Date.now());
  });
  return draft;
}

/** What the Proposal Editor starts from. A new draft preselects the rep's category when only one fits. */
export function useInitialProposalDraft(projectId: string, categories: readonly Category[]): ProposalDraft {
  const { firebase } = useBindings();
  const { store } = useDrafts().manager;
  const rep = useCurrentUser();
  const [draft] = useState(() => {
    const localDraft = findProposalDraft(store.listDrafts(), projectId);
    if (localDraft) return localDraft;
    const [category = null, ...otherCategories] = categories.filter((candidate) =>
      rep.categories.includes(candidate),
    );
    const newDraft = createProposalDraft(createId(firebase), projectId, Date.now());
    return otherCategories.length > 0 ? newDraft : { ...newDraft, values: { ...newDraft.values, category } };
  });
  return draft;
}
