import { expect, it } from 'vitest';
import { heldUntil } from '../src/reminders/quiet-hours';

it.each([
  ['a night that the clock change shortens', '07:00', '2027-03-27T21:30:00Z', '2027-03-28T04:00:00Z'],
  ['a night that it lengthens', '07:00', '2027-10-30T20:30:00Z', '2027-10-31T05:00:00Z'],
  ['an end that it skips', '03:30', '2027-03-27T21:30:00Z', '2027-03-28T01:30:00Z'],
  ['an end that comes twice, before the first', '03:30', '2027-10-31T00:15:00Z', '2027-10-31T00:30:00Z'],
  ['an end that comes twice, between the two', '03:30', '2027-10-31T01:15:00Z', null],
])('releases a message on time in %s', (_, quietEnd, ...[at, release]) => {
  expect(heldUntil(new Date(at), { quietStart: '22:00', quietEnd }, 'Europe/Kyiv')).toEqual(release && new Date(release));
});
