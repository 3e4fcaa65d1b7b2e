import { startTransition, useEffect, useState } from 'react';

/** True until the component has been drawn once. What that frame leaves out follows straight after it. */
export function useFirstFrame(): boolean {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsFirst(false)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isFirst;
}
