// A worker task that misbehaves as it is told to.
import {fieldRefusal} from '../domain/refusals.js';

const ACTS = {
  echo: input => input,
  refuse: () => Promise.reject(fieldRefusal('file', 'Not a table.')),
  spin: () => {
    for (;;) {
      // Until it is stopped.
    }
  },
  die: () => process.kill(process.pid, 'SIGKILL'),
  heap: async () => (await import('node:v8')).getHeapStatistics(),
  write: (_input, {read}) => read(db => db.deleteFrom('users').execute()),
};

export default (input, context) => ACTS[input.act](input, context);
