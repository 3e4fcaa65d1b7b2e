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
/** Cards bring part of the gutter with them. */
export const CARD_PADDING = { ...LIST_PADDING, paddingHorizontal: 16 };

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
  /** The tab that Back leads to, also after a reload. Without it Back retraces the user's steps. */
  parent?: '/lists' | '/habits';
  /** Uses all of a wide window rather than a column. */
  fullWidth?: boolean;
  /** A control that drops below the title, with the actions, where they do not fit beside it. */
  switcher?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, subtitle, nested = false, parent, fullWidth = false, switcher, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <View role="main" className={`w-full flex-1 self-center bg-page ${fullWidth ? '' : 'max-w-3xl'}`} style={{ paddingTop: insets.top }}>
        <SyncStatus />
        <View className={`flex-row items-center gap-2 px-5 pt-4.5 pb-3 wide:pt-7 ${switcher ? 'flex-wrap' : ''}`}>
          <View className="shrink grow-1000 flex-row items-center gap-3">
            {nested && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => parent ? router.dismissTo(parent) : goBack()} />}
            <View className="shrink">
              <Text role="heading" aria-level={1} variant={nested ? 'heading' : 'title'} numberOfLines={2}>{title}</Text>
              {subtitle !== undefined && <Text variant="detail" tone="muted">{subtitle}</Text>}
            </View>
          </View>
          <View className="grow flex-row gap-2">
            {Boolean(switcher) && <View className="grow">{switcher}</View>}
            {actions}
          </View>
        </View>
        {children}
      </View>
    </AboveKeyboard>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_PADDING}>{children}</ScrollView>;
}
