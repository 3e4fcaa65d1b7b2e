// Zones and their cities' names come from Unicode's CLDR, since Hermes cannot list zones and no engine names their cities.
import type { Language } from '@pora/core/model/records';
import { fold } from '@pora/core/text/fold';
import en from 'cldr-dates-full/main/en/timeZoneNames.json';
import ru from 'cldr-dates-full/main/ru/timeZoneNames.json';
import uk from 'cldr-dates-full/main/uk/timeZoneNames.json';
import { create } from 'zustand';
import { deviceTimeZone } from './device';
import { currentLanguage } from './i18n';
import { values } from './storage/values';

type City = { zone: string } & Record<Language, string>;

function namesIn(tree: object, path = ''): [zone: string, name: string][] {
  return Object.entries(tree).flatMap(([key, node]: [string, unknown]) => {
    if (key === 'exemplarCity')
      return [[path.slice(1), String(node)]];
    return node instanceof Object ? namesIn(node, `${path}/${key}`) : [];
  });
}

const lastPart = (zone: string): string => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

function readCities(): City[] {
  // English lists only the names that differ from the zone's own.
  const english = new Map(namesIn(en.main.en.dates.timeZoneNames.zone));
  const russian = new Map(namesIn(ru.main.ru.dates.timeZoneNames.zone));
  const named = namesIn(uk.main.uk.dates.timeZoneNames.zone)
    .filter(([zone]) => !zone.startsWith('Etc/'))
    .map(([zone, name]) => ({ zone, en: english.get(zone) ?? lastPart(zone), uk: name, ru: russian.get(zone) ?? name }));
  return [...named, { zone: 'UTC', en: 'UTC', uk: 'UTC', ru: 'UTC' }];
}

let cities: City[] | undefined;
const allCities = (): City[] => cities ??= readCities();

/** CLDR keeps a zone's first name, such as `Europe/Kiev`, while devices may report its current one. */
function cityOf(zone: string): City | undefined {
  const name = lastPart(zone);
  return allCities().find(city => city.zone === zone || city.en === name);
}

export function zoneCity(zone: string): string {
  return cityOf(zone)?.[currentLanguage()] ?? lastPart(zone);
}

/** Zones whose city matches in any language, by name, with `first` ahead of the rest. */
export function findZones(text: string, first: string[]): string[] {
  const language = currentLanguage();
  const query = fold(text.trim());
  const { compare } = new Intl.Collator(language);
  const sorted = [...allCities()].sort((a, b) => compare(a[language], b[language]));
  return [...new Set([...first.flatMap(zone => cityOf(zone) ?? []), ...sorted])]
    .filter(city => fold(Object.values(city).join(' ')).includes(query))
    .map(city => city.zone);
}

/** The device's zone, if the user has chosen not to follow it. */
export const useDeclinedZone = create<string>(() => values.get('declinedZone') ?? '');

export function declineDeviceZone(): void {
  values.set('declinedZone', deviceTimeZone());
  useDeclinedZone.setState(deviceTimeZone());
}
