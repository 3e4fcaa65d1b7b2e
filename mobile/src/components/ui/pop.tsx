import type { ReactNode } from 'react';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Springs its child from the scale `from` to its own size. Reanimated skips the spring under reduced motion. */
export function Pop({ children, from }: { children: ReactNode; from: number }): ReactNode {
  const scale = useSharedValue(from);
  useEffect(() => scale.set(withSpring(1, { duration: 220, dampingRatio: 0.5 })), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
