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
