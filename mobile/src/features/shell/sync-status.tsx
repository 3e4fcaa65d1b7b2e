import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/lib/connectivity';
import { useHasLasted } from '@/lib/use-has-lasted';
import { usePlannerStore } from '@/store/planner-store';

/** An ordinary sync is over sooner than this, and is not worth a flicker. */
const NOTICEABLE_MS = 1000;

/** Says nothing while all is well, and takes no room, so that rows do not move under a finger. */
export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const cutOff = usePlannerStore(state => state.unreachable) || !online;
  const unsent = usePlannerStore(state => cutOff ? state.unsent : 0);
  const slow = useHasLasted(usePlannerStore(state => state.syncing), NOTICEABLE_MS);
  if (!cutOff && !slow)
    return null;
  const state = cutOff ? t(online ? 'sync.unreachable' : 'sync.offline') : t('sync.syncing');
  return (
    <View className="-mb-4 h-4 flex-row items-center justify-center gap-1 px-5 pt-0.5 wide:translate-y-2">
      <Icon name={cutOff ? 'cloud-offline-outline' : 'sync-outline'} tone="muted" size={12} />
      <Text variant="tiny" numberOfLines={1} tone="muted" className="shrink">{unsent > 0 ? `${state} · ${t('sync.unsent', { count: unsent })}` : state}</Text>
    </View>
  );
}
