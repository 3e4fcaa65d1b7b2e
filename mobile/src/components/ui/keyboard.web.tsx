// A browser makes room for its own keyboard.
import type { ReactNode } from 'react';
import { View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScroll } from 'react-native';

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return <View pointerEvents="box-none" className="flex-1">{children}</View>;
}
