import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// An iPhone would otherwise turn upright for it.
const ANY_WAY_UP: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface OverlayProps {
  /** Spoken. */
  label: string;
  /** Called by the phone's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A window above every screen. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      // Under an opaque one, iOS detaches the view that measures the safe area.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
