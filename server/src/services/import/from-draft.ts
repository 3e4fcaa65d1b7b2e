import type { FieldsOf } from '@pora/core/model/changes';
import type { Draft, DraftList, DraftTask, Reader } from './draft';
import type { Incoming, Notice, Records } from './incoming';
import { SORT_STEP, sortIndexAt } from '@pora/core/model/defaults';
import { derivedId, inboxId } from '@pora/core/model/ids';
import { LIMITS } from '@pora/core/model/limits';
import { fold } from '@pora/core/text/fold';
import { shortened } from '../../lib/text';
import { counter, inTurns } from './bulk';
import { fitNotes, fitTags, fitTitle, flatten, oneLine } from './fit';
import { checkLimit } from './refusal';

const INBOX_NAMES = ['', 'inbox', 'вхідні', 'входящие'];

/** Ids come from the content, so the same file always names the same records. Identical rows are told apart by count. */
export async function fromDraft({ source, lists, tasks }: Draft, { userId, now, labels }: Reader): Promise<Incoming> {
  const records: Records = { category: [], task: [], tag: [], taskTag: [], habit: [], habitCheck: [] };
  const notices: Notice[] = [];
  const inbox = inboxId(userId);
  const ids = new Map<DraftList | DraftTask, string>();
  const [countTask, countTag] = [counter(), counter()];
  // In the file's order, and before whatever is added from now on.
  let sortIndex = sortIndexAt(now.toISOString()) - (lists.length + tasks.length) * SORT_STEP;

  function addList(list: DraftList): string {
    const whole = oneLine(list.name);
    if (INBOX_NAMES.includes(fold(whole)))
      return inbox;
    const id = derivedId('import', source, fold(whole));
    const name = shortened(whole, LIMITS.categoryName);
    if (name !== whole)
      notices.push({ code: 'long_list_name', example: shortened(whole, LIMITS.title) });
    records.category.push({ entity: 'category', id, create: true, fields: { name, kind: list.kind, sortIndex: sortIndex += SORT_STEP } });
    return id;
  }

  function addRecord(id: string, fields: FieldsOf<'task'>): void {
    checkLimit('tasks', records.task.push({ entity: 'task', id, create: true, fields }));
  }

  function addTask(task: DraftTask): void {
    const categoryId = ids.get((task.parent ?? task).list);
    const parentId = task.parent && ids.get(task.parent);
    // Nothing of the user's goes into the id, so it still matches once the account is restored under another.
    const content = `${parentId ?? (categoryId === inbox ? '' : categoryId)}\n${oneLine(task.title)}\n${task.identity}`;
    const id = derivedId('import', source, content, String(countTask(content)));
    ids.set(task, id);

    const title = fitTitle(task, labels);
    for (const name of fitTags(task)) {
      if (countTag(name) === 1)
        records.tag.push({ entity: 'tag', id: name, create: true, fields: { name } });
      records.taskTag.push({ entity: 'taskTag', id: '', create: true, fields: { taskId: id, tagId: name } });
      checkLimit('records', records.task.length + records.tag.length + records.taskTag.length);
    }
    const [notes, ...moreNotes] = fitNotes(task, labels);
    addRecord(id, { categoryId, parentId, title, notes, sortIndex: sortIndex += SORT_STEP, ...task.fields });
    moreNotes.forEach((part, index) => addRecord(derivedId('import', id, String(index)), {
      categoryId,
      parentId: parentId ?? id,
      title: shortened(`${labels.moreNotes} ${index + 2}: ${title}`, LIMITS.title),
      notes: part,
      status: task.fields.status,
      completedAt: task.fields.completedAt,
      sortIndex: sortIndex + index + 1,
    }));
    for (const code of new Set(task.remarks.map(remark => remark.notice)))
      notices.push({ code, example: title, taskId: id });
  }

  await inTurns(lists, list => ids.set(list, addList(list)));
  flatten(tasks);
  await inTurns([...tasks.filter(task => !task.parent), ...tasks.filter(task => task.parent)], addTask);
  return { source, records, preferences: [], notices };
}
