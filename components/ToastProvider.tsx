import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastClearanceProvider } from './ToastClearanceProvider';
import { ToastView, type Toast, type ToastPosition } from './ToastView';

const DEFAULT_DURATION_MS = 3000;
const DANGER_DURATION_MS = 6000;

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((nextToast) => {
    setToast({ ...nextToast });
    AccessibilityInfo.announceForAccessibility(nextToast.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'danger' ? DANGER_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast}>
        <ToastClearanceProvider>{children}</ToastClearanceProvider>
      </VisibleToastContext>
    </ShowToastContext>
  );
}

export function ToastOutlet({ position }: { position: ToastPosition }) {
  const toast = useContext(VisibleToastContext);
  return toast && <ToastView toast={toast} position={position} />;
}

/** Returns a stable function that displays a toast, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
