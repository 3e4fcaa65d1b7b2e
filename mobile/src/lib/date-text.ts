// These follow the current language, so call them from a component that uses `useTranslation`.
import type { Day, Time } from '@pora/core/model/records';
import type { Deadline } from '@pora/core/tasks/deadline';
import { daysBetween, plusDays, toDate, twoDigits } from '@pora/core/time/days';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { uk } from 'date-fns/locale/uk';
import { device, deviceDateOrder } from './device';
import { currentLanguage, i18n } from './i18n';

const LOCALES = { en: enUS, uk, ru };

const PATTERNS = {
  full: 'EEEE, d MMMM',
  fullWithYear: 'EEEE, d MMMM yyyy',
  long: 'd MMMM',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  month: 'LLLL',
  monthWithYear: 'LLLL yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEEEEE',
} as const;

const A_MONDAY: Day = '2024-01-01';
const NEAR_DAYS = { [-1]: 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' } as const;

/** Weekday numbers in the order that this device shows a week. */
export const WEEK: readonly number[] = Array.from({ length: 7 }, (_, index) => (device.firstWeekday + index) % 7);

const DATE_ORDER = deviceDateOrder();
const isMonthFirst = (): boolean => DATE_ORDER === 'mdy' && currentLanguage() === 'en';

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDay(day: Day, pattern: keyof typeof PATTERNS): string {
  const tokens = isMonthFirst() ? PATTERNS[pattern].replace(/d (M+)( y+)?/, (...[, month, year]) => `${month} d${year ? `,${year}` : ''}`) : PATTERNS[pattern];
  return capitalised(format(toDate(day), tokens, { locale: LOCALES[currentLanguage()] }));
}

export function weekdayName(weekday: number, pattern: 'weekday' | 'weekdayShort' = 'weekdayShort'): string {
  return formatDay(plusDays(A_MONDAY, weekday), pattern);
}

function twelveHour(hour: number, minutes = ''): string {
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatHour(hour: number): string {
  return device.uses24Hours ? twoDigits(hour) : twelveHour(hour);
}

export function formatTime(time: Time): string {
  return device.uses24Hours ? time : twelveHour(Number(time.slice(0, 2)), time.slice(2));
}

/** "18 Mar", with the year unless it is this one. */
export function shortDay(day: Day, today: Day): string {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

/** "Today", "Friday" within the coming week, or the date. */
export function relativeDay(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  if (distance === -1 || distance === 0 || distance === 1)
    return i18n.t(NEAR_DAYS[distance]);
  return distance > 0 && distance < 7 ? formatDay(day, 'weekday') : shortDay(day, today);
}

export function deadlineText({ dueDate, dueTime }: Deadline, today: Day): string {
  if (dueDate === null)
    return i18n.t('dates.none');
  return dueTime === null ? relativeDay(dueDate, today) : `${relativeDay(dueDate, today)}, ${formatTime(dueTime)}`;
}

/** "Every day", "Weekdays" or "Mo, We, Fr". */
export function weekdaysText(weekdays: readonly number[]): string {
  const named = ({ '0123456': 'dates.everyDay', '01234': 'dates.weekdays', '56': 'dates.weekends' } as const)[[...weekdays].sort().join('')];
  return named ? i18n.t(named) : WEEK.filter(weekday => weekdays.includes(weekday)).map(weekday => weekdayName(weekday)).join(', ');
}

/** "8–14 Mar", or "29 Mar – 4 Apr" across months. */
export function dayRange(first: Day, last: Day, today: Day): string {
  if (first.slice(0, 7) !== last.slice(0, 7))
    return `${formatDay(first, 'short')} – ${shortDay(last, today)}`;
  return shortDay(last, today).replace(/\d+/, date => `${Number(first.slice(8))}–${date}`);
}
