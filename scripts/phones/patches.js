// Applies patches/ to node_modules. Only the iOS build needs them, and twice does no harm.
import {execFileSync} from 'node:child_process';
import {ROOT} from '../project.js';

export const applyPatches = () =>
  execFileSync(
    process.execPath,
    ['node_modules/patch-package/index.js', '--error-on-fail'],
    {cwd: ROOT, encoding: 'utf8', stdio: 'pipe'},
  );
