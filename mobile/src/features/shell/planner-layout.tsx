import type { ReactNode } from 'react';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/components/ui/use-is-wide';
import { QuickAddHost } from '@/features/quick-add/quick-add-sheet';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { applyLanguage } from '@/lib/i18n';
import { listenForShortcuts } from '@/lib/shortcuts';
import { applyTheme } from '@/lib/theme';
import { runClock } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { SideRail } from './navigation';
import { OpeningScreen } from './opening-screen';

const SHORTCUTS = { KeyQ: () => openQuickAdd(), Slash: () => router.navigate('/search') };
const AS_SHEET = { presentation: 'transparentModal', animation: 'none', contentStyle: { backgroundColor: 'transparent' } } as const;

function OpenPlanner(): ReactNode {
  const isWide = useIsWide();
  const language = usePlanner(planner => userOf(planner).language);
  const theme = usePlanner(planner => settingsOf(planner).theme);
  useEffect(() => applyLanguage(language), [language]);
  useEffect(() => applyTheme(theme), [theme]);
  useEffect(runClock, []);
  useEffect(() => listenForShortcuts(SHORTCUTS), []);
  return (
    <View className="flex-1 flex-row bg-page">
      {isWide && <SideRail />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="task/[id]" options={AS_SHEET} />
        </Stack>
      </View>
      <QuickAddHost />
    </View>
  );
}

/** The screens below may take the user, the settings and the Inbox for granted. */
export function PlannerLayout(): ReactNode {
  const isOpen = usePlanner(({ user, settings, category }) => user.size > 0 && settings.size > 0 && [...category.values()].some(each => each.isInbox));
  return isOpen ? <OpenPlanner /> : <OpeningScreen />;
}
