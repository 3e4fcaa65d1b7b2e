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
export type Voice = { t: Translate; language: Language; now: WallClock };

const LOCALES = { en: enGB, uk, ru };
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function voiceFor({ translator }: Deps, { language, timeZone }: User, now: Date): Voice {
  return { t: translator(language), language, now: wallClock(now, timeZone) };
}

function dateText({ language, now }: Voice, day: Day, pattern: string): string {
  return format(toDate(day), day.slice(0, 4) === now.day.slice(0, 4) ? pattern : `${pattern} y`, { locale: LOCALES[language] });
}

/** "Wednesday, 10 March". */
export const fullDayText = (voice: Voice, day: Day): string => dateText(voice, day, 'cccc, d MMMM');

/** "today at 14:30", "tomorrow", "12 March at 09:00". */
export function momentText(voice: Voice, { day, time }: { day: Day; time: Time | null }): string {
  const near = NEAR_DAYS[daysBetween(voice.now.day, day) + 1];
  const dayText = near ? voice.t(`messages.${near}`) : dateText(voice, day, 'd MMMM');
  return time ? voice.t('messages.dayAt', { day: dayText, time }) : dayText;
}
