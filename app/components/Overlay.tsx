import type { ReactNode } from 'react';
import { Modal } from 'react-native';

type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** Covers the screen, holds the keyboard's focus, and closes on Android's Back and on Escape. */
export const Overlay = ({
  label,
  onClose,
  children,
}: OverlayProps): ReactNode => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}>
    {children}
  </Modal>
);
