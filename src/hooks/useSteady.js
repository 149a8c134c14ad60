// Ways to keep a screen from drawing again what did not change.
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';

// A function that stays the same object and always runs the latest `action`.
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

// The same container, but new children alone do not draw it again.
export const steadyFrame = Frame => {
  const Remembered = memo(Frame);
  const Children = createContext(null);
  const Contents = () => useContext(Children);
  const contents = <Contents />;
  return function Steady({children, ...rest}) {
    return (
      <Children value={children}>
        <Remembered {...rest}>{contents}</Remembered>
      </Children>
    );
  };
};
