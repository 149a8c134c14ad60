// A stored customer's statement, as `{business, summary, paper}`.
import {workerTask} from '../workers/pool.js';

const workOut = workerTask(new URL('task.js', import.meta.url));

export const storedStatement = (server, customer, period) =>
  workOut(server, customer.businessId, {
    customer,
    period,
    now: server.clock.now(),
  });
