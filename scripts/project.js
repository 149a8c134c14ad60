// What the scripts share. They run before `npm ci` has, so only Node's own modules are used.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const inProject = (...parts) => path.resolve(ROOT, ...parts);

export const readText = file => fs.readFileSync(inProject(file), 'utf8');

export const readJson = file => JSON.parse(readText(file));

// Paths from the project's root, with forward slashes.
export const filesUnder = folder =>
  fs.existsSync(inProject(folder))
    ? fs
        .readdirSync(inProject(folder), {withFileTypes: true})
        .flatMap(entry => {
          const file = `${folder}/${entry.name}`;
          return entry.isDirectory() ? filesUnder(file) : [file];
        })
        .sort()
    : [];

// Resolves to whether the command succeeded.
export const succeeds = async (command, args, options) => {
  const child = spawn(command, args, {cwd: ROOT, stdio: 'inherit', ...options});
  const [code] = await once(child, 'close');
  return code === 0;
};
