import { useWindowDimensions } from 'react-native';

/** The `wide` breakpoint of `global.css`. */
const WIDE = 900;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}
