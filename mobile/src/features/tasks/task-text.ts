// These follow the current language, so call them from a component that uses `useTranslation`.
import type { Priority } from '@pora/core/model/records';
import type { MonthDay } from '@pora/core/tasks/repeat-choices';
import type { Repeat } from '@pora/core/tasks/repeat-rule';
import type { Tone } from '@/components/ui/tones';
import { parseRepeat } from '@pora/core/tasks/repeat-rule';
import { dayFrom } from '@pora/core/time/days';
import { formatDay, weekdaysText } from '@/lib/date-text';
import { i18n } from '@/lib/i18n';

export const PRIORITY_TONES: Record<Priority, Tone> = { 0: 'muted', 1: 'danger', 2: 'warn', 3: 'info' };

const UNITS = [['weeks', 7 * 24 * 60], ['days', 24 * 60], ['hours', 60], ['minutes', 1]] as const;

/** "1 h 30 min" */
export function spanText(minutes: number): string {
  let left = minutes;
  return UNITS.flatMap(([unit, size]) => {
    const count = Math.floor(left / size);
    left %= size;
    return count > 0 ? i18n.t(`span.${unit}`, { count }) : [];
  }).join(' ');
}

export function offsetText(minutes: number): string {
  return minutes === 0 ? i18n.t('reminders.onTime') : i18n.t('reminders.before', { span: spanText(minutes) });
}

type Nth = 1 | 2 | 3 | 4 | -1;
type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** "on day 15", "on the second Tuesday" */
export function monthDayText(on: MonthDay): string {
  if (typeof on !== 'object')
    return on === 'last' ? i18n.t('repeat.lastDay') : i18n.t('repeat.onDay', { day: on });
  // An ordinal agrees with its weekday's gender, so each weekday's phrase picks the form that it needs.
  const ordinal = i18n.t(`repeat.ordinal.${on.nth as Nth}`, { returnObjects: true });
  return i18n.t(`repeat.onWeekday.${on.weekday as Weekday}`, { replace: ordinal });
}

export function frequencyText({ unit, every }: Repeat): string {
  return every === 1 ? i18n.t(`repeat.each.${unit}`) : i18n.t(`repeat.every.${unit}`, { count: every });
}

function patternText(repeat: Repeat): string {
  const often = frequencyText(repeat);
  if (repeat.unit === 'weekly' && (repeat.weekdays.length > 1 || !repeat.fromDone))
    return repeat.every === 1 && repeat.weekdays.length > 1 ? weekdaysText(repeat.weekdays) : `${often}: ${weekdaysText(repeat.weekdays)}`;
  if (repeat.unit === 'monthly' && !repeat.fromDone)
    return `${often} ${monthDayText(repeat.on)}`;
  if (repeat.unit === 'yearly' && repeat.on && !repeat.fromDone)
    return `${often}: ${formatDay(dayFrom({ year: 2000, ...repeat.on }), 'long')}`;
  return often;
}

/** For a task's row: "Weekdays", "Every month". */
export function shortRepeatText(rule: string): string {
  const repeat = parseRepeat(rule);
  if (repeat?.unit === 'weekly' && repeat.weekdays.length > 1)
    return patternText(repeat);
  return repeat ? frequencyText(repeat) : '';
}

export function repeatText(rule: string | null): string {
  const repeat = rule === null ? null : parseRepeat(rule);
  if (!repeat)
    return i18n.t('repeat.never');
  return [
    patternText(repeat),
    repeat.fromDone && i18n.t('repeat.afterCompletion'),
    repeat.until && i18n.t('repeat.untilDay', { day: formatDay(repeat.until, 'shortWithYear') }),
  ].filter(Boolean).join(', ');
}
