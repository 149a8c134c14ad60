// The time, by this device's clock corrected by the server's.
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {dayOf, MINUTE_MS, toInstant} from '~domain/calendar';
import {useDevice} from './useDevice';
import {useBusiness} from './useRecords';
import {useWatched} from './useWatched';

// Renders again only when `select(now)` gives something new.
export const useClock = (select, everyMs = 5000) => {
  const {now, store} = useDevice();
  const subscribe = useCallback(
    listener => {
      const timer = setInterval(listener, everyMs);
      const foreground = AppState.addEventListener('change', listener);
      const unsubscribe = store.subscribe(listener);
      return () => {
        clearInterval(timer);
        foreground?.remove();
        unsubscribe();
      };
    },
    [store, everyMs],
  );
  return useWatched(subscribe, () => select(now()));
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
