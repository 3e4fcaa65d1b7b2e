import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView as FormScroll, KeyboardProvider } from 'react-native-keyboard-controller';

/** Fills the room that the keyboard leaves. Its parent has to reach the top of the window. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
      <View pointerEvents="box-none" className="flex-1">{children}</View>
    </KeyboardAvoidingView>
  );
}
