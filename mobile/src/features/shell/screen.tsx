import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { AboveKeyboard } from '@/components/ui/keyboard';
import { Text } from '@/components/ui/text';
import { SyncStatus } from './sync-status';

/** The gutters of a scrolling list, and room for its last row to clear the floating button. */
export const LIST_PADDING = { paddingHorizontal: 20, paddingBottom: 128 };

/** Goes to Today if the screen was opened by its address and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack())
    router.back();
  else
    router.replace('/');
}

type Props = {
  title: string;
  subtitle?: string;
  /** A screen under a tab has a Back button and a smaller title. */
  nested?: boolean;
  /** Uses all of a wide window rather than a column. */
  fullWidth?: boolean;
  actions?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, subtitle, nested = false, fullWidth = false, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <View role="main" className={`w-full flex-1 self-center bg-page ${fullWidth ? '' : 'max-w-3xl'}`} style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-2 px-5 pt-4 pb-3 wide:pt-7">
          {nested && <IconButton icon="chevron-back" label={t('common.back')} className="mr-1" onPress={goBack} />}
          <View className="flex-1">
            <Text role="heading" aria-level={1} variant={nested ? 'heading' : 'title'} numberOfLines={2}>{title}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              {subtitle !== undefined && <Text variant="detail" tone="muted">{subtitle}</Text>}
              <SyncStatus />
            </View>
          </View>
          {actions}
        </View>
        {children}
      </View>
    </AboveKeyboard>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_PADDING}>{children}</ScrollView>;
}
