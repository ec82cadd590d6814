import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '@/contexts/ConfirmContext';

import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest((previousRequest) => {
          // A replaced request counts as cancelled, so a double tap runs its action once.
          previousRequest?.resolve(false);
          return { options, resolve };
        });
      }),
    [],
  );

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onResult={settleRequest} />}
    </ConfirmContext>
  );
}
