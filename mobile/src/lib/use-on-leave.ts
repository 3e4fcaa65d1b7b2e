import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Runs `action` when the component goes away, or the browser's page does. */
export function useOnLeave(action: () => void): void {
  const latest = useEffectEvent(action);
  useEffect(() => {
    const listening = new AbortController();
    if (Platform.OS === 'web')
      window.addEventListener('pagehide', () => latest(), { signal: listening.signal });
    return () => {
      listening.abort();
      latest();
    };
  }, []);
}
