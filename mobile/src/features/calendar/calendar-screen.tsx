import type { Day } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { daysFrom, plusDays, plusMonths, weekStart } from '@pora/core/time/days';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { DragArea } from '@/components/ui/drag/drag-area';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { AddButton } from '@/features/quick-add/add-button';
import { Screen } from '@/features/shell/screen';
import { dayRange, formatDay } from '@/lib/date-text';
import { device } from '@/lib/device';
import { values } from '@/lib/storage/values';
import { useToday } from '@/store/clock';
import { MonthView } from './month-view';
import { WeekView } from './week-view';

const MODES = ['week', 'month'] as const;
const A_DAY = /^(?:19|2[01])\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

/** The day and the mode are in the address, so that reloading keeps them. */
export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ day?: string; mode?: string }>();
  const day = params.day !== undefined && A_DAY.test(params.day) ? plusDays(params.day, 0) : today;
  const mode = MODES.find(each => each === params.mode) ?? values.get('calendarMode') ?? 'week';
  const first = weekStart(day, device.firstWeekday);

  const goTo = (next: Day | undefined): void => router.setParams({ day: next });
  const step = (by: number): void => goTo(mode === 'week' ? plusDays(first, 7 * by) : plusMonths(day, by));
  const switchMode = (next: typeof mode): void => {
    values.set('calendarMode', next);
    router.setParams({ mode: next });
  };

  return (
    <Screen
      fullWidth
      title={formatDay(day, 'month')}
      switcher={(
        <Segmented
          label={t('lists.view')}
          options={MODES.map(value => ({ value, label: t(`calendar.${value}`) }))}
          value={mode}
          onChange={switchMode}
        />
      )}
    >
      <View className="-mt-3 flex-row items-center pr-2 pl-5">
        <Text variant="detail" tone="muted" aria-live="polite" className="flex-1">{mode === 'week' ? dayRange(first, plusDays(first, 6), today) : day.slice(0, 4)}</Text>
        <IconButton bare icon="chevron-back" label={t(`calendar.previous.${mode}`)} onPress={() => step(-1)} />
        <Button shape="smallLink" label={t('dates.today')} onPress={() => goTo(undefined)} />
        <IconButton bare icon="chevron-forward" label={t(`calendar.next.${mode}`)} onPress={() => step(1)} />
      </View>
      <DragArea>
        {mode === 'week'
          ? <WeekView days={daysFrom(first, 7)} onOpenDay={opened => router.setParams({ day: opened, mode: 'month' })} />
          : <MonthView selected={day} onSelect={goTo} />}
      </DragArea>
      <AddButton dueDate={mode === 'week' && weekStart(today, device.firstWeekday) === first ? today : day} />
    </Screen>
  );
}
