import { orderBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import type { ProposalDraft } from '@/domain/draft';

import { useDraftState } from './useDraftState';

/**
 * The unsent proposals on this phone, last edited first.
 * A draft is left out while its editor is open, so that typing does not render the screens behind it.
 */
export function useProposalDrafts(): ProposalDraft[] {
  return useDraftState(
    useShallow(({ draftsById, openIds }) => {
      const drafts = Object.values(draftsById)
        .filter((draft) => draft.type === 'proposal')
        .filter(({ id }) => !openIds.includes(id));
      return orderBy(drafts, ['editedAt'], ['desc']);
    }),
  );
}
