import { useDeferredValue } from 'react';

/** Mounts `children` in a later, interruptible render, so that the rest of the screen appears sooner. */
export function Deferred({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
