import { useEffect, useState } from 'react';

/**
 * Follows `value` once the current frame has been drawn. Unlike `useDeferredValue` its render cannot be
 * interrupted, which FlashList needs: it changes its own layout as it renders.
 */
export function useFrameLater<Value>(value: Value, initial = value): Value {
  const [later, setLater] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setLater(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return later;
}

/** True until the component has been drawn once. What that frame leaves out follows straight after it. */
export function useFirstFrame(): boolean {
  return useFrameLater<boolean>(false, true);
}
