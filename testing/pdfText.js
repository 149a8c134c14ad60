// Reads a PDF back with Poppler's pdftotext, as a customer's viewer would.
import {execFileSync} from 'node:child_process';

const extract = (bytes, option) =>
  execFileSync('pdftotext', [option, '-', '-'], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

// Each row on one line, with single spaces.
export const pdfText = bytes => extract(bytes, '-layout').replace(/ +/g, ' ');

const numbersIn = tag => tag.match(/-?\d+\.\d+/g).map(Number);

// Each page's size, and its words with their boxes.
export const pdfPages = bytes =>
  extract(bytes, '-bbox')
    .split('<page ')
    .slice(1)
    .map(page => {
      const [width, height] = numbersIn(page.slice(0, page.indexOf('>')));
      const words = [...page.matchAll(/<word ([^>]+)>([^<]*)/g)].map(
        ([, box, text]) => {
          const [left, top, right, bottom] = numbersIn(box);
          return {text, left, top, right, bottom};
        },
      );
      return {width, height, words};
    });

export const fetchPdf = async (user, path) =>
  (await user.send('GET', path, undefined, {}, {responseType: 'arraybuffer'}))
    .body;

// `[red, green, blue]` at so many points from the first page's top left corner.
export const colorAt = (bytes, x, y) => [
  ...execFileSync(
    'pdftoppm',
    `-r 72 -l 1 -x ${x} -y ${y} -W 1 -H 1 -`.split(' '),
    {input: bytes},
  ).subarray(-3),
];

export const pictureCount = bytes =>
  execFileSync('pdfimages', ['-list', '-'], {
    input: bytes,
    encoding: 'utf8',
  }).match(/ image /g)?.length ?? 0;
