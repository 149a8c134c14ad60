// Draws the sections of ../paper/sections.js that hold pictures.
import {SIGNATURE_BOX} from '../documents/signatures.js';
import {bytesOf} from './bytes.js';
import {leftCell} from './pageFlow.js';
import {addPicture} from './pictures.js';
import {
  BODY,
  fitted,
  GREY,
  GUTTER,
  LABEL,
  NAVY,
  PAD,
  RULE,
  SMALL,
} from './styles.js';
import {drawHeading} from './textSections.js';

const PHOTO_HEIGHT = 160;
const CAPTION_ROOM = 44;
const SIGNATURE_FRAME = {width: 200, height: 80};

// Mail servers often refuse more than 10 MB.
export const PHOTOS_BYTES = 9e6;
// Sharp enough to print at half a page's width, then smaller until a photo fits its share.
const PHOTO_SIZES = [
  {side: 1000, quality: 70},
  {side: 800, quality: 60},
  {side: 600, quality: 50},
  {side: 400, quality: 45},
];

const readPicture = async (work, id, size) => {
  const file = await work.picture(id, size);
  return file && bytesOf(file, work.pause);
};

const addPhoto = async (work, id) => {
  let bytes;
  for (const size of PHOTO_SIZES) {
    bytes = await readPicture(work, id, {...size, format: 'image/jpeg'});
    if (!(bytes?.length > work.bytesForEachPhoto)) {
      break;
    }
  }
  work.onPhoto?.();
  return bytes && addPicture(work, bytes);
};

const drawInFrame = async (flow, picture, x, frame) => {
  if (picture) {
    const {width, height} = fitted(picture, frame);
    flow.picture(picture, x, width, height);
    return;
  }
  const {y} = flow;
  flow.outline(frame.height, RULE, x, frame.width);
  flow.skip(PAD);
  await flow.row([
    leftCell(x + PAD, frame.width, ['This picture is not available.', SMALL]),
  ]);
  flow.y = y;
};

export const photos = async (flow, {heading, items}) => {
  const frame = {width: (flow.width - GUTTER) / 2, height: PHOTO_HEIGHT};
  const xOf = at => at * (frame.width + GUTTER);
  await drawHeading(flow, heading, frame.height + CAPTION_ROOM);
  for (let first = 0; first < items.length; first += 2) {
    const pair = items.slice(first, first + 2);
    await flow.needRoom(frame.height + CAPTION_ROOM - 12);
    for (const [at, {id}] of pair.entries()) {
      await drawInFrame(flow, await addPhoto(flow.work, id), xOf(at), frame);
    }
    flow.skip(frame.height + 4);
    await flow.row(
      pair.map(({text, remark}, at) =>
        leftCell(xOf(at), frame.width, [remark, SMALL], [text, BODY]),
      ),
    );
    flow.skip(8);
  }
};

export const signature = async (flow, section) => {
  const {label, summary, path, pictureId, caption} = section;
  const {work} = flow;
  const words = leftCell(
    0,
    flow.width,
    [label.toUpperCase(), LABEL],
    [summary, BODY],
  );
  await flow.needRoom(
    Math.min(await flow.heightOf(words), 200) + SIGNATURE_FRAME.height + 40,
  );
  flow.skip(14);
  await flow.row([words]);
  await flow.needRoom(SIGNATURE_FRAME.height + 20);
  if (path) {
    const scale = SIGNATURE_FRAME.width / SIGNATURE_BOX.width;
    flow.strokes(path, {color: NAVY, scale, pen: 3.5});
  } else {
    const bytes = await readPicture(work, pictureId, {
      side: SIGNATURE_BOX.width,
      quality: 100,
      format: 'image/png',
    });
    await drawInFrame(
      flow,
      bytes && (await addPicture(work, bytes)),
      0,
      SIGNATURE_FRAME,
    );
  }
  flow.skip(SIGNATURE_FRAME.height + 2);
  flow.box(0.5, GREY, 0, SIGNATURE_FRAME.width);
  flow.skip(3);
  await flow.row([leftCell(0, flow.width, [caption, SMALL])]);
};
