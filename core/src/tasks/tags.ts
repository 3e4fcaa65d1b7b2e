import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Tag, TaskTag } from '../model/records';
import { groupBy } from '../model/group-by';
import { tagId, taskTagId } from '../model/ids';
import { derive, userOf } from '../model/planner';
import { isLive } from '../model/records';
import { fold } from '../text/fold';
import { compareText } from './order';

const NO_TAGS: readonly Tag[] = [];

/** What a person typed, as a tag is stored: no `#`, one case, dashes for spaces. */
export function toTagName(typed: string): string {
  return fold(typed.trim().replace(/^#+/, '').trim()).replace(/\s+/g, '-');
}

const tagsByName = derive(['tag'], ({ tag }): Map<string, Tag> =>
  new Map([...tag.values()].map(each => [each.name, each])));

const linksByTask = derive(['taskTag'], ({ taskTag }): Map<string, TaskTag[]> =>
  groupBy(taskTag.values(), link => link.taskId));

const tagsByTask = derive(['taskTag', 'tag'], (): Map<string, readonly Tag[]> => new Map());

/** A task's tags by name. The array stays the same object until some tag or link changes. */
export function tagsOf(planner: Pick<Planner, 'tag' | 'taskTag'>, taskId: string): readonly Tag[] {
  const links = linksByTask(planner).get(taskId);
  if (!links)
    return NO_TAGS;
  const known = tagsByTask(planner);
  const tags = known.get(taskId) ?? links
    .filter(isLive)
    .flatMap(link => planner.tag.get(link.tagId) ?? [])
    .filter(isLive)
    .sort((a, b) => compareText(a.name, b.name));
  known.set(taskId, tags);
  return tags;
}

export function addTag(planner: Planner, taskId: string, name: string): Edit[] {
  const known = tagsByName(planner).get(name);
  const id = known?.id ?? tagId(userOf(planner).id, name);
  const linkId = linksByTask(planner).get(taskId)?.find(link => link.tagId === id)?.id ?? taskTagId(taskId, id);
  const link: Edit = { entity: 'taskTag', id: linkId, create: true, fields: { taskId, tagId: id } };
  return known && isLive(known) ? [link] : [{ entity: 'tag', id, create: true, fields: { name } }, link];
}

export function removeTag(planner: Planner, link: Pick<TaskTag, 'taskId' | 'tagId'>, now: Date): Edit[] {
  return (linksByTask(planner).get(link.taskId) ?? [])
    .filter(each => each.tagId === link.tagId && isLive(each))
    .map(({ id }) => ({ entity: 'taskTag', id, fields: { deletedAt: now.toISOString() } }));
}
