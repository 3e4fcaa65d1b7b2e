import type { ReactNode } from 'react';
import { isChecked, isTargetDay } from '@pora/core/habits/checks';
import { streaksOf } from '@pora/core/habits/streaks';
import { daysFrom, weekStart } from '@pora/core/time/days';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CheckCircle } from '@/components/ui/check-circle';
import { Pill } from '@/components/ui/chip';
import { Card } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatDay } from '@/lib/date-text';
import { device } from '@/lib/device';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { scheduleText, toggleCheck } from './habit-days';

export function HabitCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const week = daysFrom(weekStart(today, device.firstWeekday), 7);
  const habit = usePlanner(planner => planner.habit.get(id));
  const streaks = usePlanner(useShallow(planner => habit && streaksOf(planner, habit, today)));
  const checkedDays = usePlanner(useShallow(planner => week.filter(day => isChecked(planner, id, day))));
  if (!habit || !streaks)
    return null;

  const summary = `${scheduleText(habit)} · ${t('habits.best', { count: streaks.best })}`;
  return (
    <Card className="my-0.5">
      <Touchable
        aria-label={`${habit.name}, ${t('habits.currentStreak')} ${streaks.current}, ${summary}`}
        className="flex-row items-center gap-3 rounded-2xl px-3.5 py-3"
        onPress={() => router.push(`/habit/${id}`)}
      >
        <View className="flex-1">
          <Text variant="strong">{habit.name}</Text>
          <Text variant="detail" tone="muted">{summary}</Text>
        </View>
        {!habit.archived && <Pill icon="flame" tone={streaks.current > 0 ? 'warn' : 'muted'} label={String(streaks.current)} />}
      </Touchable>
      {!habit.archived && (
        <View className="flex-row px-2 pb-3">
          {week.map((day) => {
            const checked = checkedDays.includes(day);
            const isTarget = isTargetDay(habit, day);
            const name = (
              <Text
                variant="detail"
                tone={day === today ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.3}
                className="mt-1"
              >
                {formatDay(day, 'weekdayShort')}
              </Text>
            );
            return day <= today && (isTarget || checked)
              ? (
                  <CheckCircle
                    key={day}
                    shape="large"
                    tone={day === today ? 'action' : 'muted'}
                    label={`${habit.name}, ${day === today ? t('dates.today') : formatDay(day, 'full')}`}
                    checked={checked}
                    className="flex-1"
                    onPress={() => toggleCheck(id, day)}
                  >
                    {name}
                  </CheckCircle>
                )
              : (
                  <View key={day} aria-hidden className="flex-1 items-center">
                    <View className={`size-8 items-center justify-center rounded-full roomy:size-9 ${isTarget ? 'border border-dashed border-outline' : ''}`}>
                      {!isTarget && <View className="h-0.5 w-2.5 bg-outline" />}
                    </View>
                    {name}
                  </View>
                );
          })}
        </View>
      )}
    </Card>
  );
}
