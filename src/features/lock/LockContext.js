import { createContext } from 'react';

/** Holds the result of useLockState. */
export const LockContext = createContext(null);
