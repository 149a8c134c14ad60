// Hands files to the system's share sheet.
import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {safeFileName} from '~domain/fileNames';

const FOLDER = `${CachesDirectoryPath}/shared`;
const CHUNK_BYTES = 8192;

const toBase64 = bytes => {
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    binary += String.fromCharCode(
      ...bytes.subarray(start, start + CHUNK_BYTES),
    );
  }
  return btoa(binary);
};

// The receiver sees the file's name on disk, so each is put under its own.
const stage = async ({name, bytes, uri}, index) => {
  const path = `${FOLDER}/${index}/${safeFileName(name)}`;
  await mkdir(`${FOLDER}/${index}`);
  await (bytes
    ? writeFile(path, toBase64(bytes), 'base64')
    : copyFile(uri, path));
  return `file://${path}`;
};

// Each file is `{name, mimeType}` with its `bytes` or its `uri`.
export const shareFiles = async files => {
  // Cleared now, not afterwards: the receiving app reads them in its own time.
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
  const urls = await Promise.all(files.map(stage));
  const [{mimeType}] = files;
  await Share.open({
    urls,
    type: files.every(file => file.mimeType === mimeType) ? mimeType : '*/*',
    failOnCancel: false,
  });
};
