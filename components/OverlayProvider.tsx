import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

import { ConfirmOutlet, ConfirmProvider } from './ConfirmProvider';
import { ToastOutlet, ToastProvider } from './ToastProvider';

type SheetStack = { sheetIds: string[]; setSheetIds: Dispatch<SetStateAction<string[]>> };

const SheetStackContext = createContext<SheetStack | null>(null);

/**
 * Provides toasts and confirmations. A native modal covers the root view, so both are rendered
 * inside the topmost sheet while one is open.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <ToastProvider>
        <ConfirmProvider>
          {children}
          {sheetIds.length === 0 && (
            <>
              <ToastOutlet position="bottom" />
              <ConfirmOutlet />
            </>
          )}
        </ConfirmProvider>
      </ToastProvider>
    </SheetStackContext>
  );
}

export function useSheetStack(): SheetStack {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires an OverlayProvider ancestor');
  return sheetStack;
}

export function SheetOverlays() {
  const { sheetIds, setSheetIds } = useSheetStack();
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  if (sheetIds.at(-1) !== sheetId) return null;
  return (
    <>
      <ToastOutlet position="top" />
      <ConfirmOutlet />
    </>
  );
}
