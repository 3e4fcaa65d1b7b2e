import type { Planner } from '@pora/core/model/planner';
import type { Message } from 'grammy/types';
import type { ChatUser } from '../bot-link';
import type { Deps } from '../deps';
import type { Content } from '../messages/draft';
import { derivedId } from '@pora/core/model/ids';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { isLive } from '@pora/core/model/records';
import { ChangeRefused } from '@pora/core/sync/protocol';
import { stampEdits } from '@pora/core/sync/stamp-clock';
import { addTask, trashTask } from '@pora/core/tasks/edit';
import { DAY_MS } from '@pora/core/time/days';
import { and, eq } from 'drizzle-orm';
import { settings, tasks } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';
import { wordingFor } from '../messages/wording';
import { writePlanner } from '../sync/write-planner';
import { addedText } from './added-text';
import { hearVoice } from './hear-voice';
import { taskFromMessage } from './task-from-message';

/** The answer follows from the task as it now stands, so a repeated update or press gets a true one. */
function describe(deps: Deps, planner: Planner, taskId: string): Content {
  const wording = wordingFor(deps, userOf(planner), deps.clock());
  const task = planner.task.get(taskId);
  if (task && isLive(task))
    return { html: addedText(wording, planner, task), buttons: [[{ text: wording.t('chat.undo'), callback_data: `capture:undo:${taskId}` }]] };
  return { html: task?.title ? wording.t('chat.undone', { title: task.title }) : wording.t('messages.deleted.task'), buttons: [] };
}

/** Telegram keeps an update for a day at most, so an older message is one that the user has just asked to add. */
function timeOf({ date }: Message, now: Date): Date {
  const age = now.getTime() - date * 1000;
  return age > 0 && age <= DAY_MS ? new Date(date * 1000) : now;
}

/** The task is read and stamped as of the message, so a reminder that an outage has made late is still sent. */
async function addFromMessage(deps: Deps, userId: string, message: Message): Promise<Content> {
  // Message ids start again with another bot, so the date is part of it.
  const id = derivedId('message', userId, String(message.message_id), String(message.date));
  const isNew = async (): Promise<boolean> => await deps.db.$count(tasks, and(eq(tasks.userId, userId), eq(tasks.id, id))) === 0;
  const heard = message.voice && await isNew() && await hearVoice(deps, userId, message.voice);
  const text = [heard, message.text, message.caption].filter(Boolean).join(' ');
  return writePlanner(deps, userId, async ({ set, now, load, apply }) => {
    const planner = await load({ task: [id], tagsOfTasks: [id] });
    if (!planner.task.has(id)) {
      const { language, timeZone } = userOf(planner);
      const sentAt = timeOf(message, now);
      const draft = taskFromMessage({ ...message, text }, { now: sentAt, language, timeZone, dateOrder: settingsOf(planner).dateOrder }, deps.translator(language));
      const withTags = draft.tags?.length ? await load({ tagNames: [...draft.tags] }) : planner;
      const [refusal] = (await apply(stampEdits(addTask(withTags, { ...draft, id }), withTags, sentAt.getTime()))).values();
      if (refusal)
        throw refusal;
    }
    return describe(deps, set.planner(), id);
  });
}

/** Makes an Inbox task of the message or, while that setting is off, offers to. */
export async function captureMessage(deps: Deps, user: ChatUser, message: Message): Promise<Content> {
  const t = deps.translator(user.language);
  if (!message.voice && !(message.text ?? message.caption)?.trim())
    return { html: t('chat.help'), buttons: [] };
  if (await deps.db.$count(settings, and(eq(settings.id, user.id), settings.chatCapture)) === 0)
    return { html: t('chat.offer'), buttons: [[{ text: t('chat.turnOn'), callback_data: 'capture:on' }]] };
  return addFromMessage(deps, user.id, message).catch((error: unknown) => {
    const reasons: Record<string, string> = t('chat.refused', { returnObjects: true });
    const html = (error instanceof Refusal || error instanceof ChangeRefused) && reasons[error.code];
    if (!html)
      throw error;
    return { html, buttons: [] };
  });
}

export function turnCaptureOn(deps: Deps, userId: string): Promise<void> {
  return writePlanner(deps, userId, ({ commit }) => commit([{ entity: 'settings', id: userId, fields: { chatCapture: true } }]));
}

export function undoCapture(deps: Deps, userId: string, taskId: string): Promise<Content> {
  return writePlanner(deps, userId, async ({ set, now, load, commit }) => {
    const task = (await load({ task: [taskId] })).task.get(taskId);
    if (task && isLive(task))
      await commit(trashTask(taskId, now));
    return describe(deps, set.planner(), taskId);
  });
}
