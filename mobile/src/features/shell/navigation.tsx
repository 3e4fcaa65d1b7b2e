import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';

const TABS = [
  { name: 'today', route: 'index', path: '/', icon: 'sunny' },
  { name: 'lists', route: 'lists', path: '/lists', icon: 'albums' },
  { name: 'calendar', route: 'calendar', path: '/calendar', icon: 'calendar' },
  { name: 'habits', route: 'habits', path: '/habits', icon: 'flame' },
  { name: 'stats', route: 'stats', path: '/stats', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" className="flex-row border-t border-hairline bg-page" style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name, route, icon }) => {
        const selected = route === state.routes[state.index]?.name;
        const tone = selected ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={t(`${name}.title`)}
            className="h-15 min-w-12 grow items-center justify-center gap-1"
            onPress={() => navigation.navigate(route, state.routes.find(each => each.name === route)?.params)}
          >
            <Icon name={selected ? icon : `${icon}-outline`} tone={tone} size={23} />
            <Text variant="tiny" tone={tone} numberOfLines={1}>{t(`${name}.title`)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

type RailItemProps = { label: string; icon: IconName; tone: 'muted' | 'action' | 'filled'; shortcut?: string; onPress: () => void };

function RailItem({ label, icon, tone, shortcut, onPress }: RailItemProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-current={tone === 'action'}
      className={`min-h-11 flex-row items-center gap-3 rounded-xl px-3 ${tone === 'muted' ? 'web:hover:bg-raised' : TONES[tone].soft}`}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="strong" tone={tone} className="flex-1">{label}</Text>
      {Platform.OS === 'web' && <Text variant="detail" tone={tone}>{shortcut}</Text>}
    </Touchable>
  );
}

/** Replaces the tab bar on a wide screen, and stays beside the screens under the tabs too. */
export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const here = usePathname().replace(/^\/(?:list\/.*|tag\/.*|trash)$/, '/lists').replace(/^\/habit\/.*/, '/habits').replace(/^\/settings\/.*/, '/settings');
  const toneAt = (path: string): RailItemProps['tone'] => here === path ? 'action' : 'muted';
  const openTab = (path: string): void => router.canDismiss() ? router.dismissTo(path) : router.navigate(path);
  return (
    <View role="navigation" className="w-60 gap-1 border-r border-hairline bg-card px-3 pb-5" style={{ paddingTop: insets.top + 28 }}>
      <View className="mb-5 flex-row items-center gap-3 px-2">
        <Logo size={36} />
        <Text variant="heading">Pora</Text>
      </View>
      <RailItem label={t('quickAdd.open')} icon="add" tone="filled" shortcut="Q" onPress={openQuickAdd} />
      <RailItem label={t('search.title')} icon="search-outline" tone={toneAt('/search')} shortcut="/" onPress={() => router.navigate('/search')} />
      <View className="my-2 h-px bg-hairline" />
      {TABS.map(({ name, path, icon }) => (
        <RailItem
          key={name}
          label={t(`${name}.title`)}
          icon={here === path ? icon : `${icon}-outline`}
          tone={toneAt(path)}
          onPress={() => openTab(path)}
        />
      ))}
      <View className="flex-1" />
      <RailItem label={t('settings.title')} icon="settings-outline" tone={toneAt('/settings')} onPress={() => router.navigate('/settings')} />
    </View>
  );
}
