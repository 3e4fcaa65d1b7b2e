import type { QuickAddOptions, QuickAddResult } from '@pora/core/quick-add/index';
import type { TaskDraft } from '@pora/core/tasks/edit';
import type { Message, MessageOrigin } from 'grammy/types';
import type { Translate } from '../../lib/i18n';
import { lengthOf, LIMITS } from '@pora/core/model/limits';
import { parseQuickAdd } from '@pora/core/quick-add/index';
import { toTagName } from '@pora/core/tasks/tags';
import { shortened } from '../../lib/text';

/** A chat has no form to correct, so words that would make an invalid task stay in its title. */
function parseLeniently(text: string, options: QuickAddOptions): QuickAddResult {
  const parsed = parseQuickAdd(text, options);
  if (parsed.title === '')
    return { ...parseQuickAdd('', options), title: text.replace(/\s+/g, ' ') };
  const literal = parsed.matches.filter(({ kind, start, end }) => kind === 'tag' && lengthOf(toTagName(text.slice(start, end))) > LIMITS.tagName);
  return literal.length > 0 ? parseQuickAdd(text, { ...options, literal }) : parsed;
}

function senderOf(origin: MessageOrigin): string | undefined {
  switch (origin.type) {
    case 'user':
      return [origin.sender_user.first_name, origin.sender_user.last_name].join(' ').trim();
    case 'hidden_user':
      return origin.sender_user_name;
    case 'chat':
      return origin.sender_chat.title;
    case 'channel':
      return origin.chat.title;
  }
}

/** The notes keep what a title cannot: the whole of a long text, the addresses behind its links, and who wrote it. */
export function taskFromMessage(message: Message & { text: string }, options: QuickAddOptions, t: Translate): Omit<TaskDraft, 'id'> {
  const { text, entities = message.caption_entities ?? [], forward_origin: origin } = message;
  const { matches: _, ...parsed } = parseLeniently(text, options);
  const title = shortened(parsed.title, LIMITS.title);
  const notes = [
    title !== parsed.title && text,
    entities.flatMap(entity => entity.type === 'text_link' ? entity.url : []).join('\n'),
    origin && `${t('chat.forwardedFrom')} ${senderOf(origin)}`,
  ];
  return { ...parsed, title, notes: shortened(notes.filter(Boolean).join('\n\n'), LIMITS.notes) };
}
