// Gives `pause()`, for long work to await often. It lets the screen draw and take taps.
const WORK_MS = 20;

export const createPacer = () => {
  let since = performance.now();
  return async () => {
    if (performance.now() - since > WORK_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      since = performance.now();
    }
  };
};
