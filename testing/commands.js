// The server's real command line, in processes of its own.
import {execFile} from 'node:child_process';
import path from 'node:path';
import {environmentFor, launch, SHORT_LIVED} from './launch.js';

const MAIN = path.resolve('server/cli/main.js');

export const serveInProcess = env =>
  launch(process.execPath, [...SHORT_LIVED, MAIN], {
    dataDir: env.DATA_DIR,
    env,
  });

// Gives `{code, output}`, whether or not it succeeded.
export const tryCommand = (env, ...args) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [...SHORT_LIVED, MAIN, ...args],
      {env: environmentFor(env)},
      (error, stdout, stderr) =>
        resolve({code: error ? error.code : 0, output: stdout + stderr}),
    ),
  );

export const runCommand = async (env, ...args) => {
  const {code, output} = await tryCommand(env, ...args);
  if (code !== 0) {
    throw new Error(`${args.join(' ')} failed:\n${output}`);
  }
  return output;
};
