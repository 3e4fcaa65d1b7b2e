import type { Priority } from '@pora/core/model/records';
import type { Match, TextRange } from '@pora/core/quick-add';
import type { Deadline } from '@pora/core/tasks/deadline';
import type { Preset } from './quick-add-state';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { parseQuickAdd } from '@pora/core/quick-add';
import { inboxOf } from '@pora/core/tasks/queries';
import { toTagName } from '@pora/core/tasks/tags';
import { followEdit, withoutRanges } from '@pora/core/text/ranges';
import { useState } from 'react';
import { values } from '@/lib/storage/values';
import { useClock } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';

export type DraftTask = Deadline & { title: string; tags: string[]; priority: Priority; repeatRule: string | null; categoryId: string; ignoreQuietHours: boolean };

/** What was picked by hand or came with the preset. Words in the text come before it. */
type Picked = Deadline & Pick<DraftTask, 'priority' | 'categoryId' | 'ignoreQuietHours' | 'tags'>;

export type Draft = {
  text: string;
  setText: (text: string) => void;
  matches: Match[];
  task: DraftTask;
  /** Sets fields by hand, and takes out of the text the words that said otherwise. */
  pick: (fields: Partial<Picked>) => void;
  /** Drops something that was understood. Its words stay, as part of the title. */
  drop: (kind: Match['kind'], tag?: string) => void;
};

const NO_DEADLINE: Deadline = { dueDate: null, dueTime: null };

/** The line being typed and the task that it stands for. The line is kept on the device until it is saved. */
export function useDraft(preset: Preset): Draft {
  const { timeZone, language } = usePlanner(userOf);
  const { dateOrder } = usePlanner(settingsOf);
  const inbox = usePlanner(inboxOf);
  const [{ text, literal }, setLine] = useState(() => values.get('draft') ?? { text: '', literal: [] });
  const [picked, setPicked] = useState<Picked>({
    dueDate: preset.dueDate ?? null,
    dueTime: preset.dueTime ?? null,
    priority: 0,
    categoryId: preset.categoryId ?? inbox.id,
    ignoreQuietHours: false,
    tags: preset.tag ? [preset.tag] : [],
  });
  // "In 20 minutes" has to be read again as the minutes pass.
  useClock();

  const { matches, ...typed } = parseQuickAdd(text, { now: new Date(), timeZone, language, dateOrder, literal });
  const { dueDate, dueTime } = typed.dueDate === null ? picked : typed;

  function store(next: string, kept: TextRange[] = followEdit(literal, text, next)): void {
    values.set('draft', { text: next, literal: kept });
    setLine({ text: next, literal: kept });
  }

  return {
    text,
    setText: next => store(next),
    matches,
    task: { ...picked, ...typed, dueDate, dueTime, priority: typed.priority || picked.priority, tags: [...new Set([...picked.tags, ...typed.tags])] },
    pick(fields) {
      store(withoutRanges(text, matches.filter(({ kind }) => (kind === 'deadline' && 'dueDate' in fields) || (kind === 'priority' && 'priority' in fields))));
      setPicked({ ...picked, ...fields });
    },
    drop(kind, tag) {
      store(text, [...literal, ...matches.filter(match => match.kind === kind && (kind !== 'tag' || toTagName(text.slice(match.start, match.end)) === tag))]);
      setPicked({
        ...picked,
        ...kind === 'deadline' && NO_DEADLINE,
        ...kind === 'priority' && { priority: 0 },
        tags: picked.tags.filter(each => each !== tag),
      });
    },
  };
}
