// Takes from this engine what Hermes lacks, before any of the app is loaded.
const NodeDateTimeFormat = Intl.DateTimeFormat;

for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'supportedValuesOf'])
  delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.crypto;
Intl.DateTimeFormat = class extends NodeDateTimeFormat {
  constructor(locales, options) {
    if (options?.timeZoneName === 'longOffset')
      throw new RangeError('Invalid timeZoneName');
    super(locales, options);
  }
} as typeof Intl.DateTimeFormat;

function load(name: string) {
  jest.requireActual('@/lib/intl-polyfills');
  return jest.requireActual(name);
}

it.each([
  ['en', ['1 day', '2 days', '5 days', '11 days', '21 days']],
  ['uk', ['1 день', '2 дні', '5 днів', '11 днів', '21 день']],
  ['ru', ['1 день', '2 дня', '5 дней', '11 дней', '21 день']],
])('counts in %s', (lng, expected) => {
  const { i18n } = load('@/lib/i18n');
  expect([1, 2, 5, 11, 21].map(count => i18n.t('span.days', { lng, count }).replace(/\s/, ' '))).toEqual(expected);
});

it.each([
  ['Europe/Kyiv', '2027-03-28T00:59:59Z', 120],
  ['Europe/Kiev', '2027-03-28T01:00:00Z', 180],
  ['Europe/Kyiv', '2045-07-01T00:00:00Z', 180],
  ['Europe/London', '2027-01-15T12:00:00Z', 0],
  ['UTC', '2027-07-15T12:00:00Z', 0],
  ['America/Chicago', '2027-02-11T05:00:00Z', -360],
  ['America/St_Johns', '2027-07-15T12:00:00Z', -150],
  ['Asia/Kathmandu', '2027-01-15T12:00:00Z', 345],
])('finds that %s at %s is %i minutes from UTC', (zone, at, minutes) => {
  expect(load('@pora/core/time/zone').offsetMinutes(zone, new Date(at))).toBe(minutes);
});

it('knows every zone that Settings offers, and no other name', () => {
  const { isTimeZone } = load('@pora/core/time/zone');
  const offered = load('@/lib/time-zones').findZones('', []);
  expect(offered.length).toBeGreaterThan(300);
  expect([...offered, 'Europe/Atlantis'].filter(zone => !isTimeZone(zone))).toEqual(['Europe/Atlantis']);
});

it('derives the ids that the server does, without crypto', () => {
  expect(load('@pora/core/model/ids').tagId('user', 'сім\'я')).toBe('39f3a886-1a4f-5cfb-8ebc-8acf8225fa68');
});
