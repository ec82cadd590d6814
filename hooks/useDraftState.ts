import { useStore } from 'zustand';

import { useDrafts } from '@/contexts/DraftsContext';
import type { DraftsState } from '@/stores/drafts/draft-store';

/** Renders again only when the selected value changes. */
export function useDraftState<Value>(select: (state: DraftsState) => Value): Value {
  return useStore(useDrafts().manager.store.state, select);
}
