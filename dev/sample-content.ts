import type { FieldsOf } from '@pora/core/model/changes';
import type { Day } from '@pora/core/model/records';
import { WEEKDAY_CODES } from '@pora/core/tasks/repeat-rule';
import { partsOf, weekdayOf } from '@pora/core/time/days';

/** `due`, `done` and `trashed` count days from today. */
export type SampleTask = FieldsOf<'task'> & {
  title: string;
  due?: number;
  done?: number;
  trashed?: number;
  repeat?: (dueDate: Day) => string;
  tags?: string[];
  subtasks?: SampleTask[];
};

/** With no `list`, the tasks go to the Inbox. */
type SampleList = { list?: FieldsOf<'category'> & { name: string }; tasks: SampleTask[] };

/** `missed` counts target days back from the latest one before today. */
export type SampleHabit = { name: string; weekdays: number; reminderTime?: string; missed: number[]; doneToday: boolean };

const weekly = (day: Day): string => `weekly:${WEEKDAY_CODES[weekdayOf(day)]}`;
const monthly = (day: Day): string => `monthly:${partsOf(day).date}`;
const plain = (...titles: string[]): SampleTask[] => titles.map(title => ({ title }));

/** Titles with the day each was completed. Every sixth was a day late. */
function finished(days: Record<string, number>): SampleTask[] {
  return Object.entries(days).map(([title, done], index) => ({ title, done, due: index % 6 === 5 ? done - 1 : done }));
}

export const SAMPLE_LISTS: SampleList[] = [
  {
    tasks: [
      { title: 'Renew passport', priority: 1, tags: ['trip'], notes: 'Two photos and the old passport. The office closes at 17:00.' },
      { title: 'Dentist', due: 0, dueTime: '16:30', priority: 2, reminderOffsets: [60, 0], tags: ['health'] },
      { title: 'Call the bank about the new card', due: 1, dueTime: '11:00', tags: ['money'] },
      { title: 'Return the library books', due: 4 },
      { title: 'Eye test', due: 16, dueTime: '09:30', tags: ['health'] },
      { title: 'Sell the old monitor', trashed: -3 },
      ...finished({ 'Pick up the parcel': 0, 'Book the dentist': -5, 'Get a haircut': -8, 'Top up the travel card': -11, 'Print passport photos': -17, 'Get a flu shot': -24 }),
    ],
  },
  {
    list: { name: 'Work', color: 'blue', icon: 'briefcase', view: 'board' },
    tasks: [
      { title: 'Send last month’s invoice', due: -1, priority: 1, tags: ['work', 'money'] },
      { title: 'Team check-in', due: 0, dueTime: '15:00', repeat: weekly, reminderOffsets: [10], tags: ['work'] },
      { title: 'Review the contract', due: 1, priority: 2, tags: ['work'], notes: 'Check the notice period and the payment terms.' },
      { title: 'Draft next quarter’s goals', due: 6, tags: ['work', 'planning'], subtasks: plain('Collect this quarter’s numbers', 'Pick three goals', 'Estimate the budget', 'Share the draft') },
      { title: 'Book a room for the offsite', due: 8, priority: 3, tags: ['planning'] },
      { title: 'Design review', due: 2, dueTime: '13:00', tags: ['work'] },
      { title: 'Present the roadmap', due: 12, dueTime: '10:00', priority: 1, reminderOffsets: [1440, 30], tags: ['work', 'planning'] },
      { title: 'File expenses', due: 20, repeat: monthly, tags: ['work', 'money'] },
      { title: 'Update the onboarding guide', status: 'doing', due: 2, tags: ['work'], subtasks: [{ title: 'List what changed', done: -1 }, ...plain('Retake the screenshots', 'Proofread')] },
      { title: 'Prepare the roadmap slides', status: 'doing', due: 9, priority: 2, tags: ['planning'] },
      ...finished({ 'Reply to the supplier': 0, 'Write the release notes': -1, 'Approve the holiday schedule': -2, 'Fix the pricing table': -3, 'Send the meeting notes': -3, 'Order a second monitor': -6 }),
      ...finished({ 'Summarise the survey': -7, 'Renew the domain': -9, 'Clean up the backlog': -10, 'Plan the sprint': -14, 'Back up the laptop': -15, 'Sign the lease': -21, 'Send the proposal': -22 }),
    ],
  },
  {
    list: { name: 'Home', color: 'red', icon: 'home' },
    tasks: [
      { title: 'Pack for Lviv', status: 'doing', due: 0, priority: 3, tags: ['trip'], notes: 'The train leaves from platform 4.', subtasks: [{ title: 'Buy tickets', done: -2 }, { title: 'Book the hotel', done: -2 }, ...plain('Charge the power bank', 'Find the umbrella', 'Download an offline map')] },
      { title: 'Water the plants', due: 0, repeat: () => 'daily;every=3;from=done', tags: ['home'] },
      { title: 'Pay rent', due: 1, dueTime: '09:00', priority: 2, repeat: monthly, tags: ['home', 'money'] },
      { title: 'Train to Lviv', due: 3, dueTime: '08:20', priority: 1, reminderOffsets: [60], tags: ['trip'] },
      { title: 'Swimming', due: 5, dueTime: '18:30', repeat: weekly, tags: ['health'] },
      { title: 'Send the meter readings', due: 10, repeat: monthly, tags: ['home'] },
      { title: 'Renew the home insurance', due: 23, priority: 2, repeat: () => 'yearly', tags: ['home', 'money'] },
      { title: 'Fix the dripping tap', tags: ['home'] },
      { title: 'Repaint the hallway', trashed: -9 },
      ...finished({ 'Take out the recycling': 0, 'Change the bed linen': -1, 'Pay for the internet': -3, 'Descale the kettle': -4, 'Oil the bike chain': -6, 'Replace the hallway bulb': -7 }),
      ...finished({ 'Defrost the freezer': -7, 'Donate old clothes': -10, 'Wash the windows': -13, 'Hang the shelf': -15, 'Sort the photos': -18, 'Service the boiler': -21, 'Clear out the balcony': -27 }),
    ],
  },
  {
    list: { name: 'Groceries', kind: 'checklist', color: 'teal', icon: 'cart' },
    tasks: [...plain('Oat milk', 'Tomatoes', 'Rye bread', 'Olive oil', 'Lemons', 'Buckwheat'), ...plain('Coffee beans', 'Eggs', 'Apples').map(item => ({ ...item, done: -1 }))],
  },
  {
    list: { name: 'Weekend trips', kind: 'ideas', color: 'amber', icon: 'airplane' },
    tasks: [
      { title: 'Sunrise on Hoverla', notes: 'Best from June to September. Stay the night before in Vorokhta.', tags: ['trip'] },
      { title: 'Kayaking on the Dniester', notes: 'Two days, with a tent.' },
      { title: 'Balloons over Kamianets-Podilskyi', tags: ['trip'] },
      { title: 'A cabin with no signal', notes: 'A stove, three books and nothing planned.' },
      { title: 'Night train to Kraków' },
    ],
  },
];

export const SAMPLE_HABITS: SampleHabit[] = [
  { name: 'Read 20 pages', weekdays: 0b111_1111, reminderTime: '21:00', missed: [9, 26, 27, 35], doneToday: false },
  { name: 'Morning run', weekdays: 0b001_0101, reminderTime: '07:30', missed: [5, 12], doneToday: false },
  { name: 'Stretch', weekdays: 0b111_1111, missed: [17, 22, 30, 31], doneToday: true },
];
