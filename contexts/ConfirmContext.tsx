import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/ConfirmDialog';

import { createRequiredContext } from './create-required-context';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Returns `confirm(options)`, which resolves to false on Cancel, a backdrop press or hardware back. */
const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');
export { useConfirm };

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
