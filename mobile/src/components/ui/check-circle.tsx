import type { ReactNode } from 'react';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Pop } from './pop';
import { TONES } from './tones';
import { Touchable } from './touchable';

const SHAPES = {
  circle: 'size-6 rounded-full',
  box: 'size-6 rounded-lg',
  large: 'size-8 rounded-full roomy:size-9',
} as const;

type Props = TouchableProps & { label: string; checked: boolean; tone?: Tone; shape?: keyof typeof SHAPES };

/** Children go under the mark, inside the same target. */
export function CheckCircle({ label, checked, tone = 'muted', shape = 'circle', className = '', onPress, children, ...props }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const mark = (
    <View className={`items-center justify-center ${SHAPES[shape]} ${checked ? 'bg-done' : `border-2 ${TONES[tone].border}`}`}>
      {checked && <Icon name="checkmark" tone="inverse" size={shape === 'large' ? 20 : 16} />}
    </View>
  );
  const press = (): void => {
    onPress();
    // The tick is drawn first, and its spring starts a frame later.
    startTransition(() => setPressed(true));
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      className={`min-h-11 items-center justify-center rounded-2xl ${className}`}
      onPress={press}
      {...props}
    >
      {checked && pressed ? <Pop from={1.25}>{mark}</Pop> : mark}
      {children}
    </Touchable>
  );
}
