import type { FieldsOf } from '@pora/core/model/changes';
import type { Day, Habit } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { checksOf, isChecked, isTargetDay } from '@pora/core/habits/checks';
import { streaksOf } from '@pora/core/habits/streaks';
import { isLive } from '@pora/core/model/records';
import { partsOf } from '@pora/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Figures } from '@/components/ui/figures';
import { MonthPager } from '@/components/ui/month-grid';
import { Row, RowGroup, SectionTitle } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { saveWithUndo } from '@/features/shell/save';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { useRouteRecord } from '@/features/shell/use-route-record';
import { formatDay } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { scheduleText, toggleCheck } from './habit-days';
import { HabitEditor } from './habit-editor';

function HistoryDay({ habit, day, checked }: { habit: Habit; day: Day; checked: boolean }): ReactNode {
  const today = useToday();
  const isTarget = isTargetDay(habit, day);
  const ring = day === today ? 'border-2 border-action' : 'border border-outline';
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={formatDay(day, 'fullWithYear')}
      disabled={day > today || !(isTarget || checked)}
      className="min-h-11 items-center justify-center rounded-xl"
      onPress={() => toggleCheck(habit.id, day)}
    >
      <View className={`size-8 items-center justify-center rounded-full ${checked ? 'bg-done' : isTarget ? ring : ''}`}>
        <Text variant="detailStrong" tone={checked ? 'inverse' : 'ink'} maxFontSizeMultiplier={1.3}>{partsOf(day).date}</Text>
      </View>
    </Touchable>
  );
}

function HabitDetail({ habit }: { habit: Habit }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const planner = usePlanner(whole => whole);
  const [editing, setEditing] = useState(false);
  const { id, archived } = habit;
  const { current, best } = streaksOf(planner, habit, today);
  const change = (fields: FieldsOf<'habit'>, message: string): void => void saveWithUndo([{ entity: 'habit', id, fields }], message);
  return (
    <Screen
      nested
      parent="/habits"
      title={habit.name}
      subtitle={scheduleText(habit)}
      actions={<IconButton icon="create-outline" label={t('habits.edit')} onPress={() => setEditing(true)} />}
    >
      <ScreenScroll>
        <Figures figures={[
          { label: t('habits.currentStreak'), value: current, tone: 'warn' },
          { label: t('habits.bestStreak'), value: best },
          { label: t('habits.daysDone'), value: [...checksOf(planner, id).values()].filter(isLive).length, tone: 'done' },
        ]}
        />
        <SectionTitle title={t('habits.history')} />
        <MonthPager month={today} renderDay={day => <HistoryDay habit={habit} day={day} checked={isChecked(planner, id, day)} />} />
        <RowGroup className="mt-5">
          <Row
            icon="archive-outline"
            tone="info"
            label={t(archived ? 'habits.resume' : 'habits.archive')}
            onPress={() => change({ archived: !archived }, t(archived ? 'habits.resumed' : 'habits.archived'))}
          >
            {false}
          </Row>
          <Row
            icon="trash-outline"
            tone="danger"
            labelTone="danger"
            label={t('habits.delete')}
            onPress={() => change({ deletedAt: new Date().toISOString() }, t('habits.deleted'))}
          >
            {false}
          </Row>
        </RowGroup>
      </ScreenScroll>
      {editing && <HabitEditor habit={habit} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function HabitScreen(): ReactNode {
  const habit = useRouteRecord('habit');
  return habit && <HabitDetail habit={habit} />;
}
