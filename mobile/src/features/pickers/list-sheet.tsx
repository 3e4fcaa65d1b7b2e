import type { ReactNode } from 'react';
import type { PickerProps } from '@/components/ui/choice-sheet';
import { liveCategories } from '@pora/core/lists/categories';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { listIcon, listName, listTone } from '@/features/lists/list-look';
import { usePlanner } from '@/store/planner-store';

export function ListSheet(props: PickerProps<string>): ReactNode {
  const { t } = useTranslation();
  const choices = usePlanner(liveCategories).map(list => ({ id: list.id, label: listName(list), icon: listIcon(list), tone: listTone(list) }));
  return <ChoiceSheet label={t('task.list')} choices={choices} {...props} />;
}
