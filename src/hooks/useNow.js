// The time, by this device's clock corrected by the server's.
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {dayOf, MINUTE_MS, toInstant} from '~domain/calendar/calendar';
import {useDevice} from './useDevice';
import {useBusiness} from './useRecords';
import {useWhileShown} from './useWhileShown';

const tickers = new Map();

const startTicker = everyMs => {
  const listeners = new Set();
  const tick = () => listeners.forEach(listener => listener());
  const timer = setInterval(tick, everyMs);
  const foreground = AppState.addEventListener('change', tick);
  const stop = () => {
    clearInterval(timer);
    foreground?.remove();
    tickers.delete(everyMs);
  };
  return tickers.set(everyMs, {listeners, stop}).get(everyMs);
};

// One timer for each pace, so that everything on screen turns over in the same frame.
const onTick = (everyMs, listener) => {
  const {listeners, stop} = tickers.get(everyMs) ?? startTicker(everyMs);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) {
      stop();
    }
  };
};

// Renders again only when `select(now)` gives something new.
export const useClock = (select, everyMs = 5000) => {
  const {now, store} = useDevice();
  const subscribe = useCallback(
    listener => {
      const stops = [onTick(everyMs, listener), store.subscribe(listener)];
      return () => stops.forEach(stop => stop());
    },
    [store, everyMs],
  );
  return useWhileShown(subscribe, () => select(now()));
};

// The time, rounded down to a step.
export const useNow = (stepMs = MINUTE_MS) =>
  useClock(
    now => toInstant(Math.floor(Date.parse(now) / stepMs) * stepMs),
    Math.min(stepMs / 4, 5000),
  );

// Today in the business's zone.
export const useToday = () => {
  const {timeZone} = useBusiness() ?? {timeZone: 'UTC'};
  return useClock(now => dayOf(now, timeZone));
};

// Gives `now()`, for the time of a tap. It never renders again.
export const useReadNow = () => useDevice().now;
