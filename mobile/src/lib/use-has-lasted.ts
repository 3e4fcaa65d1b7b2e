import { useEffect, useState } from 'react';

/** Whether `condition` has held for `ms`, so that a wait which is soon over shows no flicker. */
export function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setHasLasted, condition ? ms : 0, condition);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return hasLasted;
}
