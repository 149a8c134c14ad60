// Ways to keep a screen from drawing again what did not change.
import {
  createContext,
  memo,
  use,
  useCallback,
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

const slotFor = name => {
  const Value = createContext(null);
  const Slot = () => use(Value);
  return {name, Value, standIn: <Slot />};
};

// The same container, but new children alone do not draw it again, nor do the props named in `slots`.
// It gets a stand-in element for each, so it may place one and ask whether it is empty, but not read it.
export const steadyFrame = (Frame, slots = []) => {
  const Remembered = memo(Frame);
  const all = ['children', ...slots].map(slotFor);
  return memo(function Steady(props) {
    const standIns = Object.fromEntries(
      all.map(({name, standIn}) => [name, props[name] && standIn]),
    );
    return all.reduce(
      (inside, {name, Value}) => <Value value={props[name]}>{inside}</Value>,
      <Remembered {...props} {...standIns} />,
    );
  });
};
