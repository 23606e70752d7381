import { useEffect, useEffectEvent } from 'react';

/** Calls `onIdle` once, when the JavaScript thread is first idle while `isEnabled`. */
export function useOnIdle(onIdle, { isEnabled = true } = {}) {
  const handleIdle = useEffectEvent(onIdle);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const callbackId = requestIdleCallback(() => handleIdle());
    return () => cancelIdleCallback(callbackId);
  }, [isEnabled]);
}
