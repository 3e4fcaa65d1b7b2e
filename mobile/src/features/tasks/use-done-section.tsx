import type { Task } from '@pora/core/model/records';
import type { Section } from '@/components/ui/sectioned-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';

/** The section of completed tasks, which can be folded away. */
export function useDoneSection(tasks: readonly Task[]): Section {
  const { t } = useTranslation();
  const [open, setOpen] = useState(true);
  return {
    key: 'done',
    title: `${t('task.completedSection')} · ${tasks.length}`,
    action: tasks.length > 0 && (
      <Button
        shape="smallLink"
        label={t(open ? 'common.hide' : 'common.show')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
    ),
    items: open ? tasks : [],
  };
}
