// Serves until told to stop, then finishes the requests in flight.
import {startServer} from '../start.js';

export const serve = async settings => {
  const running = await startServer(settings);
  console.log(
    `Field Service is running. Open ${running.server.publicUrl}/app/`,
  );
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= running.stop();
    });
  }
  return running;
};
