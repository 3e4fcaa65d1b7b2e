import type { Category, Task } from '@pora/core/model/records';
import type { Sortable } from '@pora/core/tasks/order';
import type { ReactNode } from 'react';
import { nudge } from '@pora/core/lists/reorder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { InfoRow } from '@/components/ui/rows';
import { save } from '@/features/shell/save';

/** Reordering without a drag. */
export function PositionRow({ record, siblings }: { record: Task | Category; siblings: readonly Sortable[] }): ReactNode {
  const { t } = useTranslation();
  const place = siblings.findIndex(each => each.id === record.id) + 1;
  return (
    <InfoRow
      icon="swap-vertical-outline"
      tone="muted"
      label={t('position.title')}
      value={t('common.partOf', { part: place, total: siblings.length })}
    >
      <View className="-my-1 -mr-2 flex-row">
        {(['up', 'down'] as const).map((direction) => {
          const edits = nudge(record, siblings, direction);
          return (
            <IconButton
              key={direction}
              bare
              icon={`arrow-${direction}`}
              tone="action"
              label={t(`position.${direction}`)}
              disabled={edits.length === 0}
              onPress={() => save(edits)}
            />
          );
        })}
      </View>
    </InfoRow>
  );
}
