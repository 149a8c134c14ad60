// The browser that tests drive: CHROMIUM_PATH, or the first one installed.
import fs from 'node:fs';
import path from 'node:path';

// The headless shell has no window of its own to draw, so it is the quickest.
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const findChromium = () => {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder =>
    COMMANDS.map(name => path.join(folder, name)),
  );
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...onPath, ...MAC_APPS];
  return candidates.find(file => fs.existsSync(file));
};
