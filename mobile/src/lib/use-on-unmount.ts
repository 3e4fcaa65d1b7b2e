import { useEffect, useEffectEvent } from 'react';

export function useOnUnmount(action: () => void): void {
  const latest = useEffectEvent(action);
  useEffect(() => () => latest(), []);
}
