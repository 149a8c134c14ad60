// The PDF's fonts, from the files that are bundled with the app.
import {Platform} from 'react-native';
import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';

export const readPdfFont = name =>
  Platform.OS === 'ios'
    ? readFile(`${MainBundlePath}/${name}.ttf`, 'base64')
    : readFileAssets(`fonts/${name}.ttf`, 'base64');

// fontkit needs a TextDecoder as it loads, and Hermes has none that reads ASCII.
export const prepareForFonts = async () => {
  const {TextDecoder} = await import('@exodus/bytes/encoding-lite.js');
  Object.assign(global, {TextDecoder});
};
