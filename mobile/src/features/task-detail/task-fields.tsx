import type { Category, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { siblingsOf } from '@pora/core/lists/categories';
import { sortIndexAt } from '@pora/core/model/defaults';
import { editTask } from '@pora/core/tasks/edit';
import { isOpen } from '@pora/core/tasks/queries';
import { skipOccurrence } from '@pora/core/tasks/status';
import { tagsOf } from '@pora/core/tasks/tags';
import { useTranslation } from 'react-i18next';
import { Footnote, Row, RowGroup } from '@/components/ui/rows';
import { SheetRow } from '@/components/ui/sheet-row';
import { listIcon, listName, listTone } from '@/features/lists/list-look';
import { DeadlineSheet } from '@/features/pickers/deadline-sheet';
import { ListSheet } from '@/features/pickers/list-sheet';
import { PositionRow } from '@/features/pickers/position-row';
import { PrioritySheet } from '@/features/pickers/priority-sheet';
import { save, saveWithUndo } from '@/features/shell/save';
import { heldText } from '@/features/tasks/quiet-hours-text';
import { reschedule } from '@/features/tasks/task-actions';
import { PRIORITY_TONES, repeatText } from '@/features/tasks/task-text';
import { deadlineText } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { RemindersSheet, reminderText } from './reminders-sheet';
import { RepeatSheet } from './repeat-sheet';
import { TagsSheet } from './tags-sheet';

export function TaskFields({ task, list }: { task: Task; list: Category }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const planner = usePlanner(whole => whole);
  const tags = tagsOf(planner, task.id).map(tag => `#${tag.name}`).join(' ');
  const reminders = task.dueDate && [...task.reminderOffsets].sort((a, b) => b - a).map(offset => reminderText(task, offset)).join(', ');
  const held = heldText(planner, task);
  const when = deadlineText(task, today);

  function moveTo(categoryId: string): void {
    const name = listName(planner.category.get(categoryId) ?? list);
    saveWithUndo(editTask(task.id, { categoryId, sortIndex: sortIndexAt(new Date().toISOString()) }), t('task.movedTo', { name }));
  }

  return (
    <>
      <RowGroup>
        <SheetRow icon="calendar-outline" label={t('task.deadline')} value={task.allDay ? t('dates.dayAllDay', { day: when }) : when}>
          {close => <DeadlineSheet value={task} onChange={deadline => reschedule(task, deadline)} onClose={close} />}
        </SheetRow>
        <SheetRow icon="notifications-outline" tone="warn" label={t('reminders.title')} value={reminders || t('common.none')}>
          {close => <RemindersSheet task={task} onClose={close} />}
        </SheetRow>
        <SheetRow icon="repeat-outline" tone="done" label={t('repeat.title')} value={repeatText(task.repeatRule)}>
          {close => <RepeatSheet task={task} onClose={close} />}
        </SheetRow>
        <SheetRow icon="flag-outline" tone={PRIORITY_TONES[task.priority]} label={t('task.priority')} value={t(`priority.${task.priority}`)}>
          {close => <PrioritySheet value={task.priority} onChange={priority => save(editTask(task.id, { priority }))} onClose={close} />}
        </SheetRow>
        {task.parentId === null && (
          <SheetRow icon={`${listIcon(list)}-outline`} tone={listTone(list)} label={t('task.list')} value={listName(list)}>
            {close => <ListSheet value={list.id} onChange={moveTo} onClose={close} />}
          </SheetRow>
        )}
        <SheetRow icon="pricetag-outline" tone="done" label={t('tags.title')} value={tags || t('common.none')}>
          {close => <TagsSheet taskId={task.id} onClose={close} />}
        </SheetRow>
      </RowGroup>
      {held !== undefined && <Footnote tone="info">{held}</Footnote>}
    </>
  );
}

export function TaskActions({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner(whole => whole);
  const skip = isOpen(task) ? skipOccurrence(planner, task, new Date()) : [];
  const siblings = siblingsOf(planner, task);
  return (skip.length > 0 || siblings.length > 1) && (
    <RowGroup className="mt-5">
      {skip.length > 0 && (
        <Row
          icon="play-skip-forward-outline"
          tone="done"
          label={t('repeat.skip')}
          onPress={() => saveWithUndo(skip, t('repeat.skipped'))}
        >
          {false}
        </Row>
      )}
      {siblings.length > 1 && <PositionRow record={task} siblings={siblings} />}
    </RowGroup>
  );
}
