import { createContext, useContext } from 'react';

export const IsProContext = createContext(false);

/** Re-renders only when the answer changes. */
export function useIsPro() {
  return useContext(IsProContext);
}
