import type { Planner } from '@pora/core/model/planner';
import type { Task, Time } from '@pora/core/model/records';
import { settingsOf, todayOf, userOf } from '@pora/core/model/planner';
import { heldUntil } from '@pora/core/reminders/quiet-hours';
import { fireTime } from '@pora/core/reminders/timing';
import { plusDays } from '@pora/core/time/days';
import { formatTime } from '@/lib/date-text';
import { i18n } from '@/lib/i18n';

type Reminded = Pick<Task, 'dueDate' | 'dueTime'> & Partial<Pick<Task, 'reminderOffsets' | 'ignoreQuietHours' | 'status'>>;

/** Says until when, if quiet hours will hold one of the task's coming reminders. */
export function heldText(planner: Planner, { dueDate, dueTime, reminderOffsets = [0], ignoreQuietHours, status }: Reminded): string | undefined {
  if (dueDate === null || ignoreQuietHours || status === 'done')
    return undefined;
  const { timeZone } = userOf(planner);
  const settings = settingsOf(planner);
  const isHeld = reminderOffsets.some(offset => Number(heldUntil(fireTime({ dueDate, dueTime }, offset, timeZone), settings, timeZone)) > Date.now());
  return isHeld ? i18n.t('reminders.held', { time: formatTime(settings.quietEnd) }) : undefined;
}

/** The same for a message that is sent at this time every day. */
export function heldDailyText(planner: Planner, time: Time | null): string | undefined {
  return time === null ? undefined : heldText(planner, { dueDate: plusDays(todayOf(planner, new Date()), 1), dueTime: time });
}
