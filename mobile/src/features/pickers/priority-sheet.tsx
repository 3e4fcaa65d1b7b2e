import type { Priority } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { PickerProps } from '@/components/ui/choice-sheet';
import { PRIORITIES } from '@pora/core/model/records';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { PRIORITY_TONES } from '@/features/tasks/task-text';

export function PrioritySheet(props: PickerProps<Priority>): ReactNode {
  const { t } = useTranslation();
  const choices = PRIORITIES.map(id => ({ id, label: t(`priority.${id}`), icon: id === 0 ? 'flag-outline' : 'flag', tone: PRIORITY_TONES[id] } as const));
  return <ChoiceSheet label={t('task.priority')} choices={choices} {...props} />;
}
