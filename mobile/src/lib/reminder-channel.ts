import type { BotStatus } from '@pora/core/model/api';
import type { Edit } from '@pora/core/model/changes';
import type { Planner } from '@pora/core/model/planner';
import { editTask } from '@pora/core/tasks/edit';

/** A message about a task, so many minutes before its deadline. */
export type Reminder = { taskId: string; offsetMin: number };

/** The app's way to the bot. */
export type ReminderChannel = {
  schedule: (reminder: Reminder) => void;
  cancel: (id: string) => void;
  status: () => Promise<BotStatus>;
};

export function reminderId({ taskId, offsetMin }: Reminder): string {
  return `${taskId}/${offsetMin}`;
}

type Backend = { planner: () => Planner; commit: (edits: Edit[]) => unknown; status: () => Promise<BotStatus> };

/** Reaches the server through the outbox, so scheduling and cancelling work offline. */
export function createLiveChannel({ planner, commit, status }: Backend): ReminderChannel {
  const offsetsOf = (taskId: string): number[] => planner().task.get(taskId)?.reminderOffsets ?? [];
  return {
    schedule({ taskId, offsetMin }) {
      commit(editTask(taskId, { reminderOffsets: [...new Set([...offsetsOf(taskId), offsetMin])] }));
    },
    cancel(id) {
      const [taskId = ''] = id.split('/');
      commit(editTask(taskId, { reminderOffsets: offsetsOf(taskId).filter(offsetMin => reminderId({ taskId, offsetMin }) !== id) }));
    },
    status,
  };
}
