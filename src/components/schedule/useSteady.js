// A function that stays the same object and always runs the latest `action`.
import {useCallback, useLayoutEffect, useRef} from 'react';

export const useSteady = action => {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback((...given) => latest.current?.(...given), []);
};
