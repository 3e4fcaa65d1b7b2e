// On a phone every drag begins with a long press, and gesture-handler itself keeps scrollers and buttons out of it.
import type { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';

export function mouseGestures(_hasSource: () => boolean): PanGesture[] {
  return [];
}

export function guardDrags(_area: View | null, _isDragging: () => boolean, _cancel: () => void): () => void {
  return () => {};
}
