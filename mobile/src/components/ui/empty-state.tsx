import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './tones';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';

type Props = { icon: IconName; tone?: Tone; title: string; hint?: string; children?: ReactNode };

/** A small picture, one line, and the next action as children. */
export function EmptyState({ icon, tone = 'action', title, hint, children }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-3 h-24 w-32 items-center justify-center">
        <View className="absolute top-4 left-2 size-16 -rotate-12 rounded-2xl border border-hairline bg-card" />
        <View className="absolute top-4 right-2 size-16 rotate-12 rounded-2xl border border-hairline bg-card" />
        <View className={`size-20 items-center justify-center rounded-3xl ${TONES[tone].soft}`}>
          <Icon name={icon} tone={tone} size={36} />
        </View>
      </View>
      <Text variant="leadStrong" className="text-center">{title}</Text>
      {hint !== undefined && <Text variant="prose" tone="muted" className="max-w-80 text-center">{hint}</Text>}
      {children !== undefined && <View className="mt-3 items-center gap-1">{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator aria-label={label} colorClassName="accent-action" />
      <Text variant="detail" tone="muted">{label}</Text>
    </View>
  );
}
