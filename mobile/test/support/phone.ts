import { format } from 'node:util';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { api } from '@/lib/api';
import { beginSession, endSession } from '@/lib/session';
import { dropUnsentChanges } from '@/lib/storage/device-storage';
import { ServerStandIn, USER_ID } from './server';

export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The last match, which is the one in the topmost sheet. */
export const control = (role: string, name: string | RegExp) => screen.getAllByRole(role, { name }).at(-1);

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(control(role, name));
  await wait();
}

export async function open(address: string, { signedIn = true } = {}) {
  if (signedIn)
    await beginSession(USER_ID, 'token');
  renderRouter('src/app', { initialUrl: address });
  await wait();
}

export const phone = {} as { server: ServerStandIn };
let warnings: string[];

// Each test has a server of its own and a signed-out phone, and fails if React or a library warns.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T15:00:00Z') });
  phone.server = new ServerStandIn();
  api.defaults.adapter = phone.server.adapter;
  warnings = [];
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
});

afterEach(async () => {
  await endSession();
  dropUnsentChanges();
  jest.runOnlyPendingTimers();
  expect(warnings).toEqual([]);
});
