import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';

type Props = { lessLabel: string; moreLabel: string; onStep: (step: 1 | -1) => void; children: ReactNode };

export function Stepper({ lessLabel, moreLabel, onStep, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon="remove" label={lessLabel} onPress={() => onStep(-1)} />
      <View aria-live="polite" className="flex-1 items-center">{children}</View>
      <IconButton icon="add" label={moreLabel} onPress={() => onStep(1)} />
    </View>
  );
}
