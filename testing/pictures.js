// Pictures for tests, drawn on the spot.
import sharp from 'sharp';

export const plainPicture = (background, width = 800, height = 600) =>
  sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();

// How a camera stores an upright scene under each EXIF orientation: [mirror, turn].
const STORED_AS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

// 4:3, with a location. Seen upright, it is blue with a red top left corner.
export const cameraPicture = async (orientation, width = 4032) => {
  const [mirror, turn] = STORED_AS[orientation];
  const scene = await sharp(await plainPicture('red', 16, 16))
    .extend({right: 48, bottom: 48, background: 'blue'})
    .png()
    .toBuffer();
  const stored = await sharp(scene).flop(mirror).rotate(turn).toBuffer();
  return sharp(stored)
    .resize(width, (width * 3) / 4, {fit: 'fill', kernel: 'nearest'})
    .withMetadata({orientation})
    .withExifMerge({
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1'},
    })
    .jpeg({optimiseCoding: false})
    .toBuffer();
};

export const hasRedCorner = async bytes => {
  const [red, , blue] = await sharp(bytes)
    .extract({left: 4, top: 4, width: 1, height: 1})
    .raw()
    .toBuffer();
  return red > 200 && blue < 60;
};
