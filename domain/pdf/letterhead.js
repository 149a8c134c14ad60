// The top of a paper: the business, what the paper is, and its stamp.
import {bytesOf} from './bytes.js';
import {leftCell, rightCell} from './pageFlow.js';
import {addPicture} from './pictures.js';
import {
  fitted,
  GREEN,
  GREY,
  GUTTER,
  HEADING,
  LARGE,
  NAME,
  ORANGE,
  PAD,
  QUIET,
  RED,
  TITLE,
} from './styles.js';

const LOGO_FRAME = {width: 190, height: 58};
const STAMP_INKS = {VOID: RED, DECLINED: RED, PAID: GREEN, ACCEPTED: GREEN};

const drawStamp = async (flow, stamp) => {
  const color = STAMP_INKS[stamp] ?? GREY;
  const style = {...LARGE, color};
  const width = (await flow.widthOf(stamp, style)) + 2 * PAD;
  const x = flow.width - width;
  const {y} = flow;
  flow.outline(26, color, x, width);
  flow.skip(3.5);
  await flow.row([leftCell(x + PAD, width, [stamp, style])]);
  flow.y = y;
};

export const drawLetterhead = async (flow, {business, heading, stamp}) => {
  const {work} = flow;
  const logo =
    work.logo && (await addPicture(work, await bytesOf(work.logo, work.pause)));
  const word = heading.toUpperCase();
  const side = (await flow.widthOf(word, HEADING)) + 1;
  const top = flow.y;
  await flow.row([rightCell(flow.width - side, side, [word, HEADING])]);
  flow.y = top;
  if (logo) {
    const {width, height} = fitted(logo, LOGO_FRAME);
    flow.picture(logo, 0, width, height);
    flow.skip(height + PAD);
  } else {
    flow.skip(4);
  }
  const name = business.name.replace(/\s+/g, ' ');
  const details = business.details.replace(/\s*\n\s*/g, ' · ');
  await flow.row([
    leftCell(0, flow.width - side - GUTTER, [name, logo ? TITLE : NAME]),
  ]);
  await flow.row([leftCell(0, flow.width, [details, QUIET])]);
  flow.skip(12);
  flow.box(2, ORANGE);
  flow.skip(22);
  if (stamp) {
    await drawStamp(flow, stamp);
  }
};
