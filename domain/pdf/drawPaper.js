// A paper as a PDF. The device and the server both make it here.
import {PageSizes, PDFDocument} from 'pdf-lib';
import {ink, MARGIN, PageFlow} from './pageFlow.js';
import {createTypesetter, STAND_IN} from './typesetter.js';

const LETTER_COUNTRIES = 'US CA MX PR GU VI PH CL CO CR DO GT NI PA SV VE BZ';

const NAVY = ink('#10375C');
const GREY = ink('#52627A');
const WHITE = ink('#FFFFFF');
const ORANGE = ink('#F2A154');
const RULE = ink('#E2E8F0');
const BAND = ink('#ECF6FF');
const STAMP_INKS = {DRAFT: GREY, VOID: ink('#B91C1C'), PAID: ink('#166534')};

const BODY = {weight: 'regular', size: 9.5, color: NAVY};
const QUIET = {...BODY, color: GREY};
const STRONG = {...BODY, weight: 'bold'};
const LABEL = {weight: 'bold', size: 8, color: GREY};
const SMALL = {...QUIET, size: 8};
const LARGE = {...STRONG, size: 13};
const TITLE = {...STRONG, size: 10.5};
const HEADING = {...STRONG, size: 20, color: WHITE};
const ON_NAVY = {...BODY, color: RULE};

const UNDER_LETTERHEAD = 28;
const PAD = 10;
const GUTTER = 18;

const leftCell = (x, width, ...texts) => ({x, width, texts});
const rightCell = (x, width, ...texts) => ({x, width, texts, right: true});

const drawLetterhead = (flow, {business, heading, stamp}) => {
  const side = 130;
  const main = flow.width - side - GUTTER;
  // Each as one paragraph, so that the light letters never outrun their band.
  const name = business.name.replace(/\s+/g, ' ');
  const details = business.details
    .replace(/\s*\n\s*/g, ' · ')
    .replace(/\s+/g, ' ');
  const height =
    flow.heightOf(name, HEADING, main) +
    flow.heightOf(details, ON_NAVY, flow.width);
  flow.bleed(height + UNDER_LETTERHEAD, NAVY, MARGIN);
  flow.row([
    leftCell(0, main, [name, HEADING]),
    rightCell(flow.width - side, side, [
      heading.toUpperCase(),
      {...HEADING, color: ORANGE},
    ]),
  ]);
  flow.row([leftCell(0, flow.width, [details, ON_NAVY])]);
  flow.skip(UNDER_LETTERHEAD);
  flow.bleed(4, ORANGE);
  flow.skip(28);
  if (stamp) {
    drawStamp(flow, stamp);
  }
};

const drawStamp = (flow, stamp) => {
  const style = {...LARGE, color: WHITE};
  const width = flow.widthOf(stamp, style) + 2 * PAD;
  const x = flow.width - width;
  const {y} = flow;
  flow.box(26, STAMP_INKS[stamp], x);
  flow.skip(3.5);
  flow.row([leftCell(x + PAD, width, [stamp, style])]);
  flow.y = y;
};

// Each column is `[label, title, details]`, and the page has room for `across` of them.
const drawColumns = (flow, across, columns) => {
  const step = (flow.width + GUTTER) / across;
  flow.row(
    columns.map(([label, title, details], at) =>
      leftCell(
        at * step,
        step - GUTTER,
        [label.toUpperCase(), LABEL],
        [title, TITLE],
        [details, QUIET],
      ),
    ),
  );
};

const drawFacts = (flow, {pairs}) => {
  drawColumns(flow, 4, pairs);
  flow.skip(12);
  flow.box(0.75, RULE);
  flow.skip(14);
};
const drawTable = (flow, {titles, rows}) => {
  // A column of figures is as wide as its longest, and the words get the rest.
  let edge = flow.width - PAD;
  const columns = [];
  for (const at of [3, 2, 1]) {
    const width = Math.max(
      at > 1 ? 62 : 26,
      ...rows.map(row => flow.widthOf(row[at], BODY) + 1),
    );
    columns[at] = rightCell(edge - width, width);
    edge -= width + GUTTER;
  }
  columns[0] = leftCell(PAD, edge - PAD);
  const drawRow = (texts, style) =>
    flow.row(
      columns.map((cell, at) => ({
        ...cell,
        texts: [texts[at]]
          .flat()
          .map((text, part) => [text, part ? SMALL : style]),
      })),
    );
  const drawTitles = () => {
    flow.box(24, NAVY);
    flow.skip(6);
    drawRow(
      titles.map(title => title.toUpperCase()),
      {...LABEL, color: WHITE},
    );
    flow.skip(13);
  };

  flow.needRoom(100);
  drawTitles();
  flow.onContinue = drawTitles;
  for (const row of rows) {
    drawRow(row, BODY);
    flow.skip(6);
    flow.box(0.75, RULE);
    flow.skip(7);
  }
  flow.onContinue = null;
};

const drawSums = (flow, {rows}) => {
  const x = flow.width * 0.42;
  const figures = flow.widthOf(rows.at(-1)[1], LARGE) + GUTTER;
  const split = flow.width - PAD - figures;
  const drawSum = (label, amount, labelStyle, style) => {
    flow.row([
      leftCell(x + PAD, split - x - 2 * PAD, [label, labelStyle]),
      rightCell(split, figures, [amount, style]),
    ]);
    flow.skip(4);
  };

  flow.needRoom(24 + 19 * Math.min(rows.length, 10));
  flow.skip(2);
  for (const [label, figure, isStrong] of rows.slice(0, -1)) {
    drawSum(label, figure, isStrong ? STRONG : QUIET, isStrong ? STRONG : BODY);
  }
  flow.needRoom(40);
  flow.skip(4);
  flow.box(34, BAND, x);
  flow.skip(7);
  drawSum(...rows.at(-1), LARGE, LARGE);
  flow.skip(8);
};

const drawNote = (flow, {label, text}) => {
  flow.skip(14);
  flow.row([
    leftCell(0, flow.width, [label.toUpperCase(), LABEL], [text, BODY]),
  ]);
};
const SECTIONS = {
  facts: drawFacts,
  columns: (flow, {columns}) => {
    drawColumns(flow, 2, columns);
    flow.skip(22);
  },
  table: drawTable,
  sums: drawSums,
  note: drawNote,
  signature: (flow, {label, caption}) => drawNote(flow, {label, text: caption}),
};

const layOut = async (paper, readFont, fontChoice) => {
  const {business} = paper;
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(paper.title);
  document.setAuthor(business.name);
  const typesetter = await createTypesetter(document, readFont, fontChoice);
  const onLetter = LETTER_COUNTRIES.split(' ').includes(business.country);
  const size = onLetter ? PageSizes.Letter : PageSizes.A4;
  const flow = new PageFlow(document, typesetter, size);
  drawLetterhead(flow, paper);
  paper.sections.forEach(section => SECTIONS[section.type](flow, section));
  const missing = [...typesetter.missing];
  if (missing.length) {
    drawNote(flow, {
      label: '',
      text: `Some characters could not be printed, and show as “${STAND_IN}”.`,
    });
  }
  const side = 100;
  flow.footers((number, count) => [
    {
      ...leftCell(0, flow.width - side - GUTTER),
      text: paper.footer,
      style: SMALL,
    },
    {
      ...rightCell(flow.width - side, side),
      text: `Page ${number} of ${count}`,
      style: SMALL,
    },
  ]);
  return {document, missing};
};

// `readFont(name)` gives a font file's bytes or base64. Gives `{name, mimeType, bytes}`.
export const drawPaper = async (paper, {readFont}) => {
  const plain = await layOut(paper, readFont, {wide: false});
  const {document} = plain.missing.length
    ? await layOut(paper, readFont, {wide: true})
    : plain;
  return {
    name: paper.fileName,
    mimeType: 'application/pdf',
    bytes: await document.save(),
  };
};
