// The server's real command line, in processes of its own.
import {fork} from 'node:child_process';
import path from 'node:path';
import {environmentFor, launch, SHORT_LIVED} from './launch.js';

const MAIN = path.resolve('server/cli/main.js');

export const serveInProcess = env =>
  launch(process.execPath, [...SHORT_LIVED, MAIN], {
    dataDir: env.DATA_DIR,
    env,
  });

// Processes of commandChild.js. Loading the server costs ten times what a command does.
const idle = [];

const startChild = () =>
  fork(path.resolve('testing/commandChild.js'), {
    execArgv: SHORT_LIVED,
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

// Gives `{code, output}`, whether or not it succeeded.
export const tryCommand = async (env, ...args) => {
  const child = idle.pop() ?? startChild();
  const outcome = {code: null, output: ''};
  child.ref();
  child.channel.ref();
  child.send({env: environmentFor(env), args});
  await new Promise(resolve => {
    child.on('message', ({output = '', code}) => {
      outcome.output += output;
      if (code !== undefined) {
        outcome.code = code;
        child.unref();
        child.channel.unref();
        idle.push(child);
        resolve();
      }
    });
    // Commander ends the process itself over a wrong argument.
    child.on('close', code => {
      outcome.code = code;
      resolve();
    });
  });
  child.removeAllListeners('message').removeAllListeners('close');
  return outcome;
};

export const runCommand = async (env, ...args) => {
  const {code, output} = await tryCommand(env, ...args);
  if (code !== 0) {
    throw new Error(`${args.join(' ')} failed:\n${output}`);
  }
  return output;
};
