// Starts the server by a command that a user would type, on a free port.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

// Resolves to {url, stop} once the server has printed its address.
export const launch = (command, args, {cwd, dataDir}) =>
  new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd,
      env: {
        ...process.env,
        PORT: '0',
        HOST: '127.0.0.1',
        DATA_DIR: dataDir,
        DATABASE_URL: undefined,
        PUBLIC_URL: undefined,
        SMTP_URL: undefined,
      },
    });
    // 'close' waits for the output to end, so for any process that the command started too.
    const closed = once(child, 'close');
    const stop = () => {
      child.kill('SIGTERM');
      return closed;
    };
    let output = '';
    const read = chunk => {
      output += chunk;
      const url = output.match(/(http:\/\/127\.0\.0\.1:\d+)\/app\//)?.[1];
      if (url) {
        resolve({url, stop});
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(
      () => reject(new Error(`${command} exited:\n${output}`)),
      reject,
    );
  });
