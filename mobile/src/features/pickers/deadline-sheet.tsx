import type { Day } from '@pora/core/model/records';
import type { Deadline } from '@pora/core/tasks/deadline';
import type { ReactNode } from 'react';
import type { PickerProps } from '@/components/ui/choice-sheet';
import { ALL_DAY_TIME } from '@pora/core/reminders/timing';
import { minutesOf, plusDays, timeFrom, weekStart } from '@pora/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { SheetRow } from '@/components/ui/sheet-row';
import { TimeSheet } from '@/components/ui/time-sheet';
import { formatTime } from '@/lib/date-text';
import { useClock } from '@/store/clock';
import { DayPicker } from './day-picker';

export function DeadlineSheet({ value: { dueDate, dueTime }, onChange, onClose }: PickerProps<Deadline>): ReactNode {
  const { t } = useTranslation();
  const now = useClock();
  const day = dueDate ?? now.day;
  const nextHour = timeFrom(Math.min(Math.floor(minutesOf(now.time) / 60 + 1) * 60, 24 * 60 - 1));
  const [whileAllDay, setWhileAllDay] = useState(dueTime);
  const time = dueTime ?? whileAllDay ?? (day === now.day ? nextHour : ALL_DAY_TIME);
  const setAllDay = (allDay: boolean): void => {
    setWhileAllDay(time);
    onChange({ dueDate: day, dueTime: allDay ? null : time });
  };
  const finishWith = (picked: Day | null) => (): void => {
    onChange({ dueDate: picked, dueTime: picked && dueTime });
    onClose();
  };
  return (
    <Sheet label={t('task.deadline')} footer={<Button label={t('common.done')} onPress={onClose} />} onClose={onClose}>
      <View className="gap-3">
        <ChipWrap>
          <Chip tone="action" label={t('dates.today')} onPress={finishWith(now.day)} />
          <Chip tone="action" label={t('dates.tomorrow')} onPress={finishWith(plusDays(now.day, 1))} />
          <Chip tone="action" label={t('dates.nextWeek')} onPress={finishWith(plusDays(weekStart(now.day), 7))} />
          {dueDate !== null && <Chip label={t('dates.none')} onPress={finishWith(null)} />}
        </ChipWrap>
        <DayPicker value={dueDate} onChange={picked => onChange({ dueDate: picked, dueTime })} />
        <RowGroup>
          <SwitchRow icon="sunny-outline" tone="warn" label={t('dates.allDay')} on={dueTime === null} onChange={setAllDay} />
          <SheetRow icon="time-outline" label={t('time.title')} value={dueTime === null ? t('time.none') : formatTime(dueTime)}>
            {close => (
              <TimeSheet
                label={t('time.title')}
                value={dueTime}
                suggested={time}
                onChange={picked => onChange({ dueDate: day, dueTime: picked })}
                onClose={close}
              />
            )}
          </SheetRow>
        </RowGroup>
      </View>
    </Sheet>
  );
}
