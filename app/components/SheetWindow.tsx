import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetWindowProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose(): void;
}

/**
 * Draws `children` over the whole window. On iOS a `Modal` is a presented view controller, and UIKit
 * presents one at a time: a confirmation over an open sheet would never appear. Overlays stack.
 */
export function SheetWindow({ label, onClose, children }: SheetWindowProps): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
