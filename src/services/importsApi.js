// The calls that import a file. `upload` is `{part, fields}`: the file as FormData takes it, and the rest of the form.
import {MINUTE_MS} from '~domain/calendar/calendar';
import {jsonOf} from './accountApi';

// For the largest file on a slow link.
const PATIENCE_MS = 10 * MINUTE_MS;

export const createImportsApi = (http, memberId) => {
  const call = config => http.asMember(memberId, config).then(jsonOf);
  const send = (url, {part, fields}, {signal, onSent} = {}) => {
    const data = new FormData();
    Object.entries(fields).forEach(field => data.append(...field));
    data.append('file', part);
    return call({
      method: 'POST',
      url,
      data,
      signal,
      timeout: PATIENCE_MS,
      onUploadProgress: ({progress}) => onSent?.(progress),
    });
  };
  return {
    preview: (upload, options) => send('/imports/preview', upload, options),
    save: upload => send('/imports', upload),
    list: signal => call({url: '/imports', signal}),
    undo: id =>
      call({method: 'DELETE', url: `/imports/${id}`, timeout: PATIENCE_MS}),
  };
};
