// Reads what a picked picture says of itself, before resizing wipes that out.
import {isWhole} from '~domain/documents/flaws';
import {takenAtIn} from '~domain/documents/takenAt';

// Tags come first in a JPEG, and first or last in the other formats.
const END_BYTES = 128 * 1024;

// Gives `{takenAt, whole}`, each undefined where it cannot be told.
export const examinePicture = async (device, source, {type, sizeBytes}) => {
  const {files, view, now} = device;
  const length = Math.min(END_BYTES, sizeBytes);
  const [front, tail] = await Promise.all(
    [0, sizeBytes - length].map(start => files.read(source, start, length)),
  );
  // The sign-in may have ended behind the camera.
  const timeZone = view.get().tables.business.all[0]?.timeZone;
  const takenAtOf = bytes =>
    timeZone && takenAtIn(bytes, {timeZone, now: now()});
  return {
    takenAt: takenAtOf(front) ?? takenAtOf(tail),
    whole: await isWhole(type, tail, () => files.read(source, 0, sizeBytes)),
  };
};
