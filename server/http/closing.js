// Stops taking requests, and gives those in flight time to finish.

const LOOK_EVERY_MS = 50;

export const closeGently = async (app, seconds) => {
  // A connection that was busy at first would otherwise be kept alive.
  const idle = setInterval(
    () => app.server.closeIdleConnections(),
    LOOK_EVERY_MS,
  );
  // A stalled upload must not hold up a restart. Its sender tries again.
  const deadline = setTimeout(
    () => app.server.closeAllConnections(),
    seconds * 1000,
  );
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
};
