// A browser shares files by downloading them.
import {safeFileName} from '~domain/documents/fileNames';

const DOWNLOAD_STARTED_MS = 60000;

export const shareFiles = async files => {
  for (const {name, mimeType, bytes, uri} of files) {
    const link = document.createElement('a');
    link.download = safeFileName(name);
    link.href = uri ?? URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.click();
    if (!uri) {
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTED_MS);
    }
  }
};
