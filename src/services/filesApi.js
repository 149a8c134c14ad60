// The calls that carry a document's file up and down.
import {Refusal} from '~domain/refusals';
import {noAnswer} from './http';

const DOWNLOAD_REFUSALS = {
  401: ['unauthenticated'],
  403: ['forbidden'],
  404: ['not_found', 'The server does not have this file.'],
};

const pathOf = id => `/documents/${id}/file`;

export const createFilesApi = ({http, files}, memberId) => ({
  // Gives the write's counter, once the server has named the same checksum.
  upload: async ({id, document}, {signal, onProgress}) => {
    const form = new FormData();
    form.append(
      'file',
      files.formPart(
        await files.sourceOf(document.checksum),
        document.mimeType,
      ),
    );
    const {data, headers} = await http.asMember(memberId, {
      method: 'POST',
      url: pathOf(id),
      data: form,
      // A slow upload takes as long as it needs. The caller watches for a stall.
      timeout: 0,
      signal,
      onUploadProgress: ({loaded}) =>
        onProgress(Math.min(loaded / document.sizeBytes, 1)),
    });
    if (data?.checksum !== document.checksum) {
      throw noAnswer();
    }
    return Number(headers['change-counter']);
  },

  reportFailure: (id, signal) =>
    http.asMember(memberId, {
      method: 'PATCH',
      url: `/documents/${id}`,
      data: {uploadState: 'failed'},
      signal,
    }),

  // Gives the file as a temporary source.
  download: (id, size, signal) =>
    http.withAccess(async accessToken => {
      const {status, source} = await files
        .download({
          url: `${http.baseUrl}${pathOf(id)}${size ? `?size=${size}` : ''}`,
          headers: {
            Authorization: `Bearer ${accessToken}`,
            'Member-Id': memberId,
          },
          signal,
        })
        .catch(() => Promise.reject(noAnswer()));
      if (status === 200) {
        return source;
      }
      const refusal = DOWNLOAD_REFUSALS[status];
      throw refusal ? new Refusal(...refusal) : noAnswer();
    }, memberId),
});
