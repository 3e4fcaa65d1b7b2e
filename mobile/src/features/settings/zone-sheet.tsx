import type { ReactNode } from 'react';
import type { PickerProps } from '@/components/ui/choice-sheet';
import { offsetMinutes, wallClock } from '@pora/core/time/zone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ChoiceRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { formatTime } from '@/lib/date-text';
import { deviceTimeZone } from '@/lib/device';
import { declineDeviceZone, findZones, zoneCity } from '@/lib/time-zones';

const PAGE = 20;

/** Nothing for a zone that is newer than this device's data. */
function timeIn(zone: string): string | undefined {
  return Number.isNaN(offsetMinutes(zone, Date.now())) ? undefined : formatTime(wallClock(new Date(), zone).time);
}

export function ZoneSheet({ value, onChange, onClose }: PickerProps<string>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [shown, setShown] = useState(PAGE);
  const zones = findZones(text, [value, deviceTimeZone()]);
  const pick = (zone: string): void => {
    declineDeviceZone();
    onChange(zone);
    onClose();
  };
  return (
    <Sheet tall label={t('settings.timeZone')} onClose={onClose}>
      <TextField icon="search-outline" label={t('settings.findCity')} autoCorrect={false} value={text} onChangeText={setText} />
      {zones.length === 0 ? <EmptyState icon="globe" tone="muted" title={t('search.nothing')} hint={t('settings.noCityHint')} /> : (
        <RowGroup role="radiogroup" aria-label={t('settings.timeZone')} className="mt-3">
          {zones.slice(0, shown).filter(timeIn).map(zone => (
            <ChoiceRow
              key={zone}
              label={zoneCity(zone)}
              value={timeIn(zone)}
              checked={zoneCity(zone) === zoneCity(value)}
              onPress={() => pick(zone)}
            />
          ))}
        </RowGroup>
      )}
      {zones.length > shown && (
        <Button
          shape="link"
          label={t('common.more', { count: zones.length - shown })}
          className="mt-2"
          onPress={() => setShown(shown * 3)}
        />
      )}
    </Sheet>
  );
}
