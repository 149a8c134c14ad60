// Cuts the next group of writes to send from the head of the queue.
import {LIMITS} from '~domain/limits';
import {idsIn, idsMadeBy} from './queue';

// Small enough to get through on a weak signal. A larger write goes alone.
const GROUP_CHARACTERS = 100000;

// Changes to several records, such as a day's visits. One that has gone holds up no other.
export const isSeparable = ({steps}) =>
  steps.length > 1 && steps.every(({op}) => /\.(update|delete)$/.test(op));

// Each write gains `needs`: the keys of earlier ones that make a record which it uses.
// Nothing passes a write whose other steps may have to be sent again.
export const nextGroup = waiting => {
  const group = [];
  const madeBy = new Map();
  let [characters, steps] = [0, 0];
  for (const write of waiting.slice(0, LIMITS.groupWrites)) {
    characters += JSON.stringify(write.steps).length;
    steps += write.steps.length;
    if (
      group.length &&
      (characters > GROUP_CHARACTERS || steps > LIMITS.batchWrites)
    ) {
      break;
    }
    const makers = write.steps.flatMap(idsIn).map(id => madeBy.get(id));
    group.push({
      ...write,
      needs: [...new Set(makers.filter(Boolean))],
      stopIfRefused: isSeparable(write),
    });
    idsMadeBy(write).forEach(id => madeBy.set(id, write.key));
  }
  return group;
};
