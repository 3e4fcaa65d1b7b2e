import type { NetworkState } from 'expo-network';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { onForeground } from './foreground';

export const useOnline = create<boolean>(() => true);

function noteState({ isConnected }: NetworkState): void {
  useOnline.setState(isConnected !== false);
}

const readState = (): void => void getNetworkStateAsync().then(noteState);

readState();
addNetworkStateListener(noteState);
// Android sends no event when it gives an app in the background its network back.
onForeground(readState);
