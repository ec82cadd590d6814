import type { DraftManager } from '@/stores/drafts/draft-manager';
import type { DraftSync } from '@/stores/drafts/draft-sync';

import { createRequiredContext } from './create-required-context';

export interface AccountDrafts {
  manager: DraftManager;
  sync: DraftSync;
}

export const [DraftsContext, useDrafts] = createRequiredContext<AccountDrafts>('DraftsContext');
