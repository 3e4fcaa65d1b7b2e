import type { Edit } from '@pora/core/model/changes';
import type { Planner } from '@pora/core/model/planner';
import type { SyncState } from '@pora/core/sync/engine';
import type { SyncReply } from '@pora/core/sync/protocol';
import type { SyncLoop } from './keep-in-sync';
import { INITIAL_SYNC_STATE, SyncEngine } from '@pora/core/sync/engine';
import { create } from 'zustand';
import { api } from '@/lib/api';
import { newId } from '@/lib/device';
import { useSignedInUser } from '@/lib/session';
import { openDeviceStorage } from '@/lib/storage/device-storage';
import { keepInSync } from './keep-in-sync';

type PlannerState = SyncState & { loadFailed: boolean };

/** Long enough for the edit to be drawn first. */
const SEND_AFTER_MS = 40;
const INITIAL_STATE: PlannerState = { ...INITIAL_SYNC_STATE, loadFailed: false };

export const usePlannerStore = create<PlannerState>(() => INITIAL_STATE);

let engine: SyncEngine | undefined;
let loop: SyncLoop | undefined;

async function openPlanner(userId: string): Promise<void> {
  const opened = engine = new SyncEngine({
    userId,
    storage: openDeviceStorage(userId),
    send: async request => (await api.post<SyncReply>('/sync', request)).data,
    deviceTime: () => Date.now(),
    newId,
    onState: state => usePlannerStore.setState(state),
  });
  await opened.load();
  if (engine === opened)
    loop = keepInSync(opened);
}

/** Opens the signed-in user's planner, and again whenever that user changes or opening has failed. */
export function reopenPlanner(): void {
  engine?.close();
  loop?.stop();
  engine = loop = undefined;
  const userId = useSignedInUser.getState();
  // Without a user the screens are about to go, and may still read the old planner until they have.
  if (userId === null)
    return;
  usePlannerStore.setState(INITIAL_STATE);
  openPlanner(userId).catch(() => usePlannerStore.setState({ loadFailed: true }));
}

useSignedInUser.subscribe(reopenPlanner);
reopenPlanner();

/** The selector has to return something that is the same until the records behind it change. */
export function usePlanner<Value>(select: (planner: Planner) => Value): Value {
  return usePlannerStore(state => select(state.planner));
}

export const currentPlanner = (): Planner => usePlannerStore.getState().planner;

/** The time by the server's clock. The trash counts its days on it, so a wrong device clock cannot shorten them. */
export const serverNow = (): Date => engine?.clock.now() ?? new Date();

/** Returns true once the edits are in the outbox. False means that the device is full and nothing changed. */
export function commit(edits: readonly Edit[]): boolean {
  const stored = engine?.commit(edits) ?? false;
  // If this attempt fails, the loop makes the next ones.
  setTimeout(() => syncNow().catch(() => loop?.wake()), SEND_AFTER_MS);
  return stored;
}

/** Resolves once the server has every change made so far. */
export async function syncNow(): Promise<void> {
  await engine?.sync();
}

export function dismissRefused(key: string): void {
  engine?.dismissRefused(key);
}
