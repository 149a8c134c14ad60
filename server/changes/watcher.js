// Wakes waiting feed requests: at once for this process's writes, and by
// looking at the counters for those of other processes.

const LOOK_EVERY_MS = 250;

export const createWatcher = ({db}) => {
  const waiting = new Map();
  let stopped = false;
  let looking = false;

  const announce = (businessId, counter) => {
    for (const waiter of waiting.get(businessId) ?? []) {
      if (counter > waiter.counter) {
        waiter.wake();
      }
    }
  };

  const look = async () => {
    if (looking || !waiting.size) {
      return;
    }
    looking = true;
    const rows = await db
      .selectFrom('business')
      .select(['id', 'counter'])
      .where('id', 'in', [...waiting.keys()])
      .execute()
      // The database is down: waiters time out, and their next request says so.
      .catch(() => []);
    looking = false;
    rows.forEach(({id, counter}) => announce(id, counter));
  };
  const timer = setInterval(look, LOOK_EVERY_MS).unref();

  // Resolves once the counter has passed, the time is up, or `response` closes.
  const waitPast = (businessId, counter, ms, response) =>
    new Promise(resolve => {
      const waiters = waiting.get(businessId) ?? new Set();
      const wake = () => {
        clearTimeout(timeout);
        response.off('close', wake);
        waiters.delete(waiter);
        if (!waiters.size) {
          waiting.delete(businessId);
        }
        resolve();
      };
      const waiter = {counter, wake};
      const timeout = setTimeout(wake, stopped ? 0 : ms);
      response.on('close', wake);
      waiting.set(businessId, waiters.add(waiter));
    });

  const stop = () => {
    stopped = true;
    clearInterval(timer);
    [...waiting.keys()].forEach(id => announce(id, Infinity));
  };

  return {announce, waitPast, stop};
};
