// SQLite answers at once, so awaiting it lets no other request in. A long loop on the
// main thread awaits this between its steps.
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

const LONGEST_STRETCH_MS = 4;
const LONGEST_REST_MS = 50;

let busySince = null;

const endStretch = () => {
  busySince = null;
};

// Work that `isLong` rests for as long as it ran. A request to PostgreSQL needs many turns
// of the event loop, and would otherwise wait for a whole stretch at each.
export const giveWay = async ({isLong = false} = {}) => {
  const stretch = busySince === null ? 0 : performance.now() - busySince;
  if (stretch > LONGEST_STRETCH_MS) {
    await (isLong ? sleep(Math.min(stretch, LONGEST_REST_MS)) : nextTurn());
  }
  if (busySince === null) {
    busySince = performance.now();
    setImmediate(endStretch);
  }
};
