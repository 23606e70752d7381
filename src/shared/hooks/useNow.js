import { createContext, useContext, useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';
import { getLocalDate } from '../utils/dates';

const MS_PER_MINUTE = 60_000;

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** Ticks at the start of each minute and on foreground, because timers stop in the background. */
export function ClockProvider({ children }) {
  const [now, setNow] = useState(() => new Date());

  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timeout = setTimeout(() => setNow(new Date()), MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
    return () => clearTimeout(timeout);
  }, [now]);

  return (
    <NowContext value={now}>
      <TodayContext value={getLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** For rendering. It can be a minute old, so an event handler calls `new Date()` instead. */
export function useNow() {
  return useContext(NowContext);
}

/** Returns the local date, and re-renders only when it changes. */
export function useToday() {
  return useContext(TodayContext);
}
