// Hands files to the system's share sheet.
import Share from 'react-native-share';
import {clearSharedCopies, makeSharedCopy} from './sharedCopies';

// Each file is `{name, mimeType}` with its `bytes` or its `uri`.
export const shareFiles = async files => {
  // Cleared now, not afterwards: the receiving app reads them in its own time.
  await clearSharedCopies();
  const urls = await Promise.all(files.map(makeSharedCopy));
  const [{mimeType}] = files;
  await Share.open({
    // Android offers a list only to apps that take several files at once.
    ...(urls.length > 1 ? {urls} : {url: urls[0]}),
    type:
      (files.every(file => file.mimeType === mimeType) && mimeType) || '*/*',
    failOnCancel: false,
  });
};
