import type { QuietHours } from '@pora/core/reminders/quiet-hours';
import type { ReactNode } from 'react';
import { DEFAULT_SETTINGS } from '@pora/core/model/defaults';
import { settingsOf } from '@pora/core/model/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalTimeRow } from '@/components/ui/optional-time-row';
import { Footnote, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { SheetRow } from '@/components/ui/sheet-row';
import { TimeSheet } from '@/components/ui/time-sheet';
import { heldDailyText } from '@/features/tasks/quiet-hours-text';
import { formatTime } from '@/lib/date-text';
import { currentPlanner, usePlanner } from '@/store/planner-store';
import { saveSettings } from './save-preferences';

const DIGESTS = [
  { field: 'morningDigest', icon: 'sunny-outline', tone: 'warn' },
  { field: 'eveningDigest', icon: 'partly-sunny-outline', tone: 'action' },
] as const;

function QuietHoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const settings = usePlanner(settingsOf);
  const on = settings.quietStart !== settings.quietEnd;
  const [whileOff, setWhileOff] = useState<QuietHours>(DEFAULT_SETTINGS);
  const turn = (next: boolean): void => {
    if (!next)
      setWhileOff(settings);
    saveSettings(next ? { quietStart: whileOff.quietStart, quietEnd: whileOff.quietEnd } : { quietEnd: settings.quietStart });
  };
  return (
    <Sheet label={t('settings.quietHours')} onClose={onClose}>
      <RowGroup>
        <SwitchRow icon="moon-outline" tone="info" label={t('settings.holdMessages')} on={on} onChange={turn} />
        {on && (['quietStart', 'quietEnd'] as const).map(field => (
          <SheetRow
            key={field}
            icon={field === 'quietStart' ? 'bed-outline' : 'alarm-outline'}
            label={t(`settings.${field}`)}
            value={formatTime(settings[field])}
          >
            {close => (
              <TimeSheet
                label={t(`settings.${field}`)}
                value={settings[field]}
                onChange={time => saveSettings({ [field]: time })}
                onClose={close}
              />
            )}
          </SheetRow>
        ))}
      </RowGroup>
      <Footnote>{t('settings.quietHint')}</Footnote>
    </Sheet>
  );
}

export function MessagesSection(): ReactNode {
  const { t } = useTranslation();
  const settings = usePlanner(settingsOf);
  const { quietStart, quietEnd, chatCapture } = settings;
  return (
    <RowGroup>
      {DIGESTS.map(({ field, ...look }) => (
        <OptionalTimeRow
          key={field}
          {...look}
          label={t(`settings.${field}`)}
          detail={heldDailyText(currentPlanner(), settings[field])}
          time={settings[field]}
          defaultTime={DEFAULT_SETTINGS[field]}
          onChange={time => saveSettings({ [field]: time })}
        />
      ))}
      <SheetRow
        icon="moon-outline"
        tone="info"
        label={t('settings.quietHours')}
        value={quietStart === quietEnd ? t('common.off') : `${formatTime(quietStart)}–${formatTime(quietEnd)}`}
      >
        {close => <QuietHoursSheet onClose={close} />}
      </SheetRow>
      <SwitchRow
        icon="chatbubble-ellipses-outline"
        tone="done"
        label={t('settings.chatCapture')}
        detail={t('settings.chatCaptureHint')}
        on={chatCapture}
        onChange={on => saveSettings({ chatCapture: on })}
      />
    </RowGroup>
  );
}
