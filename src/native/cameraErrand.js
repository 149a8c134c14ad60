// Android may close the app while its camera app is in front. The picker then
// forgets the picture, but it is still in the cache folder, beside a note of
// the `errand` that it was taken for.
import * as disk from '@dr.pogodin/react-native-fs';
import {files} from './files';

const NOTE = `${disk.CachesDirectoryPath}/camera-errand.json`;
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

let cameraIsOpen = false;

const pickerFiles = async () =>
  (await disk.readDir(disk.CachesDirectoryPath)).filter(({name}) =>
    name.startsWith(PICKER_PREFIX),
  );

export const onErrand = async (errand, openCamera) => {
  const earlier = (await pickerFiles()).map(({name}) => name);
  cameraIsOpen = true;
  try {
    await disk.writeFile(NOTE, JSON.stringify({errand, earlier}));
    return await openCamera();
  } finally {
    await files.release(NOTE);
    cameraIsOpen = false;
  }
};

// Gives `{errand, picked}`, or null. It is offered until it has been opened.
export const interruptedShot = async () => {
  if (cameraIsOpen || !(await disk.exists(NOTE))) {
    return null;
  }
  const {errand, earlier} = JSON.parse(await disk.readFile(NOTE));
  const shot = (await pickerFiles()).find(
    ({name, size}) => size > 0 && !earlier.includes(name),
  );
  if (!shot) {
    await files.release(NOTE);
    return null;
  }
  const open = () => files.release(NOTE).then(() => shot.path);
  return {
    errand,
    picked: {mimeType: 'image/jpeg', sizeBytes: Number(shot.size), open},
  };
};
