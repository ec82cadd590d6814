import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, type ToastOptions } from '@/contexts/ToastContext';

import { Toast } from './Toast';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Shows one toast at a time, above its children and their sheets. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const dismissToast = useCallback(() => {
    setToast(null);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [toast, dismissToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}
