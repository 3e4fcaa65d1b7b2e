import type { DeviceKind } from '@pora/core/model/api';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/** `firstWeekday` counts from Monday as 0. */
export type DeviceProfile = { kind: DeviceKind; uses24Hours: boolean; firstWeekday: number };

export function readDeviceProfile(): DeviceProfile {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    kind: Platform.OS === 'ios' ? (Platform.isPad ? 'ipad' : 'iphone') : 'android',
    uses24Hours: uses24hourClock ?? true,
    // Expo counts from Sunday as 1.
    firstWeekday: ((firstWeekday ?? 2) + 5) % 7,
  };
}
