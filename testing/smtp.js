// A mail server on loopback that keeps what it is sent.
import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

// `refusalOf(mail)` may give an error to answer with.
export const startSmtp = async ({port = 0, refusalOf} = {}) => {
  const received = [];
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, _session, done) => {
      const mail = await simpleParser(stream);
      received.push(mail);
      done(refusalOf?.(mail));
    },
  });
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    received,
    stop: () => new Promise(resolve => listener.close(resolve)),
  };
};
