// The browser's own downloader writes straight to disk. The server names the file.
import {shareFiles} from './share';

export const startDownload = url =>
  shareFiles([{name: 'everything.zip', uri: url}]);
