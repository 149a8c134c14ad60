// A test server in a process of its own, for Jest, which cannot load the server.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {SHORT_LIVED} from './launch.js';

// Under Jest, a process whose server has stopped waits here to run the next one.
const idle = global.idleServerProcesses;

const hold = (child, way) =>
  [child, child.channel].forEach(each => each[way]());

export const startServerProcess = async (options = {}) => {
  const child =
    idle?.pop() ??
    fork(path.resolve('testing/serverChild.js'), {
      execArgv: idle ? process.execArgv : SHORT_LIVED,
    });
  hold(child, 'ref');
  // One question at a time, so that each gets its own answer.
  let last = Promise.resolve();
  const ask = name => value => {
    last = last.then(async () => {
      child.send({name, value});
      const [{result}] = await once(child, 'message');
      return result;
    });
    return last;
  };
  const {url, dataDir} = await ask('start')(options);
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
      if (idle) {
        await ask('stop')();
        hold(child, 'unref');
        idle.push(child);
      } else {
        child.disconnect();
        await once(child, 'exit');
      }
    },
  };
};
