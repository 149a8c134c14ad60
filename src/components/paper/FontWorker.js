// Keeps the fonts for the office's PDFs on this device.
import {useFontsAhead} from '~hooks/useFontsAhead';

export const FontWorker = () => {
  useFontsAhead();
  return null;
};
