import type { View } from 'react-native';
import type { DragScope, Landing, Point, Rect, Zone } from './drag-state';

const EDGE = 44;
/** Points a millisecond, at the very edge. */
const TOP_SPEED = 0.8;

type Hit = { zone: Zone; bounds: Rect };

export function boundsOf(view: View): Rect {
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
}

export function relativeTo<Shape extends Point>(shape: Shape, origin: Point): Shape {
  return { ...shape, x: shape.x - origin.x, y: shape.y - origin.y };
}

/** Measured afresh each time, since scrolling moves zones under a pointer that keeps still. */
export function zonesUnder(scope: DragScope, pointer: Point): Hit[] {
  return [...scope.zones].flatMap(([ref, zone]) => {
    if (!ref.current)
      return [];
    const bounds = boundsOf(ref.current);
    const { x, y } = relativeTo(pointer, bounds);
    return x >= 0 && x < bounds.width && y >= 0 && y < bounds.height ? [{ zone, bounds }] : [];
  });
}

/** The first landing that one of the zones offers, with its marker in the window's coordinates. */
export function findLanding(hits: Hit[], { id, pointer, card }: { id: string; pointer: Point; card: Rect }): Landing | undefined {
  for (const { zone, bounds } of hits) {
    const landing = zone.locate?.({ id, pointer: relativeTo(pointer, bounds), card: relativeTo(card, bounds), zone: bounds });
    if (landing)
      return { ...landing, marker: relativeTo(landing.marker, { x: -bounds.x, y: -bounds.y }) };
  }
  return undefined;
}

/**
 * Returns the function to call at each frame of one drag. It scrolls only at an edge that the pointer was
 * heading for: one that the pointer starts at or comes in across scrolls nothing.
 */
export function edgeScroller(heading: Point): (hits: Hit[], pointer: Point, elapsedMs: number) => void {
  let restedMs = 0;
  return (hits, pointer, elapsedMs) => {
    for (const { zone: { scroll }, bounds } of hits) {
      if (!scroll)
        continue;
      const position = relativeTo(pointer, bounds)[scroll.axis];
      const length = scroll.axis === 'x' ? bounds.width : bounds.height;
      const depth = Math.max(0, position - (length - EDGE)) - Math.max(0, EDGE - position);
      const isAtEdge = depth * heading[scroll.axis] > 0;
      if (scroll.everyMs === undefined) {
        if (isAtEdge)
          scroll.by(Math.round(depth / EDGE * TOP_SPEED * elapsedMs));
        continue;
      }
      restedMs = isAtEdge ? restedMs + elapsedMs : 0;
      if (restedMs >= scroll.everyMs) {
        restedMs = 0;
        scroll.by(depth);
      }
    }
  };
}
