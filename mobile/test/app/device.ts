import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { control, open, phone, press, wait } from '../support/phone';
import { BOT_URL, USER_ID } from '../support/server';

const sentTo = (address: string) => phone.server.calls.findLast(call => call.url.split('?')[0] === address).data;

it('signs in through Telegram, naming the kind of phone and its zone', async () => {
  await open('/welcome', { signedIn: false });
  await press('Sign in with Telegram');
  expect(Linking.openURL).toHaveBeenCalledWith(BOT_URL);
  expect(JSON.parse(sentTo('/auth/code'))).toMatchObject({ device: Platform.OS === 'ios' ? 'iphone' : 'android', timeZone: 'America/New_York' });
  await press('Telegram is on another device');
  expect(control('img', /QR code/)).toBeOnTheScreen();

  phone.server.replies['/auth/code/code'] = () => ({ status: 'ok', token: 'token', userId: USER_ID });
  await wait(2500);
  await wait();
  expect(control('checkbox', 'Dentist')).toBeOnTheScreen();
});

it('completes a task, and takes that back from the toast', async () => {
  await open('/');
  await press('Dentist', 'checkbox');
  expect(phone.server.find('Dentist').status).toBe('done');
  await press('Undo');
  expect(phone.server.find('Dentist').status).toBe('todo');
});

it('points to the settings if the microphone is refused, and uploads the recording once it is allowed', async () => {
  phone.server.replies['/transcribe'] = () => ({ text: 'Buy milk' });
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await open('/');
  await press('Add task');
  await press('Record by voice');
  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Record by voice');
  await press('Stop');
  expect(sentTo('/transcribe').getParts()).toMatchObject([{ fieldName: 'file', uri: 'file:///cache/recording.m4a', name: expect.stringMatching(/\.m4a$/), type: 'audio/mp4' }]);
  await press('Save');
  expect(phone.server.find('Buy milk')).toBeDefined();
});

it('uploads a picked file with a type, which Android demands', async () => {
  phone.server.replies['/import'] = () => ({ source: 'todoist', counts: { tasks: 3 }, alreadyImported: 0, notices: [] });
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', name: 'Work.csv' }] });
  await open('/settings/import');
  await press('Choose a file');
  expect(sentTo('/import').getParts()).toMatchObject([{ uri: 'file:///cache/picked', name: 'Work.csv', type: 'application/octet-stream' }]);
  expect(control('button', 'Import')).toBeOnTheScreen();
});

it('hands the export to the share sheet as a file', async () => {
  phone.server.replies['/export'] = () => '{"tasks":["Квіти"]}';
  await open('/settings');
  await press('Export data');
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(uri).toMatch(/pora-2027-03-10\.json$/);
  expect(await new File(uri).text()).toBe('{"tasks":["Квіти"]}');
});
