import { useRef, useState } from 'react';

/** Returns `[run, isRunning]`. `run` calls `action`, and ignores further calls until that has settled. */
export function useExclusiveAction(action) {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
