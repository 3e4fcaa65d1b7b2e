import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { control, open, phone, press, wait } from '../support/phone';

const openTask = () => open(`/task/${phone.server.find('Dentist').id}`);

/** Android gives Back to the topmost Modal, and to the app if there is none. */
async function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  await wait();
}

const close = Platform.OS === 'android' ? pressBack : () => press('Close');

describe(Platform.OS === 'android' ? 'with Android\'s Back' : 'with the Close button', () => {
  it.each<[string, [opener: string | RegExp, role: string, name: string | RegExp][]]>([
    ['/task', [
      [/^Deadline/, 'switch', 'All day'],
      [/^Reminders/, 'checkbox', /^At the deadline/],
      [/^Repeat/, 'radio', 'Year'],
      [/^Priority/, 'radio', 'High'],
      [/^List,/, 'radio', 'Groceries'],
      [/^Tags/, 'button', 'Add #work'],
    ]],
    ['/settings', [
      [/^Morning digest/, 'button', 'A minute later'],
      [/^Quiet hours/, 'switch', 'Hold messages'],
      [/^Time zone/, 'radio', /^New York/],
      [/^Language/, 'radio', 'Українська'],
      ['Delete account', 'button', 'Delete everything'],
    ]],
    ['/lists', [['New list', 'radio', 'Checklist']]],
    ['/habits', [['New habit', 'switch', 'Reminder']]],
  ])('each sheet of %s opens and closes, and leaves the screen', async (address, sheets) => {
    await (address === '/task' ? openTask() : open(address));
    for (const [opener, role, name] of sheets) {
      await press(opener);
      const inside = control(role, name);
      await close();
      expect(inside).not.toBeOnTheScreen();
    }
    expect(screen.getPathname()).toContain(address);
  });

  it('stacked sheets close one at a time, down to the screen', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp');
    await open('/');
    await press(/^Dentist/);
    await press(/^Deadline/);
    await press(/^Time/);
    const marks = [control('button', 'A minute later'), control('switch', 'All day'), control('button', 'Delete task')];
    for (const mark of marks) {
      expect(mark).toBeOnTheScreen();
      await close();
      expect(mark).not.toBeOnTheScreen();
    }
    expect(screen).toHavePathname('/');
    expect(exit).not.toHaveBeenCalled();
  });

  it('a title being typed is saved as its sheet closes', async () => {
    await openTask();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Orthodontist');
    await close();
    expect(phone.server.find('Orthodontist')).toBeDefined();
  });
});

it('opens Quick Add with the keyboard, and keeps its line when it is dismissed', async () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await open('/');
  await press('Add task');
  await wait(500);
  const field = screen.getByLabelText('New task');
  expect([field.props.autoFocus, focus.mock.calls.length]).toEqual(Platform.OS === 'android' ? [false, 1] : [true, 0]);
  fireEvent.changeText(field, 'Buy stamps #home !2 tomorrow 9:00');
  if (Platform.OS === 'android')
    await pressBack();
  else
    fireEvent(field, 'accessibilityEscape');
  expect(field).not.toBeOnTheScreen();

  await press('Add task');
  await press('Save');
  expect(phone.server.find('Buy stamps')).toMatchObject({ priority: 2, dueDate: '2027-03-11', dueTime: '09:00' });
});

it('closes two sheets at once, which on iOS must not both be Modals or the app can freeze', async () => {
  await open('/habits');
  await press('New habit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Walk');
  await close();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
