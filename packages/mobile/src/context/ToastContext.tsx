// Shows one toast at a time over the whole app.
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastKind, type ToastProps } from '../components/Toast';
import { getErrorMessage } from '../services/apiError';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string, kind?: ToastKind) => void;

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

/** Returns a function that shows the message of a failed request. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), 'error');
}
