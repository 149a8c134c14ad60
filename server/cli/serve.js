// Serves until told to stop, then finishes the requests in flight.
import {heldMail} from '../mail/held.js';
import {warningsFor} from '../warnings.js';

export const serve = async settings => {
  // Loaded here, so that the other commands start quickly.
  const {startServer} = await import('../start.js');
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
  if ((await heldMail(running.server.db)).length) {
    console.warn('Warning: some mail is held. See "held-mail list".');
  }
  console.log(
    `Field Service is running. Open ${running.server.publicUrl}/app/`,
  );
  if (settings.publicUrl) {
    console.log(`It listens at ${running.url}/app/`);
  }
  return running;
};
