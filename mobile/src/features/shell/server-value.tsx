import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState, Loading } from '@/components/ui/empty-state';
import { errorText } from '@/lib/error-text';
import { useServerValue } from '@/lib/queries';

/** Draws what the server has at `path`, or the loading, offline or failed state. */
export function ServerValue<Reply>({ path, children }: { path: string; children: (reply: Reply) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = useServerValue<Reply>(path);
  if (data !== undefined)
    return children(data);
  if (!isPaused && !error)
    return <Loading label={t('common.loading')} />;
  return (
    <EmptyState icon="cloud-offline" tone="muted" title={errorText(error)}>
      {!isPaused && <Button shape="pill" tone="action" label={t('common.retry')} onPress={refetch} />}
    </EmptyState>
  );
}
