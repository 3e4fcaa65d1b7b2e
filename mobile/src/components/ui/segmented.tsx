import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-raised px-0.5">
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            className="min-h-11 min-w-11 shrink grow rounded-xl px-0.5 py-1"
            onPress={() => onChange(option.value)}
          >
            <View className={`grow items-center justify-center rounded-lg ${options.length > 3 ? 'px-1' : 'px-2.5'} ${checked ? 'bg-fill' : ''}`}>
              <Text variant="detailStrong" tone={checked ? 'filled' : 'muted'} className="text-center">{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
