/** The first `max` code points. */
export function head(text: string, max: number): string {
  return text.length <= max ? text : [...text.slice(0, 2 * max)].slice(0, max).join('');
}

export function shortened(text: string, max: number): string {
  return head(text, max) === text ? text : `${head(text, max - 1)}…`;
}
