import { type ReactNode, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { CanFocusContext, type OverlayProps } from './overlay-context';

/** Draws its children above every screen. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  // An Android dialog's window cannot raise the keyboard until it is shown.
  const [canFocus, setCanFocus] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
      onShow={() => setCanFocus(true)}
    >
      <CanFocusContext value={canFocus}>{children}</CanFocusContext>
    </Modal>
  );
}
