import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay-props';

/** In a browser, Modal is a dialog that holds the focus and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** Not a Pressable: the dialog would give that the focus, and outline the whole window. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div aria-hidden style={{ position: 'absolute', inset: 0 }} onClick={onPress} />;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
