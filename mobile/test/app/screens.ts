import { getMockContext, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { control, open, phone, press } from '../support/phone';

/** Each of the router's files: something that only its screen shows, and the record that its `[id]` names. */
const ROUTES: Record<string, [role: string, name: string | RegExp, record?: string]> = {
  'welcome': ['button', 'Sign in with Telegram'],
  'index': ['checkbox', 'Dentist'],
  'lists': ['button', /^Groceries/],
  'calendar': ['button', /^Dentist/],
  'habits': ['checkbox', 'Read 20 pages, Today'],
  'stats': ['img', /^Today/],
  'list/[id]': ['checkbox', 'Fix the dripping tap', 'Home'],
  'tag/[id]': ['checkbox', 'Pay rent', 'money'],
  'task/[id]': ['checkbox', 'Buy tickets', 'Pack for Lviv'],
  'habit/[id]': ['button', 'Edit habit', 'Morning run'],
  'search': ['checkbox', 'Doing'],
  'trash': ['button', /Sell the old monitor/],
  'settings/index': ['button', /^Time zone/],
  'settings/devices': ['button', /This device/],
  'settings/import': ['button', 'Choose a file'],
  'settings/calendar-feed': ['button', 'Copy'],
  '+not-found': ['button', 'Go to Today'],
};

it('knows every route of the app', () => {
  const files = getMockContext('src/app').keys().filter(file => !file.includes('_layout'));
  expect(files.map(file => file.replace(/^\.\/|\(\w+\)\/|\.tsx$/g, '')).sort()).toEqual(Object.keys(ROUTES).sort());
});

it.each(Object.entries(ROUTES))(`draws %s on ${Platform.OS}`, async (route, [role, name, record]) => {
  const address = route.replace(/\/?index/, '').replace('[id]', () => phone.server.find(record).id).replace('+not-found', 'no/such/screen');
  await open(`/${address}`, { signedIn: route !== 'welcome' });
  expect(control(role, name)).toBeOnTheScreen();
});

it('draws the board, a checklist, an idea board and the month', async () => {
  await open('/lists');
  await press(/^Home/);
  await press('Board', 'radio');
  expect(control('button', 'Add to Doing')).toBeOnTheScreen();
  await press('Back');
  await press(/^Groceries/);
  expect(screen.getByLabelText('Add an item')).toBeOnTheScreen();
  await press('Back');
  await press(/^Weekend trips/);
  expect(control('button', /Sunrise on Hoverla/)).toBeOnTheScreen();
  await press('Back');
  await press('Calendar', 'tab');
  await press('Month', 'radio');
  expect(control('checkbox', 'Dentist')).toBeOnTheScreen();
});

it('draws the side rail and a dialog on a tablet', async () => {
  const get = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1180, height: 820, scale: 2, fontScale: 1 });
  await open('/');
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Habits');
  await press('New habit');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  get.mockRestore();
});
