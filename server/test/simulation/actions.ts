// What a person may do on a device. Each action returns its edits, or nothing if it has nothing to act on.
import { isChecked, setChecked } from '@pora/core/habits/checks';
import { todayOf, userOf } from '@pora/core/model/planner';
import { isLive, LANGUAGES, PRIORITIES, STATUSES, THEMES } from '@pora/core/model/records';
import { setDeadline } from '@pora/core/tasks/deadline';
import { addTask, editTask, eraseTask, restoreTask, trashTask } from '@pora/core/tasks/edit';
import { compareText } from '@pora/core/tasks/order';
import { categoryOf, presentTasks, subtasksOf } from '@pora/core/tasks/queries';
import { setStatus, skipOccurrence } from '@pora/core/tasks/status';
import { addTag, removeTag, tagsOf } from '@pora/core/tasks/tags';
import { plusDays, timeFrom } from '@pora/core/time/days';

const TAGS = ['home', 'work', 'сім\'я'];
const RULES = ['daily', 'weekly:MO,TH', 'monthly:31', 'daily;every=3;from=done'];
export const ZONES = ['Europe/Kyiv', 'America/Chicago', 'Asia/Tokyo'];

export function randomEdits(dice, planner, now) {
  const today = todayOf(planner, now);
  const text = () => `Text ${dice.below(1e6)}`;
  const time = () => timeFrom(30 * dice.below(48));
  const deadline = () => ({ dueDate: plusDays(today, dice.below(8) - 2), dueTime: dice.chance(0.5) ? time() : null });
  const live = entity => [...planner[entity].values()].filter(isLive);
  const edit = ({ entity, id }, ...choices) => [{ entity, id, fields: dice.pick(choices) }];

  const topLevel = presentTasks(planner).filter(each => each.parentId === null);
  const task = dice.pick(presentTasks(planner));
  const parent = dice.pick(topLevel);
  // Mostly the same one on every device, so that they contend for it.
  const repeats = topLevel.filter(each => each.repeatRule).sort((a, b) => compareText(a.createdAt, b.createdAt));
  const repeat = dice.chance(0.6) ? repeats[0] : dice.pick(repeats);
  const trashed = dice.pick([...planner.task.values()].filter(each => each.removal === 'trash'));
  const tag = task && dice.pick(tagsOf(planner, task.id));
  const list = dice.pick(live('category').filter(each => !each.isInbox));
  const habit = dice.pick(live('habit'));
  const date = plusDays(today, -dice.below(2));
  const draft = () => ({ id: dice.id(), title: text(), categoryId: dice.pick(live('category')).id, tags: TAGS.filter(() => dice.chance(0.3)) });
  const deletedAt = now.toISOString();

  const actions = [
    [1, () => addTask(planner, { ...draft(), ...dice.chance(0.7) && deadline() })],
    [repeat ? 0.5 : 30, () => addTask(planner, { ...draft(), ...deadline(), repeatRule: dice.pick(RULES) })],
    [2, () => parent && addTask(planner, { id: dice.id(), title: text(), parentId: parent.id, ...dice.chance(0.3) && deadline() })],
    [4, () => task && edit(task, { title: text() }, { notes: text() }, { priority: dice.pick(PRIORITIES) }, { title: text(), sortIndex: dice.below(99) })],
    [2, () => task && setDeadline(task, dice.chance(0.8) ? deadline() : { dueDate: null, dueTime: null })],
    [1, () => task && editTask(task.id, { reminderOffsets: [0, 30, 1440].filter(() => dice.chance(0.5)) })],
    [1, () => parent?.dueDate && edit(parent, { repeatRule: dice.pick(RULES) }, { repeatRule: null }, { ...deadline(), repeatRule: 'daily' })],
    [1, () => parent && editTask(parent.id, { categoryId: dice.pick(live('category')).id })],
    [1, () => task && task !== parent && !task.repeatRule && subtasksOf(planner, task.id).length === 0 && edit(task, { parentId: parent.id }, { parentId: null })],
    [2, () => task && setStatus(planner, { task, status: dice.pick(STATUSES) }, now)],
    [7, () => repeat && setStatus(planner, { task: repeat, status: repeat.status === 'done' ? 'todo' : 'done' }, now)],
    [0.5, () => repeat && skipOccurrence(planner, repeat, now)],
    [1, () => task && addTag(planner, task.id, dice.pick(TAGS))],
    [2, () => tag && removeTag(planner, { taskId: task.id, tagId: tag.id }, now)],
    [1.5, () => task && trashTask(task.id, now)],
    [2, () => trashed && restoreTask(trashed.id)],
    [0.5, () => trashed && eraseTask(trashed.id, now)],
    [list ? 0.3 : 3, () => edit({ entity: 'category', id: dice.id() }, { name: text() })],
    [0.5, () => list && edit(list, { name: text() }, { view: 'board' })],
    [0.5, () => list && [
      ...topLevel.filter(each => categoryOf(planner, each) === list && dice.chance(0.5)).flatMap(each => trashTask(each.id, now)),
      ...edit(list, { deletedAt }),
    ]],
    [habit ? 0.1 : 2, () => edit({ entity: 'habit', id: dice.id() }, { name: text(), reminderTime: time() })],
    [1, () => habit && edit(habit, { name: text() }, { weekdays: 1 + dice.below(127) }, { archived: !habit.archived }, { reminderTime: time() }, { deletedAt })],
    [2, () => habit && setChecked(planner, { habitId: habit.id, date, checked: !isChecked(planner, habit.id, date) }, now)],
    [0.5, () => edit(userOf(planner), { language: dice.pick(LANGUAGES) }, { timeZone: dice.pick(ZONES) })],
    [0.5, () => edit({ entity: 'settings', id: userOf(planner).id }, { theme: dice.pick(THEMES) }, { quietStart: time(), quietEnd: time() })],
  ];
  let roll = dice.fraction() * actions.reduce((sum, [weight]) => sum + weight, 0);
  const [, act] = actions.find(([weight]) => (roll -= weight) < 0);
  return act() || [];
}
