// A test server in a process of its own, for Jest, which cannot load the server.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {SHORT_LIVED} from './launch.js';

export const startServerProcess = async (options = {}) => {
  const child = fork(
    path.resolve('testing/serverChild.js'),
    [JSON.stringify(options)],
    {
      execArgv: SHORT_LIVED,
    },
  );
  const [{url, dataDir}] = await once(child, 'message');
  const ask = name => async value => {
    child.send({name, value});
    const [{result}] = await once(child, 'message');
    return result;
  };
  return {
    url,
    dataDir,
    clock: {advance: ask('advance'), set: ask('set')},
    sql: ask('sql'),
    sell: ask('sell'),
    halt: ask('halt'),
    resume: ask('resume'),
    doDueWork: ask('doDueWork'),
    kill: async () => {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
    stop: async () => {
      child.disconnect();
      await once(child, 'exit');
    },
  };
};
