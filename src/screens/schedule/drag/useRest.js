// Runs `action` once a drag has rested for `waitMs`, and then every `againMs`.
// Call the result at every tick of the rest, with that tick and the action's argument.
import {useRef} from 'react';

export const useRest = (action, {waitMs = 700, againMs = waitMs} = {}) => {
  const rest = useRef({});
  return ({ms, count}, given) => {
    const unbroken = rest.current.count === count - 1;
    const left = (unbroken ? rest.current.left : waitMs) - ms;
    rest.current = {count, left: left > 0 ? left : againMs};
    if (left <= 0) {
      action?.(given);
    }
  };
};
