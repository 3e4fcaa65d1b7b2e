/** The reply of `POST /import`, for a preview and for the import itself. */
export type ImportReport = {
  source: 'todoist' | 'ticktick' | 'pora';
  /** What is new to the account. `tasks` includes subtasks and completed ones. */
  counts: { lists: number; tasks: number; subtasks: number; completed: number; tags: number; habits: number };
  /** Tasks that the account already has. */
  alreadyImported: number;
  /** Everything adjusted or not understood, by kind. `message` is a sentence in the user's language; `examples` are up to 5 task titles. */
  notices: { code: string; count: number; message: string; examples: string[] }[];
};
