import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import type { Action } from '@/components/ui/banner';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function FailureScreen({ title, hint, action }: { title: string; hint: string; action: Action }): ReactNode {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <EmptyState icon="alert-circle" tone="warn" title={title} hint={hint}><Button shape="pill" {...action} /></EmptyState>
    </View>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('failure.notFound')}
      hint={t('failure.notFoundHint')}
      action={{ label: t('failure.goToToday'), onPress: () => router.dismissTo('/') }}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return <FailureScreen title={t('failure.crashed')} hint={t('failure.crashedHint')} action={{ label: t('common.retry'), onPress: retry }} />;
}
