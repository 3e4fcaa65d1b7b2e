import type { Category, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { tasksIn } from '@pora/core/lists/categories';
import { CATEGORY_VIEWS } from '@pora/core/model/records';
import { byLatestCompletion } from '@pora/core/tasks/order';
import { isOpen } from '@pora/core/tasks/queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { DragArea } from '@/components/ui/drag/drag-area';
import { EmptyState } from '@/components/ui/empty-state';
import { Card } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { Segmented } from '@/components/ui/segmented';
import { useIsWide } from '@/components/ui/use-is-wide';
import { AddButton } from '@/features/quick-add/add-button';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { save } from '@/features/shell/save';
import { CARD_PADDING, LIST_PADDING, Screen } from '@/features/shell/screen';
import { useRouteRecord } from '@/features/shell/use-route-record';
import { AddItemField } from '@/features/tasks/add-item-field';
import { taskItem, TaskRow } from '@/features/tasks/task-row';
import { useDoneSection } from '@/features/tasks/use-done-section';
import { useListedPlanner } from '@/store/listed-planner';
import { Board } from './board';
import { IdeaCard } from './idea-card';
import { ListEditor } from './list-editor';
import { listIcon, listName, listTone } from './list-look';
import { reorderAmong } from './reorder-among';

const ITEMS = {
  tasks: taskItem(task => <TaskRow task={task} known="list" />),
  checklist: taskItem(task => <TaskRow task={task} />),
  ideas: taskItem(task => <IdeaCard task={task} />),
};

type ContentProps = { list: Category; tasks: Task[] };

function EmptyList({ list }: { list: Category }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={listIcon(list)} tone={listTone(list)} title={t(`lists.empty.${list.kind}`)}>
      {list.kind !== 'checklist' && <Button shape="pill" tone="action" label={t('lists.addFirst')} onPress={openQuickAdd} />}
    </EmptyState>
  );
}

function Rows({ list, tasks }: ContentProps): ReactNode {
  const open = tasks.filter(isOpen);
  const done = useDoneSection(tasks.filter(task => !isOpen(task)).sort(byLatestCompletion));
  return (
    <SectionedList
      sections={[{ key: 'open', items: open, onDrop: reorderAmong(open) }, done]}
      Item={ITEMS[list.kind]}
      padding={LIST_PADDING}
      empty={<EmptyList list={list} />}
    />
  );
}

function Ideas({ list, tasks }: ContentProps): ReactNode {
  const columns = useIsWide() ? 3 : 2;
  return (
    <SectionedList
      look="cards"
      columns={columns}
      sections={[{ key: 'ideas', items: tasks, onDrop: reorderAmong(tasks) }]}
      Item={ITEMS.ideas}
      padding={CARD_PADDING}
      empty={<EmptyList list={list} />}
    />
  );
}

function ListContent({ list }: { list: Category }): ReactNode {
  const { t } = useTranslation();
  const tasks = tasksIn(useListedPlanner(), list.id);
  const [editing, setEditing] = useState(false);
  const { id, kind, view } = list;
  const isBoard = kind === 'tasks' && view === 'board';
  const Content = kind === 'ideas' ? Ideas : Rows;
  const switcher = kind === 'tasks' && (
    <Segmented
      label={t('lists.view')}
      options={CATEGORY_VIEWS.map(value => ({ value, label: t(`lists.views.${value}`) }))}
      value={view}
      onChange={next => save([{ entity: 'category', id, fields: { view: next } }])}
    />
  );
  return (
    <Screen
      nested
      parent="/lists"
      fullWidth={isBoard}
      title={listName(list)}
      switcher={switcher}
      actions={!list.isInbox && <IconButton icon="create-outline" label={t('lists.edit')} onPress={() => setEditing(true)} />}
    >
      {kind === 'checklist' && <View className="px-5 pb-3"><Card><AddItemField label={t('lists.addItem')} fields={{ categoryId: id }} /></Card></View>}
      <DragArea>{isBoard ? <Board tasks={tasks} /> : <Content list={list} tasks={tasks} />}</DragArea>
      <AddButton nested categoryId={id} />
      {editing && <ListEditor list={list} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function ListScreen(): ReactNode {
  const list = useRouteRecord('category');
  return list && <ListContent list={list} />;
}
