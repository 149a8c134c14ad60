// The device that the app is running on, with its real abilities.
import {isMetered, onConnectionChance} from '~native/connection';
import {files} from '~native/files';
import {secrets} from '~native/secrets';
import {serverAddress} from '~native/serverAddress';
import {storage} from '~native/storage';
import {tabs} from '~native/tabs';
import {openDevice} from './device';

export const openThisDevice = () =>
  openDevice({
    baseUrl: serverAddress,
    storage,
    secrets,
    tabs,
    files,
    isMetered,
    onConnectionChance,
  });
