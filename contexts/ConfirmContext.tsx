import type { IconName } from '@/constants/icons';

import { createRequiredContext } from './create-required-context';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'default' | 'danger';
  icon?: IconName;
}

/** Resolves to false on Cancel, a backdrop press or hardware back. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

/** `useConfirm` returns `confirm(options)`. `ConfirmProvider` renders the dialog. */
export const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');
