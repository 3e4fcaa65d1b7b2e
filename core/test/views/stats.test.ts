import { taskStreak } from '@pora/core/stats/completions';
import { periodStats } from '@pora/core/stats/period';
import { expect, it } from 'vitest';
import { plannerWith, task } from './planner-with';

const done = (title, completedAt, fields = {}) => task(title, { status: 'done', completedAt: new Date(completedAt).toISOString(), ...fields });

const planner = plannerWith(
  done('All-day, just in time', '2027-03-08T23:59:00+02:00', { dueDate: '2027-03-08' }),
  done('All-day, after midnight', '2027-03-09T00:10:00+02:00', { dueDate: '2027-03-08' }),
  done('Timed, late', '2027-03-09T10:30:00+02:00', { dueDate: '2027-03-09', dueTime: '10:00' }),
  done('Early', '2027-03-09T11:00:00+02:00', { dueDate: '2027-04-01' }),
  done('No deadline', '2027-03-06T11:00:00+02:00'),
  done('Subtask', '2027-03-07T11:00:00+02:00', { parentId: 'Early' }),
  done('Last month', '2027-02-15T11:00:00+02:00'),
);

it('counts top-level tasks by the local day, and rates only those with a deadline', () => {
  const week = periodStats(planner, '2027-03-10', 7);
  expect(week.days.map(day => day.count)).toEqual([0, 0, 1, 0, 1, 3, 0]);
  expect(week).toMatchObject({ completed: 5, onTimeRate: 0.5 });
  expect(periodStats(planner, '2027-03-10', 30).completed).toBe(6);
  expect(periodStats(planner, '2027-03-07', 7).onTimeRate).toBeNull();
});

it('counts a streak that ends today or yesterday', () => {
  expect(['2027-03-09', '2027-03-10', '2027-03-11'].map(today => taskStreak(planner, today))).toEqual([2, 2, 0]);
});
