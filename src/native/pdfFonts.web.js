// The PDF's fonts, fetched when first needed. The service worker holds them for offline use.
import wideBold from '~assets/fonts/DejaVuSans-Bold.ttf';
import wide from '~assets/fonts/DejaVuSans.ttf';
import regular from '~assets/fonts/Poppins-Regular.ttf';
import bold from '~assets/fonts/Poppins-SemiBold.ttf';
import {readFaces} from '~domain/pdf/faces';

const ADDRESSES = {
  'Poppins-Regular': regular,
  'Poppins-SemiBold': bold,
  DejaVuSans: wide,
  'DejaVuSans-Bold': wideBold,
};

export const loadPdfFonts = () =>
  readFaces(async name => (await fetch(ADDRESSES[name])).arrayBuffer());
