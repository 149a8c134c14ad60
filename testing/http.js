// One HTTP request, giving `{status, body, headers}` whatever the status.
import {once} from 'node:events';
import http from 'node:http';
import {gunzipSync} from 'node:zlib';
import axios from 'axios';

const throughAxios = async (baseURL, request, options) => {
  const {status, data, headers} = await axios({
    ...request,
    baseURL,
    adapter: 'http',
    proxy: false,
    validateStatus: null,
    headers: {
      ...(request.data === undefined && {'Content-Type': false}),
      ...request.headers,
    },
    ...options,
  });
  return {status, body: data, headers};
};

const bodyOf = (bytes, headers) => {
  const isZipped = bytes.length && headers['content-encoding'] === 'gzip';
  const text = String(isZipped ? gunzipSync(bytes) : bytes);
  return text && /json/.test(headers['content-type']) ? JSON.parse(text) : text;
};

const throughNode = async (baseURL, {method, url, data, headers}) => {
  const bytes = Buffer.isBuffer(data) ? data : JSON.stringify(data);
  const request = http.request(new URL(url, baseURL).href, {
    method,
    headers: {
      'Accept-Encoding': 'gzip',
      ...(bytes && {
        'Content-Type': 'application/json',
        'Content-Length': Buffer.byteLength(bytes),
      }),
      ...headers,
    },
  });
  // A server may refuse a large body, and hang up, before it is all sent.
  request.on('error', () => {});
  const [response] = await once(request.end(bytes), 'response');
  const chunks = [];
  response.on('data', chunk => chunks.push(chunk));
  await once(response, 'end');
  return {
    status: response.statusCode,
    body: bodyOf(Buffer.concat(chunks), response.headers),
    headers: response.headers,
  };
};

const isJsonOrBytes = data =>
  data === undefined ||
  Buffer.isBuffer(data) ||
  data?.constructor?.name === 'Object';

// Axios costs as much as the server's answer does, so it takes only forms,
// redirects and requests with `options`, which are its own.
export const sendRequest = async (baseURL, request, options) => {
  const isPlain =
    !options && baseURL.startsWith('http:') && isJsonOrBytes(request.data);
  const answer = isPlain && (await throughNode(baseURL, request));
  return answer && answer.status !== 302
    ? answer
    : throughAxios(baseURL, request, options);
};
