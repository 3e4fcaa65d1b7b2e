import type { ReactNode } from 'react';
import { userOf } from '@pora/core/model/planner';
import { offsetMinutes } from '@pora/core/time/zone';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { saveUser } from '@/features/settings/save-preferences';
import { deviceTimeZone } from '@/lib/device';
import { onForeground } from '@/lib/foreground';
import { openLink } from '@/lib/open-link';
import { declineDeviceZone, useDeclinedZone, zoneCity } from '@/lib/time-zones';
import { dismissRefused, usePlanner, usePlannerStore } from '@/store/planner-store';
import { copyText } from './copy-text';
import { ReminderChannelContext } from './reminder-channel';

function BotPaused(): ReactNode {
  const { t } = useTranslation();
  const channel = use(ReminderChannelContext);
  // The server rewrites the user's record whenever the link goes off or on.
  const version = usePlanner(planner => userOf(planner).version);
  const { data } = useQuery({ queryKey: ['bot-status', version], queryFn: channel.status, placeholderData: keepPreviousData });
  return data?.active === false
    && (
      <Banner
        icon="notifications-off"
        text={t('notices.botPaused')}
        actions={[{ label: t('common.open'), onPress: () => void openLink(data.botUrl) }]}
      />
    );
}

function ZoneChanged(): ReactNode {
  const { t } = useTranslation();
  const timeZone = usePlanner(planner => userOf(planner).timeZone);
  const declined = useDeclinedZone();
  const [here, setHere] = useState(deviceTimeZone);
  useEffect(() => onForeground(() => setHere(deviceTimeZone())), []);
  if (here === declined || offsetMinutes(here, Date.now()) === offsetMinutes(timeZone, Date.now()))
    return null;
  return (
    <Banner
      tone="info"
      icon="globe-outline"
      text={t('notices.zoneChanged', { here: zoneCity(here), planner: zoneCity(timeZone) })}
      actions={[{ label: t('notices.keepZone'), onPress: declineDeviceZone }, { label: t('notices.switchZone'), onPress: () => saveUser({ timeZone: here }) }]}
    />
  );
}

function RefusedChange(): ReactNode {
  const { t } = useTranslation();
  const refused = usePlannerStore(state => state.refused[0]);
  if (!refused)
    return null;
  const copy = { label: t('common.copy'), onPress: () => void copyText(refused.text) };
  const dismiss = { label: t('common.dismiss'), onPress: () => dismissRefused(refused.key) };
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      text={t('notices.refused', { reason: t(`notices.reason.${refused.code}`) })}
      quote={refused.text}
      actions={refused.text ? [copy, dismiss] : [dismiss]}
    />
  );
}

/** Whatever needs the user's attention, as banners. */
export function Notices(): ReactNode {
  const { t } = useTranslation();
  const storageFull = usePlannerStore(state => state.storageFull);
  return (
    <>
      {storageFull && <Banner tone="danger" icon="server-outline" text={t('notices.storageFull')} />}
      <RefusedChange />
      <BotPaused />
      <ZoneChanged />
    </>
  );
}
