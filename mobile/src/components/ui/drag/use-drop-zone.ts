import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { Zone } from './drag-state';
import { use, useEffect, useRef } from 'react';
import { DragScopeContext } from './drag-state';

/** Makes the view that is given the returned ref a drop zone of the `DragArea` around it. */
export function useDropZone(zone: Zone): RefObject<View | null> {
  const scope = use(DragScopeContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    scope?.zones.set(ref, zone);
    return () => void scope?.zones.delete(ref);
  });
  return ref;
}

export type Scroller = {
  /** For the `ScrollView`. */
  props: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For its zone. */
  scroll: Zone['scroll'];
  offset: () => number;
  scrollTo: (offset: number, animated?: boolean) => void;
};

export function useScroller(axis: 'x' | 'y'): Scroller {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const scrollTo = (to: number, animated = false): void => ref.current?.scrollTo({ [axis]: Math.max(0, to), animated });
  return {
    props: { ref, horizontal: axis === 'x', scrollEventThrottle: 1, onScroll: event => offset.current = event.nativeEvent.contentOffset[axis] },
    scroll: { axis, by: distance => scrollTo(offset.current + distance) },
    offset: () => offset.current,
    scrollTo,
  };
}
