// Copies of files for other apps, which see a file's name on disk and go by its extension.
import * as disk from '@dr.pogodin/react-native-fs';
import {v4 as newId} from 'uuid';
import {safeFileName} from '~domain/documents/fileNames';
import {discard, pathOfUri, uriOfPath} from './paths';

// Android's file providers lend out the cache folder.
const FOLDER = `${disk.CachesDirectoryPath}/shared`;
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

// `file` has a `name`, and its `bytes` or its `uri`. Gives the copy's address.
export const makeSharedCopy = async ({name, bytes, uri}) => {
  const folder = `${FOLDER}/${newId()}`;
  const path = `${folder}/${safeFileName(name)}`;
  await disk.mkdir(folder);
  await (bytes
    ? disk.writeFile(path, toBase64(bytes), 'base64')
    : disk.copyFile(pathOfUri(uri), path));
  return uriOfPath(path);
};

export const clearSharedCopies = () => discard(FOLDER);
