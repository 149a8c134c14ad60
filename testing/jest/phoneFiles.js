// Files on a test phone's disk, and the answers that its pickers give for them.
import {File} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';

export const bytesAt = uri => fs.readFileSync(fileURLToPath(uri));

export const cachedFile = (bytes, name = randomUUID()) => {
  const path = `${CachesDirectoryPath}/${name}`;
  fs.writeFileSync(path, bytes);
  return path;
};

// Where the image picker puts a picture, and how it describes it.
export const pictureAsset = bytes => {
  const path =
    Platform.OS === 'ios'
      ? `${TemporaryDirectoryPath}/${randomUUID()}.jpg`
      : `${CachesDirectoryPath}/rn_image_picker_lib_temp_${randomUUID()}.jpg`;
  fs.writeFileSync(path, bytes);
  return {
    uri: pathToFileURL(path).href,
    type: 'image/jpg',
    fileSize: bytes.length,
  };
};

const PASSING_FOLDERS = [CachesDirectoryPath, TemporaryDirectoryPath];

export const temporaryFiles = () =>
  PASSING_FOLDERS.flatMap(folder =>
    fs.readdirSync(folder).map(name => `${folder}/${name}`),
  );

// Gives a function that puts them back.
export const snapshotOfTemporaryFiles = () => {
  const kept = temporaryFiles().map(path => [path, fs.readFileSync(path)]);
  return () => kept.forEach(file => fs.writeFileSync(...file));
};

// As the system does when it wants room.
export const clearCacheFolders = () =>
  temporaryFiles().forEach(path => fs.rmSync(path, {recursive: true}));

// A phone's networking reads a `{uri, name, type}` part from the disk. Node's needs a Blob.
export class PhoneFormData extends FormData {
  append(field, part) {
    const {uri, name, type} = part;
    super.append(field, uri ? new File([bytesAt(uri)], name, {type}) : part);
  }
}
