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

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
