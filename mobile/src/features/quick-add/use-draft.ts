import type { Match, TextRange } from '@pora/core/quick-add';
import type { Preset } from './quick-add-state';
import type { DraftFields, StoredDraft } from '@/lib/storage/values';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { parseQuickAdd } from '@pora/core/quick-add';
import { inboxOf } from '@pora/core/tasks/queries';
import { toTagName } from '@pora/core/tasks/tags';
import { followEdit, withoutRanges } from '@pora/core/text/ranges';
import { useState } from 'react';
import { values } from '@/lib/storage/values';
import { useClock } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';

export type Draft = {
  text: string;
  setText: (text: string) => void;
  matches: Match[];
  task: DraftFields & { title: string; repeatRule: string | null };
  /** Sets fields by hand, and takes out of the text the words that said otherwise. */
  pick: (fields: Partial<DraftFields>) => void;
  /** Drops something that was understood. Its words stay, as part of the title. */
  drop: (kind: Match['kind'], tag?: string) => void;
};

const BLANK: StoredDraft = { text: '', literal: [], picked: {} };

/**
 * The line being typed and the task that it stands for. Its words come first, then what was picked by hand,
 * then the preset. A line is kept on the device until it is saved.
 */
export function useDraft({ dueDate = null, dueTime = null, categoryId, tag }: Preset): Draft {
  const { timeZone, language } = usePlanner(userOf);
  const { dateOrder } = usePlanner(settingsOf);
  const inbox = usePlanner(inboxOf);
  const [{ text, literal, picked }, setDraft] = useState(() => values.get('draft') ?? BLANK);
  // "In 20 minutes" has to be read again as the minutes pass.
  useClock();

  const given: DraftFields = { dueDate, dueTime, priority: 0, categoryId: categoryId ?? inbox.id, ignoreQuietHours: false, tags: tag ? [tag] : [], ...picked };
  const { matches, ...typed } = parseQuickAdd(text, { now: new Date(), timeZone, language, dateOrder, literal, given });

  function store(next: string, fields?: Partial<DraftFields>, kept: TextRange[] = followEdit(literal, text, next)): void {
    const draft = { text: next, literal: kept, picked: { ...picked, ...fields } };
    values.set('draft', next === '' ? undefined : draft);
    setDraft(draft);
  }

  return {
    text,
    setText: next => store(next),
    matches,
    task: { ...given, ...typed, priority: typed.priority || given.priority, tags: [...new Set([...given.tags, ...typed.tags])] },
    pick(fields) {
      store(withoutRanges(text, matches.filter(({ kind }) => (kind === 'deadline' && 'dueDate' in fields) || (kind === 'priority' && 'priority' in fields))), fields);
    },
    drop(kind, name) {
      // A repeat needs a date, so it goes with the deadline.
      const kinds = kind === 'deadline' ? [kind, 'repeat'] : [kind];
      const words = matches.filter(match => kinds.includes(match.kind) && (kind !== 'tag' || toTagName(text.slice(match.start, match.end)) === name));
      store(text, {
        ...kind === 'deadline' && { dueDate: null, dueTime: null },
        ...kind === 'priority' && { priority: 0 },
        ...kind === 'tag' && { tags: given.tags.filter(each => each !== name) },
      }, [...literal, ...words]);
    },
  };
}
