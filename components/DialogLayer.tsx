import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type DialogLayerProps = PropsWithChildren<{ label: string; onRequestClose: () => void }>;

/**
 * Displays a dialog above every screen and sheet. On iOS it is not a Modal: one that opens as a
 * sheet closes may never appear, and one that closes with its sheet leaves the sheet's empty view
 * controller over the app, where it blocks every touch.
 */
export function DialogLayer({ label, onRequestClose, children }: DialogLayerProps) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
