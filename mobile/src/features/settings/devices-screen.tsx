import type { DeviceKind, SignedInDevice } from '@pora/core/model/api';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { todayOf } from '@pora/core/model/planner';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Footnote, InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { ServerValue } from '@/features/shell/server-value';
import { useServerAction } from '@/features/shell/use-server-action';
import { api } from '@/lib/api';
import { shortDay } from '@/lib/date-text';
import { queryClient } from '@/lib/queries';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { useSignOut } from './use-sign-out';

const DEVICES = '/devices';
const ICONS: Partial<Record<DeviceKind, IconName>> = { iphone: 'phone-portrait-outline', android: 'phone-portrait-outline', ipad: 'tablet-portrait-outline' };

function DeviceRow({ id, device, lastSeenAt, current }: SignedInDevice): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastSeen = usePlanner(planner => todayOf(planner, new Date(lastSeenAt)));
  const signOut = useSignOut();
  const revoke = useServerAction(async () => {
    await api.delete(`${DEVICES}/${id}`);
    await queryClient.invalidateQueries({ queryKey: [DEVICES] });
  });
  const label = t(`devices.kind.${device}`);
  const detail = current ? t('devices.current') : t('devices.lastSeen', { day: shortDay(lastSeen, today) });
  return (
    <InfoRow icon={ICONS[device] ?? 'globe-outline'} tone={current ? 'done' : 'info'} label={label} detail={detail}>
      <Button
        shape="smallLink"
        tone="danger"
        label={t('account.signOut')}
        aria-label={`${t('account.signOut')}: ${label}, ${detail}`}
        busy={signOut.busy || revoke.isPending}
        onPress={current ? signOut.start : revoke.mutate}
      />
      {signOut.question}
    </InfoRow>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen nested title={t('devices.title')}>
      <ScreenScroll>
        <ServerValue<SignedInDevice[]> path={DEVICES}>
          {devices => (
            <>
              <RowGroup>{devices.map(device => <DeviceRow key={device.id} {...device} />)}</RowGroup>
              <Footnote>{t('devices.hint')}</Footnote>
            </>
          )}
        </ServerValue>
      </ScreenScroll>
    </Screen>
  );
}
