// A relay in front of a test server. While `failing` is set, it drops requests,
// cuts uploads half way and loses replies, each in its turn, and counts its `faults`.
import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';

const UPLOAD_TURNS = [null, 'cut', null, 'lost', null, null, 'dropped'];
const OTHER_TURNS = [null, null, 'lost', null, null, null, 'dropped'];

export const startBadLink = async site => {
  const link = {failing: false, faults: {dropped: 0, cut: 0, lost: 0}};
  let [uploads, others] = [0, 0];
  const faultFor = ({headers}) =>
    headers['content-type']?.startsWith('multipart/')
      ? UPLOAD_TURNS[uploads++ % UPLOAD_TURNS.length]
      : OTHER_TURNS[others++ % OTHER_TURNS.length];

  const pass = async (request, response) => {
    const {url, method, headers} = request;
    const hangUp = () => response.destroy();
    const body = await buffer(request);
    const fault = link.failing && faultFor(request);
    if (fault) {
      link.faults[fault] += 1;
    }
    if (fault === 'dropped') {
      return hangUp();
    }
    const onward = http.request(site.url, {
      path: url,
      method,
      headers,
      agent: false,
    });
    response.on('close', () => onward.destroy());
    onward.on('error', hangUp).on('response', reply => {
      reply.on('error', hangUp);
      return fault === 'lost'
        ? hangUp()
        : reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    return fault === 'cut'
      ? onward.write(body.subarray(0, body.length / 2), () =>
          onward.socket.end(),
        )
      : onward.end(body);
  };

  const relay = http.createServer((request, response) =>
    pass(request, response).catch(() => response.destroy()),
  );
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${relay.address().port}`,
    stop: () => {
      relay.close().closeAllConnections();
      return once(relay, 'close');
    },
  });
};
