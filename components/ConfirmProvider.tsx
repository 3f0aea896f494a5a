import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);
const ConfirmRequestContext = createContext<ConfirmRequest | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(async (options) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) => setRequest({ options, resolve }));
    setRequest((current) => (current?.options === options ? null : current));
    return isConfirmed;
  }, []);

  // A request that a newer one replaces counts as cancelled, so its caller does not wait forever.
  useEffect(() => () => request?.resolve(false), [request]);

  return (
    <ConfirmContext value={confirm}>
      <ConfirmRequestContext value={request}>{children}</ConfirmRequestContext>
    </ConfirmContext>
  );
}

export function ConfirmOutlet() {
  const request = useContext(ConfirmRequestContext);
  if (!request) return null;
  return (
    <ConfirmDialog
      {...request.options}
      onConfirm={() => request.resolve(true)}
      onCancel={() => request.resolve(false)}
    />
  );
}

/** Returns a stable function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
