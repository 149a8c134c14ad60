// Runs the node:test files that it is given one after another in this process, which
// then loads the server, and starts Chromium, only once.
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';
// Its hook must apply to every file, not only to the first that imports it.
import './cleanUp.js';
import './shortCuts.js';

for (const file of process.argv.slice(2)) {
  describe(file, () => import(pathToFileURL(file)));
}
