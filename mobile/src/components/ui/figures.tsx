import type { ReactNode } from 'react';
import type { Tone } from './tones';
import { View } from 'react-native';
import { Card } from './rows';
import { Text } from './text';

/** A row of large numbers, each with its name. */
export function Figures({ figures }: { figures: { label: string; value: string | number; tone?: Tone }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, tone }) => (
        <Card key={label} accessible role="group" aria-label={`${label}: ${value}`} className="min-w-1/4 grow p-3">
          <Text variant="title" tone={tone}>{value}</Text>
          <Text variant="detail" tone="muted">{label}</Text>
        </Card>
      ))}
    </View>
  );
}
