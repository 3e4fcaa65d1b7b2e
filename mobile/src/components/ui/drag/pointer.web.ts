import type { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture, PointerType } from 'react-native-gesture-handler';

const MOUSE_SLOP = 5;

/** A mouse does not scroll by dragging, so it need not wait for a long press. */
export function mouseGestures(hasSource: () => boolean): PanGesture[] {
  let pressedAt = { absoluteX: 0, absoluteY: 0 };
  return [
    Gesture.Pan()
      .manualActivation(true)
      .onTouchesDown(({ allTouches: [touch = pressedAt] }) => {
        pressedAt = touch;
      })
      .onTouchesMove(({ pointerType, allTouches: [touch = pressedAt] }, state) => {
        if (pointerType !== PointerType.MOUSE || !hasSource())
          state.fail();
        else if (Math.hypot(touch.absoluteX - pressedAt.absoluteX, touch.absoluteY - pressedAt.absoluteY) > MOUSE_SLOP)
          state.activate();
      }),
  ];
}

/** Keeps the browser from also taking a drag for a scroll, and its drop for a click. Escape cancels it. Returns the function that stops. */
export function guardDrags(area: View | null, isDragging: () => boolean, cancel: () => void): () => void {
  const element = area as unknown as HTMLElement;
  const listening = new AbortController();
  const options = { capture: true, passive: false, signal: listening.signal };
  let wasDragged = false;
  element.addEventListener('touchmove', event => isDragging() && event.preventDefault(), options);
  element.addEventListener('pointerdown', () => wasDragged = false, options);
  element.addEventListener('pointermove', () => wasDragged ||= isDragging(), options);
  element.addEventListener('click', event => wasDragged && event.detail > 0 && event.stopPropagation(), options);
  window.addEventListener('keydown', event => event.key === 'Escape' && cancel(), options);
  return () => listening.abort();
}
