import { createContext, useContext, useEffect, useState } from 'react';

import { toIsoDate } from './dates';
import { useForegroundEffect } from './useForegroundEffect';

const TICK_INTERVAL_MS = 60_000;

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** Keeps relative times and "today" current while the app stays open. */
export function ClockProvider({ children }) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  useForegroundEffect(() => setNow(new Date()));

  return (
    <NowContext value={now}>
      <TodayContext value={toIsoDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

export function useNow() {
  return useContext(NowContext);
}

/** The device's calendar date, as YYYY-MM-DD. */
export function useToday() {
  return useContext(TodayContext);
}
