// Hands a large download to the phone's browser, which writes it straight to disk, shows its
// progress and carries on while this app is closed.
import {Linking} from 'react-native';

export const startDownload = url =>
  Linking.openURL(url).catch(cause => {
    throw new Error('This device has no browser to download with.', {cause});
  });
