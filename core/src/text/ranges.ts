import type { TextRange } from '../quick-add';

/** Where ranges of `before` stand in `after`. A range whose own text was edited is dropped. */
export function followEdit(ranges: readonly TextRange[], before: string, after: string): TextRange[] {
  const shift = after.length - before.length;
  return ranges.flatMap(({ start, end }) => {
    if (after.startsWith(before.slice(0, end)))
      return { start, end };
    return after.endsWith(before.slice(start)) ? { start: start + shift, end: end + shift } : [];
  });
}

/** The text less the ranges, which are in order, and less the space after each. */
export function withoutRanges(text: string, ranges: readonly TextRange[]): string {
  return ranges.reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end).trimStart(), text);
}
