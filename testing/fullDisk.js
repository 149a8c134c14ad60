// Has the kernel refuse a test server's writes to files, as a full disk does.
import {execFileSync, spawnSync} from 'node:child_process';

export const canFillDisk = !spawnSync('prlimit', ['--version']).error;

// Gives the way to make room again.
export const fillDisk = ({pid}) => {
  const limitTo = bytes =>
    execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  limitTo(0);
  return () => limitTo('unlimited');
};
