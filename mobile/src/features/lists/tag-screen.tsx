import type { ReactNode } from 'react';
import { smartLists } from '@pora/core/lists/smart-lists';
import { byLatestCompletion, byUrgency } from '@pora/core/tasks/order';
import { isOpen } from '@pora/core/tasks/queries';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionedList } from '@/components/ui/sectioned-list';
import { AddButton } from '@/features/quick-add/add-button';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { NotFoundScreen } from '@/features/shell/failure-screens';
import { LIST_PADDING, Screen } from '@/features/shell/screen';
import { FullTaskItem } from '@/features/tasks/task-row';
import { useDoneSection } from '@/features/tasks/use-done-section';
import { useListedPlanner } from '@/store/listed-planner';

export function TagScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const planner = useListedPlanner();
  const tag = planner.tag.get(id);
  const tasks = smartLists(planner).find(list => list.tag.id === id)?.tasks ?? [];
  const open = tasks.filter(isOpen).sort(byUrgency);
  const done = useDoneSection(tasks.filter(task => !isOpen(task)).sort(byLatestCompletion));
  if (!tag)
    return <NotFoundScreen />;
  const empty = (
    <EmptyState icon="pricetag" tone="done" title={t('tags.empty')}>
      <Button shape="pill" tone="action" label={t('lists.addFirst')} onPress={openQuickAdd} />
    </EmptyState>
  );
  return (
    <Screen nested parent="/lists" title={`#${tag.name}`} subtitle={t('lists.openTasks', { count: open.length })}>
      <SectionedList sections={[{ key: 'open', items: open }, done]} Item={FullTaskItem} padding={LIST_PADDING} empty={empty} />
      <AddButton nested tag={tag.name} />
    </Screen>
  );
}
