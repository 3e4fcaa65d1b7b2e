import type { DragScope, Point, Source } from './drag-state';
import { tapFeedback } from '@/lib/haptics';
import { useDrag } from './drag-state';
import { boundsOf, edgeScroller, findLanding, relativeTo, zonesUnder } from './hit-test';

/** A shorter move is a tremor, not a change of direction. */
const TURN = 12;
const LONGEST_FRAME_MS = 100;

export type DragSession = { moveTo: (pointer: Point) => void; finish: (dropped: boolean) => void };

/** Points are in the window's coordinates, but `placeCard` is given the card's corner within the area. */
type Start = { scope: DragScope; source: Source; area: Point; grabbedAt: Point; placeCard: (corner: Point) => void };

export function startDrag({ scope, source, area, grabbedAt, placeCard }: Start): DragSession {
  const origin = boundsOf(source.view);
  const grip = relativeTo(grabbedAt, origin);
  let pointer = grabbedAt;
  const heading = { x: 0, y: 0 };
  const turnedAt = { ...grabbedAt };
  const scrollAtEdges = edgeScroller(heading);
  let frame = 0;
  let lastFrameAt: number | undefined;

  function follow(elapsedMs: number): void {
    const card = { ...origin, ...relativeTo(pointer, grip) };
    const hits = zonesUnder(scope, pointer);
    const found = findLanding(hits, { id: source.id, pointer, card });
    placeCard(relativeTo(card, area));
    useDrag.setState({ landing: found && { ...found, marker: relativeTo(found.marker, area) } });
    scrollAtEdges(hits, pointer, elapsedMs);
  }

  function onFrame(time: number): void {
    follow(Math.min(time - (lastFrameAt ?? time), LONGEST_FRAME_MS));
    lastFrameAt = time;
    frame = requestAnimationFrame(onFrame);
  }

  tapFeedback();
  placeCard(relativeTo(origin, area));
  useDrag.setState({ scope, source: { ...source, width: origin.width, height: origin.height } });
  frame = requestAnimationFrame(onFrame);

  return {
    moveTo(next) {
      pointer = next;
      for (const axis of ['x', 'y'] as const) {
        if (Math.abs(next[axis] - turnedAt[axis]) > TURN)
          [heading[axis], turnedAt[axis]] = [next[axis] - turnedAt[axis], next[axis]];
      }
    },
    finish(dropped) {
      cancelAnimationFrame(frame);
      follow(0);
      const { landing } = useDrag.getState();
      useDrag.setState({}, true);
      if (dropped && landing) {
        tapFeedback();
        landing.drop();
      }
    },
  };
}
