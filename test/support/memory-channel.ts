import type { Reminder, ReminderChannel } from '../../mobile/src/lib/reminder-channel';
import { MINUTE_MS } from '@pora/core/time/days';
import { reminderId } from '../../mobile/src/lib/reminder-channel';

/** Keeps reminders in memory and fires them when its clock is moved. */
export class MemoryChannel implements ReminderChannel {
  readonly fired: Reminder[] = [];
  active = true;
  private readonly waiting = new Map<string, Reminder>();

  constructor(private now: Date, private readonly deadlineOf: (taskId: string) => Date) {}

  schedule = (reminder: Reminder) => {
    if (!this.isDue(reminder))
      this.waiting.set(reminderId(reminder), reminder);
  };

  cancel = (id: string) => void this.waiting.delete(id);

  status = async () => ({ active: this.active, botUrl: 'https://t.me/example_bot' });

  moveClockTo(time: Date) {
    this.now = time;
    for (const [id, reminder] of this.waiting) {
      if (this.isDue(reminder) && this.waiting.delete(id) && this.active)
        this.fired.push(reminder);
    }
  }

  private isDue({ taskId, offsetMin }: Reminder) {
    return this.deadlineOf(taskId).getTime() - offsetMin * MINUTE_MS <= this.now.getTime();
  }
}
