// Lays rows of text down the page, and carries on to a new page when one is full.
import {rgb} from 'pdf-lib';

export const MARGIN = 48;
const FOOT = 64;
const LEADING = 1.5;
// Less than this is never left at the foot of a page, and a shorter row is never split.
const KEPT_LINES = 4;

export const ink = hex =>
  rgb(...hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255));

export class PageFlow {
  // Draws what a continued page starts with.
  onContinue = null;

  constructor(document, typesetter, size) {
    Object.assign(this, {document, typesetter, size});
    this.width = size[0] - 2 * MARGIN;
    this.startPage();
  }

  startPage() {
    this.turnTo(this.document.addPage(this.size));
    this.y = this.size[1] - MARGIN;
    this.onContinue?.();
  }

  turnTo(page) {
    this.page = page;
    this.font = null;
  }

  needRoom(height) {
    if (this.y - height < FOOT) {
      this.startPage();
    }
  }

  skip(height) {
    this.y -= height;
  }

  // A filled box that hangs from the present position.
  box(height, color, x = 0, width = this.width - x) {
    const y = this.y - height;
    this.page.drawRectangle({x: MARGIN + x, y, width, height, color});
  }

  // The same across the whole sheet, starting `above` the present position.
  bleed(height, color, above = 0) {
    const y = this.y - height;
    this.page.drawRectangle({
      x: 0,
      y,
      width: this.size[0],
      height: height + above,
      color,
    });
  }

  heightOf(text, style, width) {
    return (
      this.typesetter.wrap(text, style, width).length * style.size * LEADING
    );
  }

  widthOf(text, style) {
    return this.typesetter.wrap(text, style)[0].width;
  }

  write({runs, width, style}, cell, y) {
    let x = MARGIN + cell.x + (cell.right ? cell.width - width : 0);
    for (const run of runs) {
      if (run.font !== this.font) {
        this.font = run.font;
        this.page.setFont(run.font);
      }
      this.page.drawText(run.text, {
        x,
        y,
        size: style.size,
        color: style.color,
      });
      x += run.width;
    }
  }

  // Each cell is `{x, width, right, texts: [[text, style]]}`. Empty texts are left out.
  row(cells) {
    const columns = cells.map(({texts, width}) =>
      texts
        .filter(([text]) => text)
        .flatMap(([text, style]) => this.typesetter.wrap(text, style, width)),
    );
    const count = Math.max(...columns.map(lines => lines.length));
    for (let index = 0; index < count; index += 1) {
      const lines = columns.map(column => column[index]);
      const size = Math.max(...lines.map(line => line?.style.size ?? 0));
      this.needRoom(size * LEADING * (index ? 1 : Math.min(count, KEPT_LINES)));
      lines.forEach(
        (line, at) => line && this.write(line, cells[at], this.y - size * 1.1),
      );
      this.skip(size * LEADING);
    }
  }

  // One line under each page. `cellsOf(number, count)` gives cells with a `text` and a `style`.
  footers(cellsOf) {
    const pages = this.document.getPages();
    pages.forEach((page, index) => {
      this.turnTo(page);
      for (const cell of cellsOf(index + 1, pages.length)) {
        const [line] = this.typesetter.wrap(cell.text, cell.style, cell.width);
        this.write(line, cell, FOOT / 2);
      }
    });
  }
}
