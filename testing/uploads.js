// Files for tests, and uploading them as a client from api.js.
import {Blob} from 'node:buffer';
import {createHash} from 'node:crypto';

export const checksumOf = bytes =>
  createHash('sha256').update(bytes).digest('hex');

export const formWith = (bytes, type = 'application/octet-stream') => {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type}), 'file');
  return form;
};

export const sendFile = (client, id, bytes, type) =>
  client.send('POST', `/documents/${id}/file`, formWith(bytes, type));

export const fetchFile = (client, id, query = '') =>
  client.send('GET', `/documents/${id}/file${query}`, undefined, undefined, {
    responseType: 'arraybuffer',
  });

// A document with its file uploaded.
export const newDocument = async (client, fields, bytes, type) => {
  const {id} = await client.post('/documents', {kind: 'photo', ...fields});
  await client.post(`/documents/${id}/file`, formWith(bytes, type));
  return client.get(`/documents/${id}`);
};
