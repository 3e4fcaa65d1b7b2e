import type { ImportReport } from '@pora/core/model/import-report';
import type { Translate } from '../../lib/i18n';
import type { Incoming, Records } from './incoming';
import { groupBy } from '@pora/core/model/group-by';

const EXAMPLES = 5;

/** An export also holds the trash, which is restored and not counted. */
function live<Edit extends { fields: { deletedAt?: string | null } }>(edits: Edit[]): Edit[] {
  return edits.filter(edit => !edit.fields.deletedAt);
}

/** Notices come in the order of their sentences, which puts first what most needs a look. */
export function reportOn({ source, records, notices }: Incoming, added: Records, t: Translate): ImportReport {
  const tasks = live(added.task);
  const taskIds = new Set(tasks.map(task => task.id));
  const byCode = groupBy(notices, ({ code, taskId }): string | null => taskId === undefined || taskIds.has(taskId) ? code : null);
  return {
    source,
    counts: {
      lists: live(added.category).length,
      tasks: tasks.length,
      subtasks: tasks.filter(task => task.fields.parentId).length,
      completed: tasks.filter(task => task.fields.status === 'done').length,
      tags: live(added.tag).length,
      habits: live(added.habit).length,
    },
    alreadyImported: live(records.task).length - tasks.length,
    notices: Object.entries(t('import.notice', { returnObjects: true })).flatMap(([code, message]) => {
      const group = byCode.get(code) ?? [];
      const examples = [...new Set(group.flatMap(notice => notice.example ?? []))].slice(0, EXAMPLES);
      return group.length > 0 ? { code, count: group.length, message, examples } : [];
    }),
  };
}
