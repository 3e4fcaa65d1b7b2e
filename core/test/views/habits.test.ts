import { setChecked } from '@pora/core/habits/checks';
import { streaksOf } from '@pora/core/habits/streaks';
import { expect, it } from 'vitest';
import { NOW, plannerWith } from './planner-with';

const MON_WED_FRI = { id: 'run', weekdays: 0b001_0101 };
const february = date => `2027-02-${String(date).padStart(2, '0')}`;
const mark = (date, checked = true) => planner => setChecked(planner, { habitId: 'run', date: february(date), checked }, NOW);
const streaksOn = (date, ...more) => streaksOf(plannerWith(mark(1), mark(3), mark(5), mark(8), ...more), MON_WED_FRI, february(date));

it('keeps a streak over days off, and while today is unchecked', () => {
  expect(streaksOn(9)).toEqual({ current: 4, best: 4 });
  expect(streaksOn(10)).toEqual({ current: 4, best: 4 });
});

it('resets it after a missed target day, whatever was checked on a day off', () => {
  expect(streaksOn(11)).toEqual({ current: 0, best: 4 });
  expect(streaksOn(11, mark(9), mark(11))).toEqual({ current: 0, best: 4 });
});

it('follows past days being unchecked and checked again', () => {
  expect(streaksOn(9, mark(5, false))).toEqual({ current: 1, best: 2 });
  expect(streaksOn(9, mark(5, false), mark(5))).toEqual({ current: 4, best: 4 });
});
