// Opens a stored file in the system's viewer, or offers it to other apps when there is none.
import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {viewDocument} from '@react-native-documents/viewer';
import {v4 as newId} from 'uuid';
import {shareFiles} from './share';

export const openFile = async file => {
  const {name, mimeType, uri} = file;
  // iOS goes by the extension. Sharing and signing out clear this folder.
  const folder = `${CachesDirectoryPath}/shared/${newId()}`;
  await mkdir(folder);
  await copyFile(decodeURI(uri), `${folder}/${name}`);
  await viewDocument({
    uri: `file://${encodeURI(`${folder}/${name}`)}`,
    mimeType,
    headerTitle: name,
  }).catch(error =>
    error.code === 'UNABLE_TO_OPEN_FILE_TYPE'
      ? shareFiles([file])
      : Promise.reject(error),
  );
};
