import { create } from 'zustand';
import { onWriteByAnotherTab } from './storage/other-tabs';
import { recordStorage } from './storage/records';
import { values } from './storage/values';

const storedUserId = (): string | null => values.get('session')?.userId ?? null;

/** The signed-in user's id. The token is read from storage at each call, since another tab may have replaced it. */
export const useSignedInUser = create<string | null>(storedUserId);

onWriteByAnotherTab(() => useSignedInUser.setState(storedUserId()));

export async function beginSession(userId: string, token: string): Promise<void> {
  await recordStorage.clear();
  if (!values.set('session', { userId, token, issuedAt: Date.now() }))
    throw new Error('This device has no room left');
  values.remove('login');
  useSignedInUser.setState(userId);
}

/** Wipes the device's copy. The outbox stays. */
export async function endSession(): Promise<void> {
  values.remove('session', 'draft', 'declinedZone');
  useSignedInUser.setState(null);
  await recordStorage.clear();
}
