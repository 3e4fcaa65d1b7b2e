import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden className="bg-fill" style={{ borderRadius: size * 0.28 }}>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" stroke="white" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={48} cy={48} r={27} strokeWidth={6} strokeOpacity={0.4} />
        <Path d="M36 44l11 11 25-28" strokeWidth={8} />
      </Svg>
    </View>
  );
}
