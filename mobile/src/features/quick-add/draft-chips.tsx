import type { ReactNode } from 'react';
import type { Draft } from './use-draft';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { smartLists, suggestTags } from '@pora/core/lists/smart-lists';
import { toTagName } from '@pora/core/tasks/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipStrip, ChipWrap } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { DeadlineSheet } from '@/features/pickers/deadline-sheet';
import { PrioritySheet } from '@/features/pickers/priority-sheet';
import { PRIORITY_TONES, repeatText } from '@/features/tasks/task-text';
import { deadlineText } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { currentPlanner } from '@/store/planner-store';

type RemovableProps = { label: string; icon?: IconName; tone: Tone; onRemove: () => void; onChange?: () => void };

/** Its cross removes it. So does the rest of it, unless that opens a picker. */
function RemovableChip({ onRemove, onChange, ...pill }: RemovableProps): ReactNode {
  const { t } = useTranslation();
  const removal = t('common.remove', { name: pill.label });
  return (
    <View className="max-w-full">
      <Chip trailingIcon="close" aria-label={onChange ? pill.label : removal} onPress={onChange ?? onRemove} {...pill} />
      {onChange && <Touchable aria-label={removal} className="absolute inset-y-0 -right-1 w-11 rounded-full" onPress={onRemove} />}
    </View>
  );
}

type Props = { draft: Draft; refocus: () => void };

/** What Quick Add understood. */
export function DraftChips({ draft: { task, pick, drop }, refocus }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [picking, setPicking] = useState<'deadline' | 'priority'>();
  const close = (): void => {
    setPicking(undefined);
    refocus();
  };
  const removing = (...what: Parameters<Draft['drop']>) => (): void => {
    drop(...what);
    refocus();
  };
  return (
    <ChipWrap>
      {task.dueDate === null
        ? <Chip icon="calendar-outline" label={t('task.deadline')} onPress={() => setPicking('deadline')} />
        : (
            <RemovableChip
              icon="calendar-outline"
              tone="action"
              label={deadlineText(task, today)}
              onChange={() => setPicking('deadline')}
              onRemove={removing('deadline')}
            />
          )}
      {task.repeatRule !== null && (
        <RemovableChip
          icon="repeat-outline"
          tone="action"
          label={repeatText(task.repeatRule)}
          onRemove={removing('repeat')}
        />
      )}
      {task.priority === 0
        ? <Chip icon="flag-outline" label={t('task.priority')} onPress={() => setPicking('priority')} />
        : (
            <RemovableChip
              icon="flag"
              tone={PRIORITY_TONES[task.priority]}
              label={t(`priority.${task.priority}`)}
              onChange={() => setPicking('priority')}
              onRemove={removing('priority')}
            />
          )}
      {task.tags.map(tag => <RemovableChip key={tag} tone="done" label={`#${tag}`} onRemove={removing('tag', tag)} />)}
      {picking === 'deadline' && <DeadlineSheet value={task} onChange={pick} onClose={close} />}
      {picking === 'priority' && <PrioritySheet value={task.priority} onChange={priority => pick({ priority })} onClose={close} />}
    </ChipWrap>
  );
}

/** Completes the tag at the end of the line. */
export function TagSuggestions({ draft: { text, setText, task }, refocus }: Props): ReactNode {
  const { t } = useTranslation();
  const begun = /(?:^|\s)(#[^\s#]*)$/.exec(text)?.[1];
  if (begun === undefined)
    return null;
  const complete = (name: string): void => {
    setText(`${text.slice(0, -begun.length)}#${name} `);
    refocus();
  };
  return (
    <View className="-mx-5">
      <ChipStrip>
        {suggestTags(smartLists(currentPlanner()), toTagName(begun), task.tags).map(name => (
          <Chip key={name} icon="add" label={`#${name}`} aria-label={t('tags.add', { name })} onPress={() => complete(name)} />
        ))}
      </ChipStrip>
    </View>
  );
}
