import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 30;

let previous = { target: undefined as unknown, x: 0, y: 0, at: 0 };

/** The second half of a double tap, landing on whatever the first half has put under the finger. */
export function isStrayTap(event: GestureResponderEvent | undefined): boolean {
  if (!event)
    return false;
  const { currentTarget: target, nativeEvent } = event;
  const { pageX: x, pageY: y, detail: clicks } = nativeEvent as typeof nativeEvent & { detail?: number };
  const isSecond = clicks === undefined
    ? Date.now() - previous.at < DOUBLE_TAP_MS && Math.hypot(x - previous.x, y - previous.y) < DOUBLE_TAP_DISTANCE
    : clicks > 1;
  const isStray = isSecond && target !== previous.target;
  previous = { target, x, y, at: Date.now() };
  return isStray;
}
