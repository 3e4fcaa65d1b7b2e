/** The width of the column of hour labels. */
export const GUTTER = 48;

/** The day under `x` in a week that is `width` wide. */
export function columnAt(x: number, weekWidth: number): { index: number; x: number; width: number } {
  const width = (weekWidth - GUTTER) / 7;
  const index = Math.max(0, Math.floor((x - GUTTER) / width));
  return { index, x: GUTTER + index * width, width };
}
