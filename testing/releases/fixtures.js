// What each release left on disk, which every later release must open.
// `npm run fixtures` makes the folder of the version in package.json.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const RELEASES_FOLDER = path.resolve('testing/releases');

export const releases = () =>
  fs.readdirSync(RELEASES_FOLDER).filter(name => /^\d/.test(name));

// `name` is 'server' (what its API showed) or 'device' (what it had stored).
export const factsOf = (release, name) =>
  JSON.parse(
    fs.readFileSync(path.join(RELEASES_FOLDER, release, `${name}.json`)),
  );

// Gives a temporary DATA_DIR.
export const copyOfServer = release => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'field-service-'));
  fs.cpSync(path.join(RELEASES_FOLDER, release, 'server'), folder, {
    recursive: true,
  });
  return folder;
};
