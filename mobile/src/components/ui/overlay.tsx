import type { ReactNode } from 'react';
import type { OverlayProps } from './top-layer';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AboveKeyboard } from './keyboard';
import { isStrayTap } from './stray-tap';
import { ToastHost } from './toast';
import { TopLayer } from './top-layer';

/** Dims the screen under its children. A tap outside them, Escape and Android's Back all close it. */
export function Overlay({ children, ...layer }: OverlayProps): ReactNode {
  return (
    <TopLayer {...layer}>
      <GestureHandlerRootView>
        <View tabIndex={-1} className="flex-1 bg-scrim web:outline-none" onAccessibilityEscape={layer.onClose}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 web:cursor-default web:outline-none"
            onPress={event => isStrayTap(event) || layer.onClose()}
          />
          <AboveKeyboard>{children}</AboveKeyboard>
          <ToastHost over="sheet" />
        </View>
      </GestureHandlerRootView>
    </TopLayer>
  );
}
