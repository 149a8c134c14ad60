// Opens a stored file in the system's viewer, or offers it to other apps when there is none.
import {viewDocument} from '@react-native-documents/viewer';
import {shareFiles} from './share';
import {makeSharedCopy} from './sharedCopies';

// Given no type, Android goes by the extension. The stored type comes from the
// content, and for a .doc or an .xls it is one that no app opens.
export const openFile = async file =>
  viewDocument({
    uri: await makeSharedCopy(file),
    headerTitle: file.name,
  }).catch(error =>
    error.code === 'UNABLE_TO_OPEN_FILE_TYPE'
      ? shareFiles([file])
      : Promise.reject(error),
  );
