import type { ReactNode } from 'react';
import type { Tone } from './tones';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { withUniwind } from 'uniwind';
import { TONES } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

const Glyph = withUniwind(Ionicons);

type Props = { name: IconName; tone?: Tone; size?: number };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, tone = 'ink', size = 20 }: Props): ReactNode {
  return <Glyph aria-hidden name={name} size={size} className={TONES[tone].text} style={{ minWidth: size }} />;
}

export function IconTile({ name, tone = 'action' }: Omit<Props, 'size'>): ReactNode {
  return (
    <View className={`size-9 items-center justify-center rounded-xl ${TONES[tone].soft}`}>
      <Icon name={name} tone={tone} size={18} />
    </View>
  );
}
