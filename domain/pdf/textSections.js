// Draws the sections of ../paper/sections.js that are words and figures.
import {leftCell, rightCell} from './pageFlow.js';
import {
  BAND,
  BODY,
  GREEN,
  GREY,
  GUTTER,
  LABEL,
  LARGE,
  NAVY,
  PAD,
  QUIET,
  RULE,
  SMALL,
  STRONG,
  TITLE,
} from './styles.js';

const TICK = 'M0 5L3 8L9 1';

// Each column is `[label, title, details]`, and the page has room for `across` of them.
const drawColumns = (flow, across, columns) => {
  const step = (flow.width + GUTTER) / across;
  return flow.row(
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

export const facts = async (flow, {pairs}) => {
  await drawColumns(flow, 4, pairs);
  flow.skip(12);
  flow.box(0.75, RULE);
  flow.skip(14);
};

export const columns = async (flow, section) => {
  await drawColumns(flow, 2, section.columns);
  flow.skip(22);
};

// `room` is what must fit under it, so that it never ends a page.
export const drawHeading = async (flow, text, room) => {
  await flow.needRoom(room + 46);
  flow.skip(12);
  await flow.row([leftCell(0, flow.width, [text, LARGE])]);
  flow.skip(3);
  flow.box(0.75, RULE);
  flow.skip(10);
};

const cellsOfTable = async (flow, {titles, rows, wide}) => {
  const widths = titles.map(() => 0);
  for (const [at, title] of titles.entries()) {
    if (at !== wide) {
      widths[at] = Math.max(
        at > wide + 1 ? 62 : 26,
        await flow.widthOf(title.toUpperCase(), LABEL),
      );
      for (const row of rows) {
        widths[at] = Math.max(
          widths[at],
          await flow.widthOf(row[at] ?? '', BODY),
        );
      }
    }
  }
  widths[wide] = widths.reduce(
    (left, width) => left - width - GUTTER,
    flow.width + GUTTER - 2 * PAD,
  );
  let x = PAD;
  return widths.map((width, at) => {
    x += width + GUTTER;
    // A hair wider than its longest text, which then never wraps.
    return (at > wide ? rightCell : leftCell)(x - width - GUTTER, width + 0.01);
  });
};

export const table = async (flow, section) => {
  const cells = await cellsOfTable(flow, section);
  const drawRow = async (texts, style, rule) => {
    await flow.row(
      cells.map((cell, at) => ({
        ...cell,
        texts: [texts[at]]
          .flat()
          .map((text, part) => [text, part ? SMALL : style]),
      })),
    );
    flow.skip(6);
    flow.box(0.75, rule);
    flow.skip(7);
  };
  const drawTitles = () =>
    drawRow(
      section.titles.map(title => title.toUpperCase()),
      LABEL,
      NAVY,
    );

  await flow.needRoom(100);
  await drawTitles();
  flow.onContinue = drawTitles;
  for (const row of section.rows) {
    await drawRow(row, BODY, RULE);
  }
  flow.onContinue = null;
};

export const sums = async (flow, {rows}) => {
  const x = flow.width * 0.42;
  let figures = await flow.widthOf(rows.at(-1)[1], LARGE);
  for (const [, figure] of rows) {
    figures = Math.max(figures, await flow.widthOf(figure, STRONG));
  }
  const split = flow.width - PAD - figures - 1;
  const cellsOf = ([label, figure], labelStyle, style) => [
    leftCell(x + PAD, split - x - 2 * PAD, [label, labelStyle]),
    rightCell(split, figures + 1, [figure, style]),
  ];

  await flow.needRoom(43 + 19 * Math.min(rows.length - 1, 9));
  flow.skip(2);
  for (const row of rows.slice(0, -1)) {
    const [, , isStrong] = row;
    await flow.row(
      isStrong ? cellsOf(row, STRONG, STRONG) : cellsOf(row, QUIET, BODY),
    );
    flow.skip(4);
  }
  const last = cellsOf(rows.at(-1), LARGE, LARGE);
  const height = (await flow.heightOf(last[0])) + 14;
  await flow.needRoom(height + 6);
  flow.skip(4);
  flow.box(height, BAND, x);
  flow.skip(7);
  await flow.row(last);
  flow.skip(12);
};

export const note = (flow, {label, text}) => {
  flow.skip(14);
  return flow.row([
    leftCell(0, flow.width, [label.toUpperCase(), LABEL], [text, BODY]),
  ]);
};

export const list = async (flow, {heading, items}) => {
  await drawHeading(flow, heading, 60);
  for (const {text, remark, isTicked} of items) {
    const x = isTicked === undefined ? 0 : 20;
    const cell = leftCell(x, flow.width - x, [text, BODY], [remark, SMALL]);
    await flow.needRoom(Math.min(await flow.heightOf(cell), 60) + 4);
    if (x) {
      flow.skip(2);
      flow.outline(10, isTicked ? GREEN : GREY, 0, 10);
      if (isTicked) {
        flow.skip(1.5);
        flow.strokes(TICK, {color: GREEN, x: 1.8, scale: 0.72, pen: 1.8});
        flow.skip(-1.5);
      }
      flow.skip(-2);
    }
    await flow.row([cell]);
    flow.skip(6);
  }
};
