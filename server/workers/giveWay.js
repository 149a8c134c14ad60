// SQLite answers at once, so awaiting it lets no other request in. A long loop on the
// main thread awaits this between its steps.
import {setImmediate as nextTurn} from 'node:timers/promises';

const LONGEST_STRETCH_MS = 4;

let busySince = null;

const rest = () => {
  busySince = null;
};

export const giveWay = async () => {
  if (busySince === null) {
    busySince = performance.now();
    setImmediate(rest);
  } else if (performance.now() - busySince > LONGEST_STRETCH_MS) {
    await nextTurn();
  }
};
