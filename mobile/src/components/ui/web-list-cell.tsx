import type { ReactNode, RefObject } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** FlashList's cell in a browser. */
export function WebListCell({ index, style, ref, onLayout, children }: ViewProps & { index: number; ref: RefObject<View | null> }): ReactNode {
  // A browser reports a size late, and FlashList throws if by then the list no longer has that index.
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
    return () => latestOnLayout.current = undefined;
  }, [onLayout]);

  // Recycled cells lie in the document in any order, so each tells the Tab key and screen readers its place.
  useEffect(() => (ref.current as HTMLElement | null)?.parentElement?.style.setProperty('reading-flow', 'source-order'), [ref]);
  return (
    <View
      ref={ref}
      style={[style, { readingOrder: String(index) } as ViewStyle]}
      onLayout={event => latestOnLayout.current?.(event)}
    >
      {children}
    </View>
  );
}
