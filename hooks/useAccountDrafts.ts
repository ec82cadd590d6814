import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import type { AccountDrafts } from '@/contexts/DraftsContext';
import { useRegistry } from '@/contexts/RegistryContext';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { DraftManager } from '@/stores/drafts/draft-manager';
import { DraftSync } from '@/stores/drafts/draft-sync';

import { useIsOffline } from './useIsOffline';

/** Gives each account its own drafts, and uploads and syncs them whenever the app is online. */
export function useAccountDrafts(): AccountDrafts {
  const { t } = useTranslation();
  const showToast = useToast();
  const bindings = useBindings();
  const { mirror } = useRegistry();
  const session = useSession();
  const userId = session.phase === 'signedOut' ? '' : session.account.userId;
  const canSync = !useIsOffline() && session.phase === 'ready';

  const drafts = useMemo(() => {
    const manager = new DraftManager(userId, bindings, () => mirror.clear());
    return { manager, sync: new DraftSync(manager, bindings.firebase) };
  }, [bindings, mirror, userId]);

  useEffect(() => {
    const { store } = drafts.manager;
    void store.hydrate();
    return () => store.close();
  }, [drafts]);

  useEffect(() => (canSync ? drafts.manager.uploads.start() : undefined), [canSync, drafts]);

  useEffect(() => {
    if (!canSync) return undefined;
    return drafts.sync.start(() => showToast({ tone: 'info', message: t('projectEditor.keptSeparately') }));
  }, [canSync, drafts, showToast, t]);

  return drafts;
}
