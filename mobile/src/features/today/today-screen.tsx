import type { ReactNode } from 'react';
import type { Section } from '@/components/ui/sectioned-list';
import { taskStreak } from '@pora/core/stats/completions';
import { moveToToday, planDay } from '@pora/core/tasks/today';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { Text } from '@/components/ui/text';
import { AddButton } from '@/features/quick-add/add-button';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { HeaderLink } from '@/features/shell/header-link';
import { Notices } from '@/features/shell/notices';
import { saveWithUndo } from '@/features/shell/save';
import { LIST_PADDING, Screen } from '@/features/shell/screen';
import { taskItem, TaskRow } from '@/features/tasks/task-row';
import { useDoneSection } from '@/features/tasks/use-done-section';
import { formatDay } from '@/lib/date-text';
import { useFirstFrame } from '@/lib/next-frame';
import { useClock } from '@/store/clock';
import { useListedPlanner } from '@/store/listed-planner';

const TodayItem = taskItem(task => <TaskRow task={task} known="today" />);

function Progress({ done, total, streak }: { done: number; total: number; streak: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('today.progress', { done, total });
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>{label}</Text>
        {streak > 0 && (
          <View accessible role="img" aria-label={t('today.streak', { count: streak })} className="flex-row items-center gap-1">
            <Icon name="flame" tone="warn" size={14} />
            <Text variant="detail" tone="warn">{t('span.days', { count: streak })}</Text>
          </View>
        )}
      </View>
      <ProgressBar label={label} share={done / total} />
    </Card>
  );
}

function NothingLeft({ state }: { state: 'first' | 'free' | 'finished' }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={state === 'finished' ? 'checkmark-done' : 'sunny'}
      tone={state === 'finished' ? 'done' : 'action'}
      title={t(`today.empty.${state}`)}
      hint={state === 'first' ? t('today.empty.firstHint') : undefined}
    >
      <Button shape="pill" tone={state === 'first' ? 'filled' : 'action'} label={t('today.empty.plan')} onPress={openQuickAdd} />
      {state === 'first' && <Button shape="link" label={t('today.empty.import')} onPress={() => router.push('/settings/import')} />}
    </EmptyState>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const planner = useListedPlanner();
  const now = useClock();
  const { overdue, due, important, done } = planDay(planner, now);
  const left = overdue.length + due.length + important.length;
  const streak = useFirstFrame() ? 0 : taskStreak(planner, now.day);
  const moveOverdue = (): void => void saveWithUndo(moveToToday(overdue, now), t('today.moved', { count: overdue.length }));

  const sections: Section[] = [
    {
      key: 'overdue',
      title: `${t('today.overdue')} · ${overdue.length}`,
      tone: 'danger',
      action: overdue.length > 0 && <Button shape="smallLink" label={t('today.moveToToday')} onPress={moveOverdue} />,
      items: overdue,
    },
    { key: 'due', title: `${t('today.title')} · ${due.length}`, items: due },
    { key: 'important', title: t('today.important'), items: important },
    useDoneSection(done),
  ];
  const emptyState = done.length > 0 ? 'finished' : 'free';
  const header = (
    <>
      <Notices />
      {left + done.length > 0 && <Progress done={done.length} total={left + done.length} streak={streak} />}
      {left === 0 && <NothingLeft state={planner.task.size === 0 ? 'first' : emptyState} />}
    </>
  );

  return (
    <Screen
      title={t('today.title')}
      subtitle={formatDay(now.day, 'full')}
      actions={[<HeaderLink key="search" to="search" />, <HeaderLink key="settings" to="settings" />]}
    >
      <SectionedList sections={sections} Item={TodayItem} padding={LIST_PADDING} header={header} />
      <AddButton dueDate={now.day} />
    </Screen>
  );
}
