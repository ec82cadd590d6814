import { attemptAsync, retry } from 'es-toolkit';
import { useEffect } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import type { Proposal } from '@/domain/proposal';
import { markProposalsViewed } from '@/repositories/proposals';

import { useIsOffline } from './useIsOffline';

const RETRY_OPTIONS = { retries: 3, delay: 2000 };

/** Records that the designer has seen `proposals`, as soon as there is a connection. */
export function useMarkViewed(proposals: readonly Proposal[]): void {
  const { firebase } = useBindings();
  const isOffline = useIsOffline();
  const unviewedIds = proposals.flatMap(({ id, status }) => (status === 'sent' ? id : [])).join(',');

  useEffect(() => {
    if (isOffline || unviewedIds === '') return undefined;
    const controller = new AbortController();
    // A failure needs no message: the proposal stays unread, and is recorded when it is next opened.
    void attemptAsync(() =>
      retry(() => markProposalsViewed(firebase, unviewedIds.split(',')), {
        ...RETRY_OPTIONS,
        signal: controller.signal,
      }),
    );
    return () => controller.abort();
  }, [firebase, isOffline, unviewedIds]);
}
