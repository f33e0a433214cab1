// Covers the whole app with a page, edge to edge, while it is mounted.
import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

interface FullScreenModalProps extends PropsWithChildren {
  /** Called for Android's back button. */
  onBack: () => void;
}

export function FullScreenModal({ onBack, children }: FullScreenModalProps) {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
