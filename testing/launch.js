// Starts the server by a command that a user would type, on a free port.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

// A third of a short-lived process's work is optimising code that it never runs again.
export const SHORT_LIVED = ['--no-opt'];

// None of the developer's own settings reach a test's server.
export const environmentFor = settings => ({
  ...process.env,
  PORT: '0',
  HOST: '127.0.0.1',
  DATABASE_URL: undefined,
  PUBLIC_URL: undefined,
  SMTP_URL: undefined,
  TLS_CERT: undefined,
  TLS_KEY: undefined,
  TRUST_PROXY: undefined,
  ...settings,
});

// Resolves to {url, stop, ...} once the server has printed its address.
export const launch = (command, args, {cwd, dataDir, env}) =>
  new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd,
      env: environmentFor({...env, DATA_DIR: dataDir}),
    });
    // 'close' waits for the output to end, so for any process that the command started too.
    const closed = once(child, 'close');
    const endBy = signal => () => {
      child.kill(signal);
      return closed;
    };
    let output = '';
    const read = chunk => {
      output += chunk;
      const url = output.match(/(https?:\/\/127\.0\.0\.1:\d+)\/app\//)?.[1];
      if (url) {
        resolve({
          url,
          dataDir,
          stop: endBy('SIGTERM'),
          kill: endBy('SIGKILL'),
          pid: child.pid,
          output: () => output,
        });
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(
      () => reject(new Error(`${command} exited:\n${output}`)),
      reject,
    );
  });
