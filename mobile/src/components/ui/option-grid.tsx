import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEEK, weekdayName } from '@/lib/date-text';
import { toggled } from '@/lib/toggled';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  columns: number;
  options: readonly { value: number; label: string; spoken?: string }[];
  /** An array lets several be chosen. */
  chosen: number | readonly number[];
  onPress: (value: number) => void;
};

export function OptionGrid({ label, columns, options, chosen, onPress }: Props): ReactNode {
  const single = typeof chosen === 'number';
  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={label} className="-mx-0.5 flex-row flex-wrap">
      {options.map((option) => {
        const checked = single ? chosen === option.value : chosen.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={single ? 'radio' : 'checkbox'}
            aria-checked={checked}
            aria-label={option.spoken ?? option.label}
            className="min-h-11 rounded-xl p-0.5"
            style={{ width: `${99.99 / columns}%` }}
            onPress={() => onPress(option.value)}
          >
            <View className={`grow items-center justify-center rounded-xl ${checked ? 'bg-fill' : 'bg-raised'}`}>
              <Text variant="detailStrong" tone={checked ? 'filled' : 'ink'} maxFontSizeMultiplier={1.3} className="text-center">{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The last chosen day cannot be switched off. */
export function WeekdayPicker({ value, onChange }: { value: readonly number[]; onChange: (weekdays: number[]) => void }): ReactNode {
  const { t } = useTranslation();
  const toggle = (weekday: number): void => {
    const next = toggled(value, weekday);
    if (next.length > 0)
      onChange(next.sort());
  };
  const options = WEEK.map(weekday => ({ value: weekday, label: weekdayName(weekday), spoken: weekdayName(weekday, 'weekday') }));
  return <OptionGrid label={t('dates.daysOfWeek')} columns={7} options={options} chosen={value} onPress={toggle} />;
}
