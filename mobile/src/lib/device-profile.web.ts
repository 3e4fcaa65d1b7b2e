import type { DeviceKind } from '@pora/core/model/api';
import type { DeviceProfile } from './device-profile';

type WeekInfo = { firstDay: number };
type LocaleWithWeek = Intl.Locale & { weekInfo?: WeekInfo; getWeekInfo?: () => WeekInfo };

const SYSTEMS: [RegExp, DeviceKind][] = [
  [/iPhone|iPad/, 'web-ios'],
  [/Android/, 'web-android'],
  [/Macintosh/, 'web-mac'],
  [/Windows/, 'web-windows'],
  [/Linux|CrOS/, 'web-linux'],
];

/** expo-localization reports neither the clock nor the week in a browser. */
export function readDeviceProfile(): DeviceProfile {
  const { locale: tag, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const locale: LocaleWithWeek = new Intl.Locale(tag);
  return {
    kind: SYSTEMS.find(([pattern]) => pattern.test(navigator.userAgent))?.[1] ?? 'unknown',
    uses24Hours: !hour12,
    firstWeekday: ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) - 1,
  };
}
