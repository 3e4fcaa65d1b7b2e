import type { ReactNode } from 'react';
import type { Tone } from './tones';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import { TONES } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; tone?: Tone; size?: number };

/**
 * Decorative: the control or text beside it carries the label. It is the font's glyph in a plain `Text`,
 * which costs a list a fraction of what the icon set's own component does.
 */
export function Icon({ name, tone = 'ink', size = 20 }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`font-icons web:select-none ${TONES[tone].text}`}
      style={{ fontSize: size, width: size, lineHeight: size }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({ name, tone = 'action' }: Omit<Props, 'size'>): ReactNode {
  return (
    <View className={`size-9 items-center justify-center rounded-xl ${TONES[tone].soft}`}>
      <Icon name={name} tone={tone} size={18} />
    </View>
  );
}
