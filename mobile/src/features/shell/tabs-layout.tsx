import type { ReactNode } from 'react';
import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '@/components/ui/use-is-wide';
import { TabBar } from './navigation';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  return <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={props => !isWide && <TabBar {...props} />} />;
}
