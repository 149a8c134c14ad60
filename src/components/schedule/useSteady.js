// A function that stays the same object and always runs the latest `action`.
import {memo, useCallback, useLayoutEffect, useRef} from 'react';

export const useSteady = action => {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback((...given) => latest.current?.(...given), []);
};

// The same button, but a new `onPress` alone does not draw it again.
export const steadyButton = Button => {
  const Remembered = memo(Button);
  return function Steady({onPress, ...rest}) {
    return <Remembered {...rest} onPress={useSteady(onPress)} />;
  };
};
