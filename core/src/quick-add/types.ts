import type { DateOrder, Day, Language, Priority, Time } from '../model/records';
import type { Deadline } from '../tasks/deadline';

/** UTF-16 offsets into the text as given. */
export type TextRange = { start: number; end: number };
/** A filler is a lead-in, a final full stop or a stranded comma. */
export type Match = TextRange & { kind: 'deadline' | 'repeat' | 'priority' | 'tag' | 'filler' };

export type QuickAddOptions = {
  now: Date;
  timeZone: string;
  language: Language;
  dateOrder?: DateOrder | null;
  /** Nothing inside these ranges is recognised: that is how removing a chip returns its words to the title. */
  literal?: readonly TextRange[];
  /** A day and time that are already chosen. Each holds unless the text names another. */
  given?: Deadline;
};

export type QuickAddResult = {
  title: string;
  tags: string[];
  priority: Priority;
  dueDate: Day | null;
  dueTime: Time | null;
  repeatRule: string | null;
  /** Everything taken out of the title: sorted, disjoint, prepositions included. */
  matches: Match[];
};
