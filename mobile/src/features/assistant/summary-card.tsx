import type { AiAllowance } from '@pora/core/model/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card, InfoRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/lib/connectivity';
import { useServerValue } from '@/lib/queries';
import { ALLOWANCE, useAssistant } from './use-assistant';

export function SummaryCard(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const allowance = useServerValue<AiAllowance>(ALLOWANCE).data;
  const summary = useAssistant<{ text: string }>('/ai/summary');
  return (
    <Card className="mt-4 pt-1.5">
      <InfoRow icon="sparkles" label={t('ai.summaryTitle')} detail={t('ai.sends')} />
      <View className="gap-2.5 px-3.5 pt-1.5 pb-3.5">
        {summary.data && <Text selectable role="status" variant="prose" className="rounded-xl bg-raised p-3">{summary.data.text}</Text>}
        <Button label={t(online ? 'ai.summarize' : 'common.needsInternet')} disabled={!online} busy={summary.isPending} onPress={summary.mutate} />
        {allowance && <Text variant="detail" tone="muted" className="text-center">{t('ai.left', { remaining: allowance.remaining, limit: allowance.limit })}</Text>}
      </View>
    </Card>
  );
}
