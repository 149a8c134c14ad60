// Opens a stored file in the system's viewer, or offers it to other apps when there is none.
import {viewDocument} from '@react-native-documents/viewer';
import {handOut} from './handedOut';
import {shareFiles} from './share';

export const openFile = async file =>
  viewDocument({
    uri: await handOut(file),
    mimeType: file.mimeType,
    headerTitle: file.name,
  }).catch(error =>
    error.code === 'UNABLE_TO_OPEN_FILE_TYPE'
      ? shareFiles([file])
      : Promise.reject(error),
  );
