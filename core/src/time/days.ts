import type { Day, Time } from '../model/records';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `month` runs from 1 to 12. */
export type DayParts = { year: number; month: number; date: number };

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function partsOf(day: Day): DayParts {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)), date: Number(day.slice(8, 10)) };
}

export function dayFrom({ year, month, date }: DayParts): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(date)}`;
}

/** Noon of that day in the host's zone, for date-fns: no clock change moves noon to another day. */
export function toDate(day: Day): Date {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, 12);
}

export function fromDate(date: Date): Day {
  return dayFrom({ year: date.getFullYear(), month: date.getMonth() + 1, date: date.getDate() });
}

export const plusDays = (day: Day, count: number): Day => fromDate(addDays(toDate(day), count));
/** A day that the other month lacks becomes its last. */
export const plusMonths = (day: Day, count: number): Day => fromDate(addMonths(toDate(day), count));
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(toDate(to), toDate(from));
export const monthLength = (day: Day): number => getDaysInMonth(toDate(day));
export const monthStart = (day: Day): Day => `${day.slice(0, 8)}01`;
/** 0 is Monday, 6 is Sunday. */
export const weekdayOf = (day: Day): number => getISODay(toDate(day)) - 1;

export function weekStart(day: Day, firstWeekday = 0): Day {
  return plusDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => plusDays(first, index));
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function timeFrom(minutes: number): Time {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}
