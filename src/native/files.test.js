// The phone's files, alone and under the capture code that uses them.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import * as disk from '@dr.pogodin/react-native-fs';
import {LIMITS} from '~domain/limits';
import {createCapture} from '~sync/files/capture';
import {EMPTY_TABLES} from '~sync/table';
import {
  bytesAt,
  cachedFile,
  clearCacheFolders,
  temporaryFiles,
} from '../../testing/jest/phoneFiles';
import {checksumOf} from '../../testing/uploads';
import {files} from './files';

const JPEG = Buffer.from('\xff\xd8\xff\xe0 a picture', 'latin1');
const HEIC = Buffer.from('\0\0\0\x18ftypheic a picture', 'latin1');
const resize = ImageResizer.createResizedImage;

// Pickers call every picture a JPEG.
const prepare = (bytes, purpose) =>
  createCapture({
    view: {get: () => ({tables: EMPTY_TABLES})},
    files,
    fileStore: files,
  }).prepare(
    {
      mimeType: 'image/jpeg',
      sizeBytes: bytes.length,
      open: async () => cachedFile(bytes),
    },
    purpose,
  );
const resizesTo = bytes =>
  resize.mockImplementationOnce(async () => ({path: cachedFile(bytes)}));
const stored = async ({checksum}) => bytesAt(await files.find(checksum));

beforeEach(() => {
  jest.clearAllMocks();
  clearCacheFolders();
  for (const folder of ['job-files', 'job-copies']) {
    fs.rmSync(`${disk.DocumentDirectoryPath}/${folder}`, {
      recursive: true,
      force: true,
    });
  }
});

test('only unsent files are in a folder that iCloud backs up', async () => {
  const backedUp = () =>
    [...new Map(disk.mkdir.mock.calls)]
      .filter(([, options]) => !options.NSURLIsExcludedFromBackupKey)
      .flatMap(([folder]) => fs.readdirSync(folder));
  await files.keep(cachedFile(JPEG), 'taken');
  await files.keep(cachedFile(HEIC), 'fetched', {isCopy: true});
  expect(backedUp()).toEqual(['taken.bin']);
  // The first has been sent, and the second added again.
  await files.sortForBackup(name => name === 'fetched');
  expect(backedUp()).toEqual(['fetched.bin']);
  expect(await stored({checksum: 'taken'})).toEqual(JPEG);
  expect(await files.list()).toHaveLength(2);
});

test('a kept file outlives the cache folder, and is never renamed over', async () => {
  expect([await files.list(), await files.find('one')]).toEqual([[], null]);
  await files.keep(cachedFile(JPEG), 'one');
  await files.keep(cachedFile(JPEG), 'one');
  expect(disk.moveFile).toHaveBeenCalledTimes(1);
  clearCacheFolders();
  expect(await files.list()).toEqual([
    {name: 'one', sizeBytes: JPEG.length, at: expect.any(Number)},
  ]);
  const {uri, type} = files.formPart(await files.sourceOf('one'), '');
  // Android refuses a part with no type.
  expect([bytesAt(uri), type]).toEqual([JPEG, 'application/octet-stream']);
  await files.remove('one');
  await files.remove('one');
  expect(await files.list()).toEqual([]);
});

test('a picture is resized with no turn of ours, no tags and no enlarging, and leaves nothing behind', async () => {
  const {file} = await prepare(JPEG, 'receipt');
  expect(resize.mock.calls[0]).toEqual([
    expect.stringMatching(/^file:\/\/\//),
    ...[2048, 2048, 'JPEG', 90, 0, null, false],
    {mode: 'contain', onlyScaleDown: true},
  ]);
  expect(await files.find(`${file.checksum}.thumb`)).not.toBeNull();
  expect(temporaryFiles()).toEqual([]);
});

test('a HEIC becomes a JPEG, and is kept without its location where the phone cannot read it', async () => {
  resizesTo(JPEG);
  expect(await prepare(HEIC)).toEqual({
    file: {
      mimeType: 'image/jpeg',
      checksum: checksumOf(JPEG),
      sizeBytes: JPEG.length,
    },
    unconverted: false,
  });
  resize.mockRejectedValueOnce(
    new Error('Unable to load source image from path'),
  );
  const location = ' exif:GPSLatitude="42,43.7N"';
  const withTags = tags => Buffer.concat([HEIC, Buffer.from(tags)]);
  const {file, unconverted} = await prepare(withTags(location));
  expect([file.mimeType, unconverted, await stored(file)]).toEqual([
    'image/heic',
    true,
    withTags(' '.repeat(location.length)),
  ]);
  expect(temporaryFiles()).toEqual([]);
});

test('a raw picture from the library is converted, and a clear WebP stays clear', async () => {
  const formatFor = async head => {
    const {file} = await prepare(Buffer.from(`${head} a picture`, 'latin1'));
    return [resize.mock.lastCall[3], file.mimeType];
  };
  const extended = flags => `RIFF\0\0\0\0WEBPVP8X\n\0\0\0${flags}`;
  expect(await formatFor('MM\0*')).toEqual(['JPEG', 'image/jpeg']);
  expect(await formatFor(extended('\x10'))).toEqual(['PNG', 'image/png']);
  expect(await formatFor(extended('\x28'))).toEqual(['JPEG', 'image/jpeg']);
});

test('the size limit is held after compression', async () => {
  const huge = Buffer.concat([JPEG], LIMITS.fileBytes + 1);
  resizesTo(JPEG);
  expect(await stored((await prepare(huge)).file)).toEqual(JPEG);
  resize.mockRejectedValueOnce(new Error('Not enough memory'));
  await expect(prepare(huge)).rejects.toThrow('over the limit of 25 MB');
});

test('a full disk is reported before the resizer, which would crash on iOS', async () => {
  disk.getFSInfo.mockResolvedValueOnce({freeSpace: 1000});
  await expect(prepare(JPEG)).rejects.toThrow('This device is full');
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  ['that iOS could resume', ({resumable}) => resumable()],
  ['that is no longer wanted', (_options, stopper) => stopper.abort()],
])('a download %s ends, and leaves nothing behind', async (_name, cut) => {
  const stopper = new AbortController();
  disk.downloadFile.mockImplementationOnce(({toFile}) => {
    fs.writeFileSync(toFile, 'half');
    return {jobId: 7, promise: new Promise(() => {})};
  });
  const download = files.download({url: '/file', signal: stopper.signal});
  cut(disk.downloadFile.mock.lastCall[0], stopper);
  await expect(download).rejects.toThrow('cut off');
  expect(disk.stopDownload).toHaveBeenCalledWith(7);
  expect(temporaryFiles()).toEqual([]);
});
