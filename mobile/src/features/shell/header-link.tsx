import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { useIsWide } from '@/components/ui/use-is-wide';

/** Left out on a wide screen, where the side rail has it. */
export function HeaderLink({ to }: { to: 'search' | 'settings' }): ReactNode {
  const { t } = useTranslation();
  return !useIsWide() && <IconButton icon={`${to}-outline`} label={t(`${to}.title`)} onPress={() => router.push(`/${to}`)} />;
}
