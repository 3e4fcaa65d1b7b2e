import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './tones';
import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';

export type Action = { label: string; onPress: () => void };

type Props = { icon: IconName; text: string; quote?: string; tone?: Tone; actions?: Action[] };

export function Banner({ icon, text, quote, tone = 'warn', actions = [] }: Props): ReactNode {
  return (
    <View role="alert" className={`mb-3 flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl px-4 py-1 ${TONES[tone].soft}`}>
      <View className="min-h-11 shrink grow basis-52 flex-row items-center gap-3 py-2">
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="detail">{text}</Text>
          {Boolean(quote) && <Text variant="detailStrong" numberOfLines={4}>{quote}</Text>}
        </View>
      </View>
      {actions.length > 0 && (
        <View className="flex-row gap-3">
          {actions.map(action => <Button key={action.label} shape="link" tone={tone} {...action} />)}
        </View>
      )}
    </View>
  );
}
