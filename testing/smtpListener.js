// A real SMTP server on loopback.
import fs from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

// What it accepts goes into the mail folder of `siteOf()`, where mailbox.js reads it.
// `refusals` holds the code with which it refuses an address, and `reached` those that got a mail.
export const startSmtpListener = async (
  siteOf,
  {port = 0, reason = 'Mailbox unavailable'} = {},
) => {
  const refusals = new Map();
  const reached = new Set();
  const listener = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({address}, _session, done) => {
      const responseCode = refusals.get(address);
      done(responseCode && Object.assign(new Error(reason), {responseCode}));
    },
    onData: async (stream, {id, envelope}, done) => {
      const bytes = await buffer(stream);
      envelope.rcptTo.forEach(({address}) => reached.add(address));
      const folder = `${siteOf().dataDir}/mail`;
      fs.mkdirSync(folder, {recursive: true});
      fs.writeFileSync(`${folder}/${Date.now()}-${id}.eml`, bytes);
      done();
    },
  });
  await new Promise(resolve => listener.listen(port, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    refusals,
    reached,
    stop: () => new Promise(resolve => listener.close(resolve)),
  };
};
