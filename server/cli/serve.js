// Serves until told to stop, then finishes the requests in flight.
import {startServer} from '../start.js';
import {warningsFor} from '../warnings.js';

export const serve = async settings => {
  const running = await startServer(settings);
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= running.stop();
    });
  }
  for (const warning of warningsFor(settings)) {
    console.warn(`Warning: ${warning}`);
  }
  console.log(
    `Field Service is running. Open ${running.server.publicUrl}/app/`,
  );
  return running;
};
