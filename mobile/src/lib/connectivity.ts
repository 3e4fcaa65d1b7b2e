import type { NetworkState } from 'expo-network';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';

export const useOnline = create<boolean>(() => true);

function noteState({ isConnected }: NetworkState): void {
  useOnline.setState(isConnected !== false);
}

void getNetworkStateAsync().then(noteState);
addNetworkStateListener(noteState);
