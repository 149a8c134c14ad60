// The app may be closed behind the camera, or before its picture is stored. The picker
// then forgets the picture, but it is still on disk, with a note of the `purpose` that
// it was taken for.
import {Platform} from 'react-native';
import * as disk from '@dr.pogodin/react-native-fs';
import {files} from './files';

// Released phones may hold this note, so its name and its keys stay as they are.
const NOTE = `${disk.CachesDirectoryPath}/camera-errand.json`;
const PICKER = Platform.select({
  android: {
    folder: disk.CachesDirectoryPath,
    names: /^rn_image_picker_lib_temp_/,
  },
  ios: {folder: disk.TemporaryDirectoryPath, names: /\.jpg$/},
});

let cameraClosed = Promise.resolve();
let beingStored = false;

const pickerFiles = async () =>
  (await disk.readDir(PICKER.folder)).filter(({name}) =>
    PICKER.names.test(name),
  );

const clearNote = async () => {
  await files.release(NOTE);
  beingStored = false;
};

const noteAndOpen = async ({purpose, isAbandoned}, openCamera) => {
  const earlier = (await pickerFiles()).map(({name}) => name);
  await disk.writeFile(NOTE, JSON.stringify({errand: purpose, earlier}));
  const taking = openCamera();
  const [picked] = await taking.catch(() => []);
  // Android may also close only the screens. Their successors pick the picture up.
  if (isAbandoned?.()) {
    return [];
  }
  if (!picked) {
    await clearNote();
    return taking;
  }
  beingStored = true;
  return [{...picked, close: clearNote}];
};

export const openCameraFor = (request, openCamera) => {
  const running = noteAndOpen(request, openCamera);
  cameraClosed = running.catch(() => {});
  return running;
};

// Gives `{purpose, picked}`, or null. It is offered only until it has been opened, so
// that a picture which crashes the resizer cannot do so at every start.
export const interruptedShot = async () => {
  await cameraClosed;
  if (beingStored || !(await disk.exists(NOTE))) {
    return null;
  }
  const {errand: purpose, earlier} = JSON.parse(await disk.readFile(NOTE));
  const shot = (await pickerFiles()).find(
    ({name, size}) => size > 0 && !earlier.includes(name),
  );
  if (!shot) {
    await clearNote();
    return null;
  }
  const open = () => clearNote().then(() => shot.path);
  return {
    purpose,
    picked: {mimeType: 'image/jpeg', sizeBytes: Number(shot.size), open},
  };
};
