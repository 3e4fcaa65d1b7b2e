import type { Time } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { RowContent } from './rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '@/lib/date-text';
import { Row } from './rows';
import { Switch } from './switch';
import { TimeSheet } from './time-sheet';

type Props = RowContent & { time: Time | null; defaultTime: Time; onChange: (time: Time | null) => void };

/** The row picks the time, and its switch turns it off and on again. */
export function OptionalTimeRow({ time, defaultTime, onChange, ...content }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const [whileOff, setWhileOff] = useState(defaultTime);
  const turn = (on: boolean): void => {
    setWhileOff(time ?? whileOff);
    onChange(on ? whileOff : null);
  };
  return (
    <View className="flex-row items-center pr-3.5">
      <Row className="flex-1" value={time === null ? t('common.off') : formatTime(time)} onPress={() => setPicking(true)} {...content}>{false}</Row>
      <Switch label={content.label} on={time !== null} onChange={turn} />
      {picking && <TimeSheet label={content.label} value={time} suggested={whileOff} onChange={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}
