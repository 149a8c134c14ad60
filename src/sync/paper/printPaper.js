// Makes a paper's PDF on this device, with or without a signal.
import {isBundledFont} from '~domain/pdf/faces';
import {prepareForFonts, readPdfFont} from '~native/pdfFonts';
import {createPacer} from '~utils/pacer';
import {nameOf} from '../files/fileStore';
import {fetchedFontsOf} from './fetchedFonts';

// The PDF code is larger than the rest of the app, so it loads when first needed, a part at a time.
const PARTS = [
  prepareForFonts,
  () => import('pdf-lib'),
  () => import('fontkit/core'),
  () => import('fontkit/formats/TTFFont'),
];

// With no signal, a thumbnail is better than nothing.
const nameHeld = async ({fileStore}, document) => {
  for (const size of [undefined, 'thumb']) {
    if (await fileStore.obtain(document, size).catch(() => null)) {
      return nameOf(document, size);
    }
  }
  return null;
};

const readPicture = async (device, document, size) => {
  const {files} = device;
  const name = document && (await nameHeld(device, document));
  // One that this device cannot decode counts as missing.
  const small =
    name &&
    (await files.shrink(await files.sourceOf(name), size).catch(() => null));
  try {
    return small && (await files.whole(small));
  } finally {
    if (small) {
      await files.release(small);
    }
  }
};

// Gives `{name, mimeType, bytes}`, and how many of its pictures are `missing` from it.
export const printPaper = async (device, paper, onPhoto) => {
  const {logos, documents} = device.view.get().tables;
  const fetched = fetchedFontsOf(device);
  const pause = createPacer();
  for (const load of PARTS) {
    await load();
    await pause();
  }
  const {drawPaper} = await import('~domain/pdf/drawPaper');
  let missing = 0;
  const pdf = await drawPaper(paper, {
    fonts: {
      find: fetched.find,
      read: name =>
        isBundledFont(name) ? readPdfFont(name) : fetched.read(name),
    },
    logo: logos.get(paper.business.logoId)?.data,
    picture: async (id, size) => {
      const file = await readPicture(device, documents.get(id), size);
      missing += file ? 0 : 1;
      return file;
    },
    pause,
    onPhoto,
  });
  return {...pdf, missing};
};
