import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in both themes, which every camera reads. */
export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  const { data, size } = encode(text, { border: 3 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => dark ? `M${x} ${y}h1v1h-1z` : '')).join('');
  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-2xl bg-white">
      <Svg width={208} height={208} viewBox={`0 0 ${size} ${size}`}><Path d={squares} fill="black" /></Svg>
    </View>
  );
}
