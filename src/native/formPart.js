// A picked file, as FormData takes it.
import {uriOfPath} from './paths';

export const formPartOf = source => ({
  uri: uriOfPath(source),
  name: 'file',
  type: 'application/octet-stream',
});
