import type { AgendaEntry } from '@pora/core/calendar/agenda';
import type { Day } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { agendaFor } from '@pora/core/calendar/agenda';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDropZone } from '@/components/ui/drag/use-drop-zone';
import { DayNumber } from '@/components/ui/month-grid';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { formatDay } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { useListedPlanner } from '@/store/listed-planner';
import { landingAt } from './calendar-task';
import { HourGrid } from './hour-grid';
import { TaskStack } from './task-stack';
import { columnAt, GUTTER } from './week-geometry';

export type WeekDay = { day: Day; tasks: AgendaEntry[] };

export function WeekView({ days, onOpenDay }: { days: Day[]; onOpenDay: (day: Day) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const planner = useListedPlanner();
  const agenda = agendaFor(planner, days, today);
  const week: WeekDay[] = days.map(day => ({ day, tasks: agenda.get(day) ?? [] }));

  const allDayZone = useDropZone({
    locate({ id, pointer, zone }) {
      const { index, ...column } = columnAt(pointer.x, zone.width);
      const [task, dueDate] = [planner.task.get(id), days[index]];
      return task && dueDate ? landingAt(task, { dueDate, dueTime: null }, { ...column, y: 0, height: zone.height }) : undefined;
    },
  });

  return (
    <>
      <View className="flex-row" style={{ paddingLeft: GUTTER }}>
        {days.map(day => (
          <Touchable key={day} aria-label={formatDay(day, 'full')} className="flex-1 items-center rounded-xl pb-1" onPress={() => onOpenDay(day)}>
            <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>{formatDay(day, 'weekdayShort')}</Text>
            <DayNumber day={day} tone={day === today ? 'filled' : 'ink'} circled={day === today} />
          </Touchable>
        ))}
      </View>
      <View ref={allDayZone} collapsable={false} role="group" aria-label={t('dates.allDay')} className="min-h-11 flex-row border-b border-hairline">
        <Text variant="tiny" tone="muted" className="pt-1 pr-1.5 text-right" style={{ width: GUTTER }}>{t('dates.allDay')}</Text>
        {week.map(({ day, tasks }) => (
          <View key={day} className="flex-1 pb-0.5">
            <Touchable
              aria-label={t('calendar.addOn', { day: formatDay(day, 'long') })}
              className="absolute inset-0"
              onPress={() => openQuickAdd({ dueDate: day })}
            />
            <TaskStack tasks={tasks.filter(task => task.allDay)} onMore={() => onOpenDay(day)} />
          </View>
        ))}
      </View>
      <HourGrid week={week} onOpenDay={onOpenDay} />
    </>
  );
}
