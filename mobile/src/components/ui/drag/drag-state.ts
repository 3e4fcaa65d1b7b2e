import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import { createContext } from 'react';
import { create } from 'zustand';

export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };

/** Where the dragged thing would go if it were dropped now. */
export type Landing = {
  /** Drawn as a line if it has no height or no width, and as a dashed box otherwise. */
  marker: Rect;
  label?: string;
  drop: () => void;
};

export type Zone = {
  /** `pointer` and `card` are measured from the zone's corner, as the landing's marker is. */
  locate?: (drag: { id: string; pointer: Point; card: Rect; zone: Rect }) => Landing | undefined;
  /** Called while the pointer rests near one of the zone's edges: at each frame, or once `everyMs`. */
  scroll?: { axis: 'x' | 'y'; everyMs?: number; by: (distance: number) => void };
};

export type Source = { id: string; view: View; card: ReactNode };

/** The zones of one `DragArea`, and whatever draggable thing the current touch began on. */
export type DragScope = { zones: Map<RefObject<View | null>, Zone>; touched: Source | undefined };

export const DragScopeContext = createContext<DragScope | undefined>(undefined);

type Drag = {
  source?: Source & { width: number; height: number };
  /** Its marker is measured from the area's corner. */
  landing?: Landing;
  scope?: DragScope;
};

/** The drag in progress. There is at most one. */
export const useDrag = create<Drag>(() => ({}));
