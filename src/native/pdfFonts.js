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
