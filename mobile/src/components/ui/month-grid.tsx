import type { Day } from '@pora/core/model/records';
import type { ReactNode, Ref } from 'react';
import type { Tone } from './tones';
import { daysBetween, daysFrom, monthLength, monthStart, partsOf, plusMonths, weekStart } from '@pora/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, WEEK, weekdayName } from '@/lib/date-text';
import { device } from '@/lib/device';
import { IconButton } from './button';
import { Card } from './rows';
import { Text } from './text';
import { TONES } from './tones';

/** The whole weeks that cover the month of `day`. */
export function monthGridDays(day: Day): Day[] {
  const first = weekStart(monthStart(day), device.firstWeekday);
  return daysFrom(first, Math.ceil((daysBetween(first, monthStart(day)) + monthLength(day)) / 7) * 7);
}

export function DayNumber({ day, tone, circled }: { day: Day; tone: Tone; circled: boolean }): ReactNode {
  return (
    <View className={`size-8 items-center justify-center rounded-full ${circled ? TONES[tone].soft : ''}`}>
      <Text tone={tone} maxFontSizeMultiplier={1.3}>{partsOf(day).date}</Text>
    </View>
  );
}

/** How a day of a month grid is marked. */
export function dayMark(day: Day, { month, today, selected }: { month: Day; today: Day; selected: Day | null }): { tone: Tone; circled: boolean } {
  if (day === selected || day === today)
    return { tone: day === selected ? 'filled' : 'action', circled: true };
  return { tone: monthStart(day) === monthStart(month) ? 'ink' : 'muted', circled: false };
}

type Props = { month: Day; renderDay: (day: Day, month: Day) => ReactNode };

/** `ref` is given the days, without the names above them. */
export function MonthGrid({ month, renderDay, ref }: Props & { ref?: Ref<View> }): ReactNode {
  const days = monthGridDays(month);
  return (
    <>
      <View aria-hidden className="flex-row pb-1">
        {WEEK.map(weekday => (
          <Text
            key={weekday}
            variant="detail"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekdayName(weekday)}
          </Text>
        ))}
      </View>
      <View ref={ref} collapsable={false}>
        {Array.from({ length: days.length / 7 }, (_, week) => (
          <View key={week} className="flex-row">
            {days.slice(week * 7, week * 7 + 7).map((day, column) => <View key={column} className="flex-1">{renderDay(day, month)}</View>)}
          </View>
        ))}
      </View>
    </>
  );
}

/** A month grid with its own Previous and Next. It opens on `month`. */
export function MonthPager({ month: first, renderDay }: Props): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(first);
  return (
    <Card className="px-1.5 pb-1.5">
      <View className="flex-row items-center py-1 pl-3">
        <Text variant="strong" aria-live="polite" className="flex-1">{formatDay(month, 'monthWithYear')}</Text>
        <IconButton bare icon="chevron-back" label={t('calendar.previous.month')} onPress={() => setMonth(plusMonths(month, -1))} />
        <IconButton bare icon="chevron-forward" label={t('calendar.next.month')} onPress={() => setMonth(plusMonths(month, 1))} />
      </View>
      <MonthGrid month={month} renderDay={renderDay} />
    </Card>
  );
}
