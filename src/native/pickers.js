// The phone's camera, photo library and file picker. Each gives a list, empty when
// the user cancels, of `{name, mimeType, sizeBytes, open}`. `open()` gives a path.
// A picture also has its `path`, where it can be found again after a restart.
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {v4 as newId} from 'uuid';
import {pickerFault} from '~utils/fileFaults';
import {files} from './files';
import {pathOfUri} from './paths';
import {openCameraFor} from './pendingCapture';

export {interruptedShot} from './pendingCapture';

const FAULTS = {permission: 'denied', camera_unavailable: 'unavailable'};

// The iOS picker holds every chosen picture in memory at once.
const PICTURES_AT_ONCE = 50;
const USUAL_PICTURE_BYTES = 10 * 1024 * 1024;

const NOT_FETCHED =
  'A picture could not be read. One that is kept in the cloud needs a connection.';

const picturesIn = ({errorCode, assets = []}, what) => {
  if (errorCode) {
    throw pickerFault(FAULTS[errorCode], what);
  }
  // Their names are made up, and the type of a HEIC is given as JPEG.
  return assets.map(({uri, fileSize}) => ({
    mimeType: 'image/jpeg',
    sizeBytes: fileSize,
    path: fileSize ? pathOfUri(uri) : undefined,
    open: async () => {
      // Neither platform reports a picture that it could not fetch from the cloud.
      if (!fileSize) {
        throw new Error(NOT_FETCHED);
      }
      return pathOfUri(uri);
    },
  }));
};

const openCamera = async () =>
  picturesIn(
    await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
    'camera',
  );

// Android hands over to its camera app, which needs no permission of ours.
// iOS shows a denied camera as a black screen and reports a cancel, so it is asked first.
const demandCamera = async () => {
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer !== RESULTS.GRANTED) {
    throw pickerFault(
      answer === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      'camera',
    );
  }
};

export const fromCamera = async options => {
  // Better said before the picture is taken than after.
  await files.demandRoom(USUAL_PICTURE_BYTES);
  if (Platform.OS === 'ios') {
    await demandCamera();
  }
  return openCameraFor(options, openCamera);
};

export const fromLibrary = async ({many}) =>
  picturesIn(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: many ? PICTURES_AT_ONCE : 1,
      // Android's picker would convert a HEIC itself, and lose when it was taken.
      ...(Platform.OS === 'android' && {assetRepresentationMode: 'current'}),
    }),
    'library',
  );

// Android gives a content:// address, which only the picker can copy.
const copyOf = async ({uri, name}) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: newId()}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`${name ?? 'That file'} could not be read.`);
  }
  return pathOfUri(copy.localUri);
};

export const fromFiles = async ({many}) => {
  const chosen = await pick({allowMultiSelection: many}).catch(error =>
    error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );
  return chosen.map(file => ({
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    open: () => copyOf(file),
  }));
};
