import type { CategoryKind } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { Section } from '@/components/ui/sectioned-list';
import { liveCategories, tasksByCategory } from '@pora/core/lists/categories';
import { smartLists } from '@pora/core/lists/smart-lists';
import { trashedTasks } from '@pora/core/lists/trash';
import { CATEGORY_KINDS } from '@pora/core/model/records';
import { isOpen, presentTasks } from '@pora/core/tasks/queries';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { DragArea } from '@/components/ui/drag/drag-area';
import { Row, RowGroup, SectionTitle } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { Text } from '@/components/ui/text';
import { AddButton } from '@/features/quick-add/add-button';
import { HeaderLink } from '@/features/shell/header-link';
import { LIST_PADDING, Screen } from '@/features/shell/screen';
import { useListedPlanner } from '@/store/listed-planner';
import { ListEditor } from './list-editor';
import { listIcon, listName, listTone } from './list-look';
import { reorderAmong } from './reorder-among';

const FIRST_TAGS = 24;

function ListRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const planner = useListedPlanner();
  const list = planner.category.get(id);
  if (!list)
    return null;
  const tasks = tasksByCategory(planner).get(id) ?? [];
  const open = tasks.filter(isOpen).length;
  const count = { tasks: open, ideas: tasks.length, checklist: tasks.length && t('common.partOf', { part: tasks.length - open, total: tasks.length }) }[list.kind];
  return (
    <Row
      icon={listIcon(list)}
      tone={listTone(list)}
      label={listName(list)}
      value={count ? String(count) : undefined}
      onPress={() => router.push(`/list/${id}`)}
    />
  );
}

function TagsAndTrash(): ReactNode {
  const { t } = useTranslation();
  const planner = useListedPlanner();
  const [shown, setShown] = useState(FIRST_TAGS);
  const tags = smartLists(planner);
  const trashed = trashedTasks(planner).length;
  return (
    <>
      <SectionTitle title={t('tags.title')} />
      {tags.length === 0 && <Text variant="detail" tone="muted" className="px-1">{t('tags.none')}</Text>}
      <ChipWrap>
        {tags.slice(0, shown).map(({ tag, openCount }) => (
          <Chip
            key={tag.id}
            tone="done"
            label={openCount > 0 ? `#${tag.name}  ${openCount}` : `#${tag.name}`}
            onPress={() => router.push(`/tag/${tag.id}`)}
          />
        ))}
        {tags.length > shown && <Chip label={t('common.more', { count: tags.length - shown })} onPress={() => setShown(shown * 4)} />}
      </ChipWrap>
      <RowGroup className="mt-5">
        <Row
          icon="trash-outline"
          tone="muted"
          label={t('trash.title')}
          value={trashed > 0 ? String(trashed) : undefined}
          onPress={() => router.push('/trash')}
        />
      </RowGroup>
    </>
  );
}

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const planner = useListedPlanner();
  const [creating, setCreating] = useState<CategoryKind>();
  const open = presentTasks(planner).filter(task => task.parentId === null && isOpen(task)).length;

  const sections = CATEGORY_KINDS.map((kind): Section => {
    const items = liveCategories(planner).filter(list => list.kind === kind);
    // The Inbox stays on top.
    const movable = items.filter(list => !list.isInbox);
    return {
      key: kind,
      title: t(`lists.kinds.${kind}`),
      action: items.length === 0 && (
        <Button
          shape="smallLink"
          icon="add"
          label={t('lists.startOne')}
          aria-label={`${t('lists.startOne')}: ${t(`lists.kinds.${kind}`)}`}
          onPress={() => setCreating(kind)}
        />
      ),
      items,
      onDrop: (id, gap) => reorderAmong(movable)(id, Math.max(0, gap - (items.length - movable.length))),
    };
  });

  return (
    <Screen
      title={t('lists.title')}
      subtitle={t('lists.openTasks', { count: open })}
      actions={(
        <>
          <HeaderLink to="search" />
          <IconButton icon="add" label={t('lists.new')} onPress={() => setCreating('tasks')} />
        </>
      )}
    >
      <DragArea>
        <SectionedList sections={sections} Item={ListRow} padding={LIST_PADDING} footer={<TagsAndTrash />} />
      </DragArea>
      <AddButton />
      {creating && <ListEditor kind={creating} onClose={() => setCreating(undefined)} />}
    </Screen>
  );
}
