// Gives `share(paper)`, which makes its PDF on this device, with or without a signal.
import {readPdfFont} from '~native/pdfFonts';
import {shareFiles} from '~native/share';

export const useSharePaper = () => async paper => {
  // The PDF code is larger than the rest of the app, so it loads when first needed.
  const {drawPaper} = await import('~domain/pdf/drawPaper');
  await shareFiles([await drawPaper(paper, {readFont: readPdfFont})]);
};
