// react-native-fs, on a temporary folder of the real disk.
import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';

const device = fs.mkdtempSync(
  path.join(process.env.TEST_DEVICES ?? os.tmpdir(), 'device-'),
);
const folder = name => fs.mkdirSync(path.join(device, name), {recursive: true});
const onDisk = file => file.replace(/^file:\/\//, '');
const encodingOf = options => options?.encoding ?? options ?? 'utf8';

const ASSETS = path.join(__dirname, '../../../src/assets');

export const DocumentDirectoryPath = folder('documents');
export const CachesDirectoryPath = folder('caches');
export const TemporaryDirectoryPath = folder('temporary');
// iOS puts fonts at the top of the bundle, and Android under assets/fonts.
export const MainBundlePath = path.join(ASSETS, 'fonts');

export const readFile = jest.fn(async (file, options) =>
  fs.readFileSync(onDisk(file), encodingOf(options)),
);
export const readFileAssets = jest.fn((file, options) =>
  readFile(path.join(ASSETS, file), options),
);
export const read = jest.fn(async (file, length, position = 0, options) =>
  fs
    .readFileSync(onDisk(file))
    .subarray(position, position + length)
    .toString(encodingOf(options)),
);
export const writeFile = jest.fn(async (file, content, options) =>
  fs.writeFileSync(onDisk(file), Buffer.from(content, encodingOf(options))),
);
export const exists = jest.fn(async file => fs.existsSync(onDisk(file)));
export const mkdir = jest.fn(async file => {
  fs.mkdirSync(onDisk(file), {recursive: true});
});
export const copyFile = jest.fn(async (from, to) =>
  fs.copyFileSync(onDisk(from), onDisk(to)),
);
export const moveFile = jest.fn(async (from, to) =>
  fs.renameSync(onDisk(from), onDisk(to)),
);
export const unlink = jest.fn(async file =>
  fs.rmSync(onDisk(file), {recursive: true}),
);

export const stat = jest.fn(async file => {
  const found = fs.statSync(onDisk(file));
  return {
    name: path.basename(file),
    path: onDisk(file),
    size: found.size,
    mtime: found.mtime,
    isFile: () => found.isFile(),
    isDirectory: () => found.isDirectory(),
  };
});

export const readdir = jest.fn(async parent => fs.readdirSync(onDisk(parent)));
export const readDir = jest.fn(async parent =>
  Promise.all((await readdir(parent)).map(name => stat(`${parent}/${name}`))),
);

export const touch = jest.fn(async (file, time) =>
  fs.utimesSync(onDisk(file), time, time),
);
export const hash = jest.fn(async (file, algorithm) =>
  createHash(algorithm)
    .update(fs.readFileSync(onDisk(file)))
    .digest('hex'),
);
export const getFSInfo = jest.fn(async () => ({freeSpace: 1e10}));

// Like the real one, it resolves on a refusal too, and then writes no file.
export const downloadFile = jest.fn(({fromUrl, toFile, headers}) => ({
  jobId: 1,
  promise: new Promise((resolve, reject) =>
    http.get(fromUrl, {headers, agent: false}, resolve).on('error', reject),
  ).then(async response => {
    const bytes = await buffer(response);
    if (response.statusCode === 200) {
      fs.writeFileSync(toFile, bytes);
    }
    return {statusCode: response.statusCode};
  }),
}));
export const stopDownload = jest.fn();
