import type { Point, Rect } from './drag-state';

/** The gap nearest to the pointer among cells in reading order: its index, and the line to draw there. */
export function nearestGap(cells: readonly Rect[], pointer: Point, isGrid: boolean): { index: number; line: Rect } | undefined {
  const distances = cells.map(({ x, y, width, height }) =>
    Math.hypot(Math.max(0, x - pointer.x, pointer.x - x - width), Math.max(0, y - pointer.y, pointer.y - y - height)));
  const index = distances.indexOf(Math.min(...distances));
  const cell = cells[index];
  if (!cell)
    return undefined;
  const after = Number(isGrid ? pointer.x > cell.x + cell.width / 2 : pointer.y > cell.y + cell.height / 2);
  const line = isGrid ? { ...cell, x: cell.x + after * cell.width, width: 0 } : { ...cell, y: cell.y + after * cell.height, height: 0 };
  return { index: index + after, line };
}
