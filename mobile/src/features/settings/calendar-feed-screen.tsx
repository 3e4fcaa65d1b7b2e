import type { CalendarFeed } from '@pora/core/model/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Card, Footnote, RowGroup, SectionTitle, SwitchRow } from '@/components/ui/rows';
import { SheetRow } from '@/components/ui/sheet-row';
import { Text } from '@/components/ui/text';
import { copyText } from '@/features/shell/copy-text';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { ServerValue } from '@/features/shell/server-value';
import { useServerAction } from '@/features/shell/use-server-action';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queries';

const FEED = '/calendar-feed';

function FeedSettings({ url }: CalendarFeed): ReactNode {
  const { t } = useTranslation();
  const change = useServerAction(async (method: 'post' | 'delete') => queryClient.setQueryData([FEED], (await api.request<CalendarFeed>({ method, url: FEED })).data));
  return (
    <>
      <RowGroup>
        <SwitchRow icon="calendar-outline" label={t('feed.switch')} on={url !== null} onChange={on => change.mutate(on ? 'post' : 'delete')} />
      </RowGroup>
      <Footnote>{t('feed.hint')}</Footnote>
      {url !== null && (
        <>
          <SectionTitle title={t('feed.address')} />
          <Card className="gap-3 p-3.5">
            <Text selectable variant="detail">{url}</Text>
            <Button icon="copy-outline" label={t('common.copy')} onPress={() => copyText(url)} />
          </Card>
          <Footnote>{t('feed.warning')}</Footnote>
          <RowGroup className="mt-5">
            <SheetRow icon="refresh-outline" tone="warn" label={t('feed.replace')}>
              {close => (
                <ConfirmSheet title={t('feed.replace')} text={t('feed.replaceHint')} onClose={close}>
                  <Button label={t('feed.replaceNow')} busy={change.isPending} onPress={() => change.mutate('post', { onSuccess: close })} />
                </ConfirmSheet>
              )}
            </SheetRow>
          </RowGroup>
        </>
      )}
    </>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen nested title={t('feed.title')}>
      <ScreenScroll>
        <ServerValue<CalendarFeed> path={FEED}>{feed => <FeedSettings {...feed} />}</ServerValue>
      </ScreenScroll>
    </Screen>
  );
}
