import type { Habit } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { LIMITS } from '@pora/core/model/limits';
import { useTranslation } from 'react-i18next';
import { WeekdayPicker } from '@/components/ui/option-grid';
import { OptionalTimeRow } from '@/components/ui/optional-time-row';
import { RowGroup, SectionTitle } from '@/components/ui/rows';
import { NamedRecordSheet } from '@/features/pickers/named-record-sheet';
import { heldDailyText } from '@/features/tasks/quiet-hours-text';
import { WEEK } from '@/lib/date-text';
import { currentPlanner } from '@/store/planner-store';
import { maskOf, weekdaysIn } from './habit-days';

const EVERY_DAY: Pick<Habit, 'weekdays' | 'reminderTime'> = { weekdays: maskOf(WEEK), reminderTime: null };

/** Makes a habit, or changes `habit`. */
export function HabitEditor({ habit, onClose }: { habit?: Habit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <NamedRecordSheet
      entity="habit"
      record={habit}
      defaults={EVERY_DAY}
      label={t(habit ? 'habits.edit' : 'habits.new')}
      nameLimit={LIMITS.habitName}
      onClose={onClose}
    >
      {({ weekdays, reminderTime }, change) => (
        <>
          <SectionTitle title={t('dates.daysOfWeek')} />
          <WeekdayPicker value={weekdaysIn(weekdays)} onChange={days => change({ weekdays: maskOf(days) })} />
          <RowGroup className="mt-4">
            <OptionalTimeRow
              icon="notifications-outline"
              tone="warn"
              label={t('habits.reminder')}
              detail={heldDailyText(currentPlanner(), reminderTime)}
              time={reminderTime}
              defaultTime="09:00"
              onChange={time => change({ reminderTime: time })}
            />
          </RowGroup>
        </>
      )}
    </NamedRecordSheet>
  );
}
