// Paths on a phone. Other libraries take and give escaped file:// addresses,
// which react-native-fs does not unescape.
import {exists, unlink} from '@dr.pogodin/react-native-fs';

export const uriOfPath = path => `file://${encodeURI(path)}`;

export const pathOfUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const discard = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};
