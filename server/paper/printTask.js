// Draws a paper, in a worker.
import {deflateSync} from 'node:zlib';
import {LIMITS} from '../../domain/limits.js';
import {drawPaper} from '../../domain/pdf/drawPaper.js';
import {fonts} from './fontLibrary.js';

// Null for a file that is missing or is no picture.
const shrink = async (file, {side, quality}) => {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  return sharp(file, {limitInputPixels: LIMITS.picturePixels, autoOrient: true})
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer()
    .catch(() => null);
};

// `files` has the path of each picture, by its document's id.
export default ({paper, logo, files}) =>
  drawPaper(paper, {
    fonts,
    logo,
    picture: (id, size) => files[id] && shrink(files[id], size),
    pause: () => {},
    pack: bytes => deflateSync(bytes, {level: 1}),
    objectsPerTick: Infinity,
  });
