import type { ReactNode } from 'react';
import { createContext, use, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export type OverlayProps = {
  /** Names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  /** It is the whole of a transparent route, which navigation shows and closes by itself. */
  isRoute?: boolean;
  children: ReactNode;
};

const InModal = createContext(false);

/** Puts its children over everything else. */
export function TopLayer({ label, onClose, isRoute, children }: OverlayProps): ReactNode {
  // iOS can freeze when a Modal and one inside it close together, so there a sheet over a sheet is no Modal.
  const isStacked = use(InModal) && Platform.OS === 'ios';
  useEffect(() => void (isStacked && Keyboard.dismiss()), [isStacked]);

  if (isRoute)
    return children;
  if (isStacked)
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <InModal value>{children}</InModal>
    </Modal>
  );
}
