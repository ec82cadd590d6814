import { createRequiredContext } from './create-required-context';

export interface ToastOptions {
  message: string;
  /** The default is `success`. */
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

/** `useToast` returns `showToast(options)`. `ToastProvider` renders the toast. */
export const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
