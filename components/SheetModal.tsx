import { useEffect, useState, type PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';

import { useSheetStack } from './OverlayProvider';

/** iOS completes a dismissal without animation within a few frames. */
const DISMISSAL_DURATION_MS = 100;

type SheetModalProps = PropsWithChildren<{ label: string; onRequestClose: () => void }>;

/** The native modal of a sheet. */
export function SheetModal({ label, onRequestClose, children }: SheetModalProps) {
  const { sheetIds } = useSheetStack();
  // iOS ignores a presentation while the sheet that this one replaces is still presented.
  const [isDeferred, setIsDeferred] = useState(Platform.OS === 'ios' && sheetIds.length > 0);

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => setIsDeferred(false), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDeferred]);

  if (isDeferred) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
