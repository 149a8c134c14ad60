// Leaves the disk as it is when Android closes the app while `bytes` are photographed.
import fs from 'node:fs';
import {launchCamera} from 'react-native-image-picker';
import {waitFor} from '../waitFor';
import {pictureAsset, temporaryFiles} from './phoneFiles';

export const closeBehindCamera = async (bytes, openCamera) => {
  let atClosing;
  launchCamera.mockImplementationOnce(async () => {
    atClosing = temporaryFiles().map(path => [path, fs.readFileSync(path)]);
    return {didCancel: true};
  });
  await openCamera();
  await waitFor(
    () => atClosing?.length > temporaryFiles().length,
    'the camera to close',
  );
  atClosing.forEach(file => fs.writeFileSync(...file));
  pictureAsset(bytes);
};
