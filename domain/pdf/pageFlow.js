// Lays rows of text down the page, and carries on to a new page when one is full.
// Marks are written as PDF operators, which is several times quicker than through pdf-lib's objects.
import {PDFName} from 'pdf-lib';
import {addStream} from './bytes.js';
import {embedFont, utf16HexOf} from './embeddedFont.js';

const MARGIN = 48;
const FOOT = 64;
const LEADING = 1.5;
// Less than this is never left at the foot of a page, and a shorter row is never split.
const KEPT_LINES = 4;

const numbers = (...values) =>
  values.map(value => Math.round(value * 1000) / 1000).join(' ');

export const ink = hex =>
  numbers(...hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255));

// Each cell is `{x, width, right, texts: [[text, style]]}`. Empty texts are left out.
export const leftCell = (x, width, ...texts) => ({x, width, texts});
export const rightCell = (x, width, ...texts) => ({
  x,
  width,
  texts,
  right: true,
});

export class PageFlow {
  // Draws what a continued page starts with.
  onContinue = null;
  pages = [];
  fonts = new Map();
  pictures = [];

  // `work` is `{document, pause}` and the paper's sources.
  constructor(work, typesetter, size) {
    Object.assign(this, {work, typesetter, size});
    this.width = size[0] - 2 * MARGIN;
  }

  async startPage() {
    this.page = [];
    this.pages.push(this.page);
    this.y = this.size[1] - MARGIN;
    await this.onContinue?.();
  }

  async needRoom(height) {
    if (this.y - height < FOOT) {
      await this.startPage();
    }
  }

  skip(height) {
    this.y -= height;
  }

  // These shapes hang from the present position.
  box(height, color, x = 0, width = this.width - x) {
    this.page.push(
      `${color} rg ${numbers(MARGIN + x, this.y - height, width, height)} re f`,
    );
  }

  outline(height, color, x, width) {
    this.page.push(
      `${color} RG 1 w ${numbers(MARGIN + x, this.y - height, width, height)} re S`,
    );
  }

  picture({ref}, x, width, height) {
    const name = `P${this.pictures.push(ref)}`;
    const place = numbers(width, 0, 0, height, MARGIN + x, this.y - height);
    this.page.push(`q ${place} cm /${name} Do Q`);
  }

  // `path` is an SVG path of straight lines.
  strokes(path, {color, x = 0, scale, pen}) {
    const lines = path.replace(
      /([ML])(\d+) (\d+)/g,
      (_all, verb, left, down) =>
        `${verb === 'M' ? `${left} ${down} m ` : ''}${left} ${down} l `,
    );
    const place = numbers(scale, 0, 0, -scale, MARGIN + x, this.y);
    this.page.push(`q ${place} cm ${color} RG ${pen} w 1 J 1 j ${lines}S Q`);
  }

  async widthOf(text, style) {
    return (await this.typesetter.wrap(text, style))[0].width;
  }

  fontFor(face) {
    if (!this.fonts.has(face.name)) {
      this.fonts.set(face.name, {
        key: `F${this.fonts.size}`,
        ...embedFont(face),
      });
    }
    return this.fonts.get(face.name);
  }

  write({runs, width, style: {size, color}}, cell, y) {
    let x = MARGIN + cell.x + (cell.right ? cell.width - width : 0);
    const moveTo = (left, up) => `1 0 0 1 ${numbers(left, up)} Tm`;
    let marks = `BT ${color} rg ${moveTo(x, y)}`;
    let font;
    for (const run of runs) {
      if (font !== this.fontFor(run.face)) {
        font = this.fontFor(run.face);
        marks += ` /${font.key} ${size} Tf`;
      }
      if (run.isShaped) {
        let pen = x;
        const glyphs = run.glyphs
          .map(glyph => {
            const [right, up, advance] = [
              glyph.right,
              glyph.up,
              glyph.advance,
            ].map(length => (length * size) / 1000);
            pen += advance;
            return `${moveTo(pen - advance + right, y + up)} <${font.codeOf(glyph)}> Tj`;
          })
          .join(' ');
        // Its glyphs may not spell the word. A reader turns right-to-left ones round by itself.
        marks += run.isRightToLeft
          ? ` ${glyphs}`
          : ` /Span <</ActualText <feff${utf16HexOf(run.text)}>>> BDC ${glyphs} EMC`;
        marks += ` ${moveTo(pen, y)}`;
      } else {
        marks += ` <${run.glyphs.map(font.codeOf).join('')}> Tj`;
      }
      x += run.width * size;
    }
    this.page.push(`${marks.replaceAll('> Tj <', '')} ET`);
  }

  async linesOf({texts, width}) {
    const wrapped = [];
    for (const [text, style] of texts.filter(([each]) => each)) {
      wrapped.push(await this.typesetter.wrap(text, style, width));
    }
    return wrapped.flat();
  }

  async heightOf(cell) {
    const lines = await this.linesOf(cell);
    return lines.reduce((sum, {style}) => sum + style.size * LEADING, 0);
  }

  async row(cells) {
    const columns = [];
    for (const cell of cells) {
      columns.push(await this.linesOf(cell));
    }
    const count = Math.max(...columns.map(lines => lines.length));
    for (let index = 0; index < count; index += 1) {
      const lines = columns.map(column => column[index]);
      const size = Math.max(...lines.map(line => line?.style.size ?? 0));
      await this.needRoom(
        size * LEADING * (index ? 1 : Math.min(count, KEPT_LINES)),
      );
      lines.forEach(
        (line, at) => line && this.write(line, cells[at], this.y - size * 1.1),
      );
      this.skip(size * LEADING);
      await this.work.pause();
    }
  }

  // Puts one line under each page, from `footerOf(number, count)`, and the pages into the document.
  async finish(footerOf) {
    const {work, pages} = this;
    for (const [index, page] of pages.entries()) {
      this.page = page;
      for (const cell of footerOf(index + 1, pages.length)) {
        const [line] = await this.linesOf(cell);
        this.write(line, cell, FOOT / 2);
      }
    }
    const Font = {};
    for (const font of this.fonts.values()) {
      Font[font.key] = await font.finish(work);
    }
    const XObject = Object.fromEntries(
      this.pictures.map((ref, at) => [`P${at + 1}`, ref]),
    );
    const {context} = work.document;
    const resources = context.register(context.obj({Font, XObject}));
    for (const page of pages) {
      const {node} = work.document.addPage(this.size);
      node.set(PDFName.Resources, resources);
      node.set(PDFName.Contents, await addStream(work, page.join('\n')));
    }
  }
}
