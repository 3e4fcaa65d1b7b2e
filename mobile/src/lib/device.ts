import type { DateOrder, Language } from '@pora/core/model/records';
import type { DeviceProfile } from './device-profile';
import { LANGUAGES } from '@pora/core/model/records';
import { isTimeZone } from '@pora/core/time/zone';
import { getCalendars, getLocales } from 'expo-localization';
import { uuid } from 'expo-modules-core';
import { readDeviceProfile } from './device-profile';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'FM', 'MH'];

export const device: DeviceProfile = readDeviceProfile();

export const newId = (): string => uuid.v4();

export function deviceLanguage(): Language {
  return getLocales().flatMap(locale => LANGUAGES.filter(language => language === locale.languageCode))[0] ?? 'en';
}

/** Read afresh each time, since it changes when the user travels. */
export function deviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}

export function deviceDateOrder(): DateOrder | undefined {
  const [{ regionCode }] = getLocales();
  return regionCode === null ? undefined : (MONTH_FIRST_REGIONS.includes(regionCode) ? 'mdy' : 'dmy');
}
