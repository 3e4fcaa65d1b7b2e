import type { ReactNode } from 'react';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { AboveKeyboard } from './keyboard';
import { guardOverlay } from './overlay-guards';
import { ToastHost } from './toast';

export type OverlayProps = {
  /** Names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  /** It is the whole of a transparent route, which on a phone is already a modal of its own. */
  isRoute?: boolean;
  children: ReactNode;
};

const InModal = createContext(false);

/** Dims the screen under its children. A tap outside them, Escape and Android's Back all close it. */
export function Overlay({ label, onClose, isRoute = false, children }: OverlayProps): ReactNode {
  const onNavigated = useEffectEvent(() => isRoute || onClose());
  useEffect(() => guardOverlay(() => onNavigated()), []);
  // iOS can freeze when a Modal and one inside it close together, so there a sheet over a sheet is no Modal.
  const isStacked = use(InModal) && Platform.OS === 'ios';
  useEffect(() => void (isStacked && Keyboard.dismiss()), [isStacked]);

  const content = (
    <GestureHandlerRootView>
      <View tabIndex={-1} className="flex-1 bg-scrim web:outline-none" onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 web:cursor-default web:outline-none" onPress={onClose} />
        <AboveKeyboard>{children}</AboveKeyboard>
        <ToastHost over="sheet" />
      </View>
    </GestureHandlerRootView>
  );
  if (isRoute && Platform.OS !== 'web')
    return content;
  if (isStacked)
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <InModal value>{content}</InModal>
    </Modal>
  );
}
