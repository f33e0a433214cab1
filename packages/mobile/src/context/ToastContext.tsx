// Shows one toast at a time over the whole app.
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastKind, type ToastProps } from '../components/Toast';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

export type ShowToast = (message: string, kind?: ToastKind) => void;

const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastProvider');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps>();
  const showToast = useCallback<ShowToast>((message, kind = 'info') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
