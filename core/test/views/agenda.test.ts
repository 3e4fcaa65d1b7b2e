import { agendaFor } from '@pora/core/calendar/agenda';
import { daysFrom } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { plannerWith, task } from './planner-with';

const planner = plannerWith(
  task('Gym', { dueDate: '2027-03-08', repeatRule: 'weekly:MO,TU,FR;until=2027-03-15' }),
  task('Bins', { dueDate: '2027-03-04', repeatRule: 'weekly:TH;every=2' }),
  task('Plants', { dueDate: '2027-03-12', repeatRule: 'daily;from=done' }),
  task('Old', { dueDate: '2027-03-12', repeatRule: 'daily', status: 'done' }),
);

function weekFrom(monday) {
  const days = [...agendaFor(planner, daysFrom(monday, 7), '2027-03-10')];
  return Object.fromEntries(days.map(([day, entries]) => [day, entries.map(entry => entry.isForecast ? `(${entry.title})` : entry.title)]));
}

it('forecasts the coming days of open repeats, and none in the past or past their end', () => {
  expect(weekFrom('2027-03-08')).toEqual({ '2027-03-08': ['Gym'], '2027-03-12': ['Plants', '(Gym)', 'Old'] });
  expect(weekFrom('2027-03-15')).toEqual({ '2027-03-15': ['(Gym)'], '2027-03-18': ['(Bins)'] });
});
