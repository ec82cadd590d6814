import { useState } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import { requestRecharge } from '@/repositories/ledger';
import { createId } from '@/services/firebase/create-id';
import { playSuccessHaptic } from '@/utils/haptics';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** While the caller stays mounted, requesting the same package again is a retry and creates no second entry. */
export function useRequestRecharge(onRequested: () => void): AsyncAction<[packageId: string]> {
  const { firebase } = useBindings();
  const [requestIdsByPackage] = useState(() => new Map<string, string>());

  return useAsyncAction(async (packageId: string) => {
    const requestId = requestIdsByPackage.get(packageId) ?? createId(firebase);
    requestIdsByPackage.set(packageId, requestId);
    await requestRecharge(firebase, { requestId, packageId });
    playSuccessHaptic();
    onRequested();
  }, 'inline');
}
