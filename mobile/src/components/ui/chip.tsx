import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';
import { Touchable } from './touchable';

type PillProps = { label: string; tone?: Tone; icon?: IconName; trailingIcon?: IconName };

export function Pill({ label, tone = 'muted', icon, trailingIcon }: PillProps): ReactNode {
  return (
    <View className={`min-h-9 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3 ${TONES[tone].soft}`}>
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <Text variant="detailStrong" tone={tone} numberOfLines={1} className="shrink">{label}</Text>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
    </View>
  );
}

/** A pill that can be pressed. Its target is 44 high, so rows of chips need no gap of their own. */
export function Chip({ label, tone, icon, trailingIcon, className = '', ...props }: PillProps & TouchableProps): ReactNode {
  return (
    <Touchable aria-label={label} className={`min-h-11 max-w-full min-w-11 justify-center rounded-full ${className}`} {...props}>
      <Pill label={label} tone={tone} icon={icon} trailingIcon={trailingIcon} />
    </Touchable>
  );
}

export function ToggleChip({ checked, ...props }: Omit<PillProps, 'tone'> & TouchableProps & { checked: boolean }): ReactNode {
  return <Chip role="checkbox" aria-checked={checked} tone={checked ? 'filled' : 'muted'} {...props} />;
}

export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 px-5">
        {children}
      </ScrollView>
    </View>
  );
}
