// The image resizer. It makes a new file, as the real one does, of the same bytes.
import {randomUUID} from 'node:crypto';
import {CachesDirectoryPath, copyFile, stat} from './fileSystem';

const createResizedImage = jest.fn(async (source, width, height, format) => {
  const name = `${randomUUID()}.${format}`;
  const path = `${CachesDirectoryPath}/${name}`;
  await copyFile(source, path);
  const {size} = await stat(path);
  return {uri: `file://${path}`, path, name, size, width, height};
});

export default {createResizedImage};
