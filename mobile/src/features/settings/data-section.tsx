import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/rows';
import { useServerAction } from '@/features/shell/use-server-action';
import { api } from '@/lib/api';
import { shareJson } from '@/lib/files';
import { useClock } from '@/store/clock';
import { syncNow } from '@/store/planner-store';

async function exportData(): Promise<void> {
  await syncNow();
  const { data } = await api.get<string>('/export', { responseType: 'text', timeout: 120_000 });
  await shareJson(`pora-${useClock.getState().day}.json`, data);
}

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const exporting = useServerAction(exportData);
  return (
    <RowGroup>
      <Row icon="download-outline" tone="info" label={t('import.title')} onPress={() => router.push('/settings/import')} />
      <Row
        icon="share-outline"
        tone="done"
        label={t('settings.export')}
        value={exporting.isPending ? t('common.loading') : undefined}
        disabled={exporting.isPending}
        onPress={exporting.mutate}
      />
      <Row icon="calendar-outline" label={t('feed.title')} onPress={() => router.push('/settings/calendar-feed')} />
    </RowGroup>
  );
}
