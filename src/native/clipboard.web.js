// Puts text on the computer's clipboard. navigator.clipboard is missing on an office
// network without HTTPS, and this works there too.
import {Clipboard} from 'react-native';

export const copyText = async text => {
  if (!Clipboard.setString(text)) {
    throw new Error('This browser does not allow copying.');
  }
};
