// What the app's code asks of the native projects, read from its source.
import path from 'node:path';
import {filesUnder, readJson, readText} from '../project.js';

const phoneSource = filesUnder('src')
  .filter(file => file.endsWith('.js') && !/\.(web|test)\.js$/.test(file))
  .map(readText)
  .join('\n');

// Each different first group of `pattern` in the code that phones run.
export const foundInApp = pattern => [
  ...new Set([...phoneSource.matchAll(pattern)].map(match => match[1])),
];

export const COMPONENT_NAME = readJson('app.json').name;
export const APP_VERSION = readJson('package.json').version;

export const FONT_FILES = filesUnder('src/assets/fonts')
  .filter(file => file.endsWith('.ttf'))
  .map(file => path.basename(file));

export const OWN_SCHEMES = foundInApp(/'(field\w+):\/\//g);
export const OPENED_SCHEMES = foundInApp(/[`'](tel|mailto|sms|geo|maps):/g);
