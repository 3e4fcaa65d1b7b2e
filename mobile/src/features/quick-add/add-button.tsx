import type { ReactNode } from 'react';
import type { Preset } from './quick-add-state';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useIsWide } from '@/components/ui/use-is-wide';
import { openQuickAdd, useQuickAdd } from './quick-add-state';

type Props = Pick<Preset, 'categoryId' | 'tag' | 'dueDate'> & {
  /** The screen has no tab bar to keep the button above the home bar. */
  nested?: boolean;
};

/** The floating button. On a wide screen the side rail's takes its place, and uses the same preset. */
export function AddButton({ categoryId, tag, dueDate, nested = false }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useFocusEffect(useCallback(() => {
    const ofScreen = { categoryId, tag, dueDate };
    useQuickAdd.setState({ ofScreen });
    return () => useQuickAdd.setState(state => state.ofScreen === ofScreen ? { ofScreen: {} } : state);
  }, [categoryId, tag, dueDate]));

  return !useIsWide() && (
    <Touchable
      aria-label={t('quickAdd.open')}
      className="absolute right-5 size-14 items-center justify-center rounded-full bg-fill shadow-lg"
      style={{ bottom: 16 + (nested ? insets.bottom : 0) }}
      onPress={openQuickAdd}
    >
      <Icon name="add" tone="filled" size={28} />
    </Touchable>
  );
}
