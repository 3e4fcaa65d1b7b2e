import type { Time } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { minutesOf, timeFrom, twoDigits } from '@pora/core/time/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHour, formatTime } from '@/lib/date-text';
import { Button } from './button';
import { OptionGrid } from './option-grid';
import { SectionTitle } from './rows';
import { Sheet } from './sheet';
import { Stepper } from './stepper';
import { Text } from './text';

const DAY = 24 * 60;
const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: formatHour(value) }));
const MINUTES = Array.from({ length: 12 }, (_, index) => ({ value: index * 5, label: `:${twoDigits(index * 5)}` }));

type Props = {
  label: string;
  value: Time | null;
  /** Where it starts while there is no value. */
  suggested?: Time;
  onChange: (time: Time) => void;
  onClose: () => void;
};

/** Reports a picked time once, however the sheet is closed: a half-picked one could set off a message. */
export function TimeSheet({ label, value, suggested = '09:00', onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [picked, setMinutes] = useState<number>();
  const minutes = picked ?? minutesOf(value ?? suggested);
  const hour = Math.floor(minutes / 60);
  const finish = (): void => {
    if (timeFrom(minutes) !== value)
      onChange(timeFrom(minutes));
    onClose();
  };
  return (
    <Sheet label={label} footer={<Button label={t('common.done')} onPress={finish} />} onClose={picked === undefined ? onClose : finish}>
      <Stepper lessLabel={t('time.minuteEarlier')} moreLabel={t('time.minuteLater')} onStep={step => setMinutes((minutes + step + DAY) % DAY)}>
        <Text variant="title" tone="action">{formatTime(timeFrom(minutes))}</Text>
      </Stepper>
      <SectionTitle title={t('time.hour')} />
      <OptionGrid label={t('time.hour')} columns={6} options={HOURS} chosen={hour} onPress={next => setMinutes(next * 60 + minutes % 60)} />
      <SectionTitle title={t('time.minutes')} />
      <OptionGrid label={t('time.minutes')} columns={6} options={MINUTES} chosen={minutes % 60} onPress={next => setMinutes(hour * 60 + next)} />
    </Sheet>
  );
}
