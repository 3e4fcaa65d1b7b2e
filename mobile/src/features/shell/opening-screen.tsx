import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading } from '@/components/ui/empty-state';
import { Logo } from '@/components/ui/logo';
import { useHasLasted } from '@/lib/use-has-lasted';
import { reopenPlanner, usePlannerStore } from '@/store/planner-store';
import { FailureScreen } from './failure-screens';

/** Shown until the device has the user's records. */
export function OpeningScreen(): ReactNode {
  const { t } = useTranslation();
  const loadFailed = usePlannerStore(state => state.loadFailed);
  const unreachable = usePlannerStore(state => state.unreachable);
  const isSlow = useHasLasted(true, 700);
  if (loadFailed || unreachable) {
    return (
      <FailureScreen
        title={t('failure.cannotOpen')}
        hint={t(loadFailed ? 'failure.storage' : 'errors.network')}
        action={{ label: t('common.retry'), onPress: reopenPlanner }}
      />
    );
  }
  return isSlow && (
    <View className="flex-1 items-center justify-center bg-page">
      <Logo size={72} />
      <Loading label={t('common.loading')} />
    </View>
  );
}
