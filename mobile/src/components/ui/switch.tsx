import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './touchable';

export function SwitchTrack({ on }: { on: boolean }): ReactNode {
  return (
    <View className={`h-7 w-12 justify-center rounded-full px-0.5 web:transition-colors ${on ? 'bg-fill' : 'bg-outline'}`}>
      <View className={`size-6 rounded-full bg-white web:transition-[margin] ${on ? 'ml-5' : 'ml-0'}`} />
    </View>
  );
}

export function Switch({ label, on, onChange }: { label: string; on: boolean; onChange: (on: boolean) => void }): ReactNode {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={on} className="min-h-11 justify-center rounded-full" onPress={() => onChange(!on)}>
      <SwitchTrack on={on} />
    </Touchable>
  );
}
