/** Every limit that both a form and the server enforce. Text is measured with `lengthOf`. */
export const LIMITS = {
  title: 200,
  notes: 5000,
  categoryName: 60,
  habitName: 60,
  tagName: 30,
  displayName: 130,
  remindersPerTask: 10,
  reminderOffsetMinutes: 366 * 24 * 60,
  tasksPerAccount: 100_000,
  /** Dates run from the start of the first of these years to the end of the last. */
  firstYear: 1900,
  lastYear: 2199,
  trashDays: 30,
  changesPerPush: 1000,
  /** Characters of JSON that a device puts in one push. */
  pushCharacters: 1_000_000,
  recordsPerPull: 5000,
} as const;

/** Length in code points, as PostgreSQL counts it. */
export function lengthOf(text: string): number {
  return [...text].length;
}
