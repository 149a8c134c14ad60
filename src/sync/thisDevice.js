// The device that the app is running on, with its real abilities.
import {isInBackground} from '~native/appState';
import {isMetered, onConnectionChance} from '~native/connection';
import {files} from '~native/files';
import {secrets} from '~native/secrets';
import {serverAddress} from '~native/serverAddress';
import {storage} from '~native/storage';
import {askToKeepStorage} from '~native/storageWatch';
import {tabs} from '~native/tabs';
import {openDevice} from './device';

let opening = null;
let users = 0;

// Gives whether that was the last user.
const leave = () => {
  users -= 1;
  opening = users ? opening : null;
  return !users;
};

const open = async () => {
  const device = await openDevice({
    baseUrl: serverAddress,
    storage,
    askToKeepStorage,
    secrets,
    tabs,
    files,
    isMetered,
    isInBackground,
    onConnectionChance,
  });
  const {close} = device;
  device.close = async () => leave() && close();
  return device;
};

// The screens and a background wake share one device, so that nothing is sent twice.
// It stops once each has closed it.
export const openThisDevice = () => {
  users += 1;
  opening ??= open();
  return opening.catch(error => {
    leave();
    throw error;
  });
};
