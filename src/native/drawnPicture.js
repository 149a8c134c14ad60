// A PNG that the app drew, in the shape that a picker gives.
import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {v4 as newId} from 'uuid';

export const drawnPicture = base64 => ({
  mimeType: 'image/png',
  open: async () => {
    const path = `${CachesDirectoryPath}/${newId()}.png`;
    // iOS breaks its base64 into lines.
    await writeFile(path, base64.replace(/\s/g, ''), 'base64');
    return path;
  },
});
