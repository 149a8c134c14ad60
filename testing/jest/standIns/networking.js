// The native half of React Native's XMLHttpRequest, as NetworkingModule.kt and
// RCTNetworking.mm have it. `link.online` cuts it, and `link.hang(url)` may stall a request.
import {Buffer} from 'node:buffer';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {bytesAt} from '../phoneFiles';

const BOUNDARY = 'phone-boundary';

// `answered` lists the address of each request that the server has answered.
export const link = {
  online: true,
  hang: () => false,
  answered: [],
  open: new Map(),
};

const emit = (name, ...values) => DeviceEventEmitter.emit(name, values);

const partOf = ({headers, string, uri}) => {
  const lines = Array.isArray(headers) ? headers : Object.entries(headers);
  if (
    Platform.OS === 'android' &&
    uri &&
    !lines.some(([name]) => name === 'content-type')
  ) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  const head = lines.map(line => `${line.join(': ')}\r\n`).join('');
  return [`--${BOUNDARY}\r\n${head}\r\n`, string ?? bytesAt(uri), '\r\n'];
};

// iOS replaces a form's content type. Android keeps it, and OkHttp takes only a multipart one.
const bodyOf = ({string = '', formData}, headers) => {
  if (!formData) {
    return Buffer.from(string);
  }
  const given = Platform.OS === 'android' && headers['content-type'];
  if (given && !given.startsWith('multipart/')) {
    throw new Error(`multipart != ${given}`);
  }
  headers['content-type'] = `multipart/form-data; boundary=${BOUNDARY}`;
  const pieces = [...formData.flatMap(partOf), `--${BOUNDARY}--\r\n`];
  return Buffer.concat(pieces.map(piece => Buffer.from(piece)));
};

const exchange = async (id, {method, url, headers, data}) => {
  const body = bodyOf(data, headers);
  if (!link.online) {
    throw new Error('The Internet connection appears to be offline.');
  }
  const response = await new Promise((resolve, reject) => {
    const request = http.request(url, {method, headers, agent: false}, resolve);
    link.open.set(id, request.on('error', reject));
    const sent = link.hang(url) ? body.subarray(0, body.length / 2) : body;
    request.setHeader('content-length', body.length);
    request.write(sent, () =>
      emit('didSendNetworkData', id, sent.length, body.length),
    );
    if (sent === body) {
      request.end();
    }
  });
  emit(
    'didReceiveNetworkResponse',
    id,
    response.statusCode,
    response.headers,
    url,
  );
  emit('didReceiveNetworkData', id, await text(response));
  link.answered.push(url);
};

const send = (id, request) =>
  exchange(id, request)
    .then(
      () => null,
      error => error.message,
    )
    .then(error => {
      link.open.delete(id);
      emit('didCompleteNetworkResponse', id, error, false);
    });

let lastId = 0;

// Gives the app React Native's own XMLHttpRequest and FormData. Call it before axios loads.
export const installPhoneNetworking = () => {
  Object.assign(NativeModules.Networking, {
    sendRequest: Platform.select({
      android: (method, url, id, headers, data) =>
        send(id, {method, url, data, headers: Object.fromEntries(headers)}),
      ios: (request, onId) => {
        onId((lastId += 1));
        send(lastId, {...request, headers: {...request.headers}});
      },
    }),
    abortRequest: id => link.open.get(id)?.destroy(),
  });
  /* eslint-disable @react-native/no-deep-imports -- Jest leaves these globals out. */
  global.XMLHttpRequest =
    require('react-native/Libraries/Network/XMLHttpRequest').default;
  global.FormData = require('react-native/Libraries/Network/FormData').default;
};
