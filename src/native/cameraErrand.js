// Android may close the app while its camera app is in front. The picker then
// forgets the picture, but it is still in the cache folder, beside a note of
// the `errand` that it was taken for.
import * as disk from '@dr.pogodin/react-native-fs';
import {files} from './files';

const NOTE = `${disk.CachesDirectoryPath}/camera-errand.json`;
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

let cameraClosed = Promise.resolve();

const pickerFiles = async () =>
  (await disk.readDir(disk.CachesDirectoryPath)).filter(({name}) =>
    name.startsWith(PICKER_PREFIX),
  );

const runErrand = async ({errand, isAbandoned}, openCamera) => {
  const earlier = (await pickerFiles()).map(({name}) => name);
  await disk.writeFile(NOTE, JSON.stringify({errand, earlier}));
  const taking = openCamera();
  await taking.catch(() => {});
  // Android may also close only the screens. Their successors pick the picture up.
  if (isAbandoned?.()) {
    return [];
  }
  await files.release(NOTE);
  return taking;
};

export const onErrand = (request, openCamera) => {
  const running = runErrand(request, openCamera);
  cameraClosed = running.catch(() => {});
  return running;
};

// Gives `{errand, picked}`, or null. It is offered until it has been opened.
export const interruptedShot = async () => {
  await cameraClosed;
  if (!(await disk.exists(NOTE))) {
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
