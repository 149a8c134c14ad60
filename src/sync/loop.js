// Runs background work again and again, with jittered backoff when it fails.

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30000;

export const backoffMs = failures =>
  Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS) *
  (0.5 + Math.random() / 2);

// `step()` gives true to go again at once, a number to go again after that many
// milliseconds, or false to rest until woken.
// `nudge` wakes a resting loop; `wake` also cuts a backoff short.
// `busy()` gives a promise of its next pause, or null while it is paused.
export const startLoop = (step, signal, {delayFor = backoffMs} = {}) => {
  let resume = null;
  let resting = false;
  let woken = false;
  let stretch = null;
  let endStretch;

  const beginStretch = () => {
    stretch ??= new Promise(resolve => {
      endStretch = () => {
        stretch = null;
        resolve();
      };
    });
  };

  const pause = ms =>
    new Promise(resolve => {
      const goOn = () => {
        resume = null;
        clearTimeout(timer);
        beginStretch();
        resolve();
      };
      const timer = ms === undefined ? undefined : setTimeout(goOn, ms);
      resting = ms === undefined;
      resume = goOn;
      endStretch();
    });

  const wake = () => {
    woken = true;
    resume?.();
  };
  let nudged = false;
  const nudge = () => {
    nudged = true;
    if (resting) {
      resume?.();
    }
  };
  signal.addEventListener('abort', wake);

  const run = async () => {
    let failures = 0;
    beginStretch();
    while (!signal.aborted) {
      woken = nudged = resting = false;
      try {
        const more = await step();
        failures = 0;
        if (!more && !woken && !nudged) {
          await pause();
        } else if (typeof more === 'number' && !woken) {
          await pause(more);
        }
      } catch {
        // A step tells the user of its own failure before it throws.
        if (!woken) {
          await pause(delayFor(failures++));
        }
      }
    }
    endStretch();
  };

  return {wake, nudge, busy: () => stretch, done: run()};
};

// Resolves once all are paused at the same moment, since each may give another work.
export const whenIdle = async loops => {
  const busyOne = () => loops.map(loop => loop.busy?.()).find(Boolean);
  while (busyOne()) {
    await busyOne();
  }
};
