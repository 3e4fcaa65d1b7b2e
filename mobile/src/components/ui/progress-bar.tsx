import type { ReactNode } from 'react';
import { View } from 'react-native';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full bg-done web:transition-[width]" style={{ width: `${percent}%` }} />
    </View>
  );
}
