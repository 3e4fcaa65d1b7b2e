import type { Day, Language, Time, User } from '@pora/core/model/records';
import type { WallClock } from '@pora/core/time/zone';
import type { Translate } from '../../lib/i18n';
import type { Deps } from '../deps';
import { daysBetween, toDate } from '@pora/core/time/days';
import { wallClock } from '@pora/core/time/zone';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { uk } from 'date-fns/locale/uk';

/** How to speak to one user: their language, and their local time as the message is written. */
export type Wording = { t: Translate; language: Language; now: WallClock };

const LOCALES = { en: enGB, uk, ru };
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function wordingFor({ translator }: Deps, { language, timeZone }: User, now: Date): Wording {
  return { t: translator(language), language, now: wallClock(now, timeZone) };
}

function dateText({ language, now }: Wording, day: Day, pattern: string): string {
  return format(toDate(day), day.slice(0, 4) === now.day.slice(0, 4) ? pattern : `${pattern} y`, { locale: LOCALES[language] });
}

/** "Wednesday, 10 March". */
export const fullDayText = (wording: Wording, day: Day): string => dateText(wording, day, 'cccc, d MMMM');

/** "today at 14:30", "tomorrow", "12 March at 09:00". */
export function momentText(wording: Wording, { day, time }: { day: Day; time: Time | null }): string {
  const near = NEAR_DAYS[daysBetween(wording.now.day, day) + 1];
  const dayText = near ? wording.t(`messages.${near}`) : dateText(wording, day, 'd MMMM');
  return time ? wording.t('messages.dayAt', { day: dayText, time }) : dayText;
}
