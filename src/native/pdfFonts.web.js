// The PDF's fonts, fetched when first needed. The service worker holds them for offline use.
import everydayBold from '~assets/fonts/DejaVuSans-Bold-Everyday.ttf';
import wideBold from '~assets/fonts/DejaVuSans-Bold.ttf';
import everyday from '~assets/fonts/DejaVuSans-Everyday.ttf';
import wide from '~assets/fonts/DejaVuSans.ttf';
import regular from '~assets/fonts/Poppins-Regular.ttf';
import bold from '~assets/fonts/Poppins-SemiBold.ttf';

const ADDRESSES = {
  'Poppins-Regular': regular,
  'Poppins-SemiBold': bold,
  DejaVuSans: wide,
  'DejaVuSans-Bold': wideBold,
  'DejaVuSans-Everyday': everyday,
  'DejaVuSans-Bold-Everyday': everydayBold,
};

export const readPdfFont = async name =>
  (await fetch(ADDRESSES[name])).arrayBuffer();

// A browser has all that fontkit needs.
export const prepareForFonts = async () => {};
