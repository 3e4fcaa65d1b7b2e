import type { ReactNode } from 'react';
import { isChecked, isTargetDay } from '@pora/core/habits/checks';
import { liveHabits } from '@pora/core/habits/streaks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionedList } from '@/components/ui/sectioned-list';
import { CARD_PADDING, Screen } from '@/features/shell/screen';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { HabitCard } from './habit-card';
import { HabitEditor } from './habit-editor';

export function HabitsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const habits = usePlanner(liveHabits);
  const [creating, setCreating] = useState(false);
  const active = habits.filter(habit => !habit.archived);
  const due = active.filter(habit => isTargetDay(habit, today));
  const done = usePlanner(planner => due.filter(habit => isChecked(planner, habit.id, today)).length);

  const empty = (
    <EmptyState icon="flame" tone="warn" title={t('habits.empty')} hint={t('habits.emptyHint')}>
      <Button shape="pill" label={t('habits.start')} onPress={() => setCreating(true)} />
    </EmptyState>
  );
  return (
    <Screen
      title={t('habits.title')}
      subtitle={due.length > 0 ? t('habits.progress', { done, total: due.length }) : t('habits.noneToday')}
      actions={<IconButton icon="add" label={t('habits.new')} onPress={() => setCreating(true)} />}
    >
      <SectionedList
        look="cards"
        sections={[{ key: 'active', items: active }, { key: 'archived', title: t('habits.archivedSection'), items: habits.filter(habit => habit.archived) }]}
        Item={HabitCard}
        padding={CARD_PADDING}
        empty={empty}
      />
      {creating && <HabitEditor onClose={() => setCreating(false)} />}
    </Screen>
  );
}
