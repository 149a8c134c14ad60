// The calls that carry a member's records up and down.
import {KINDS} from '~domain/records/kinds';
import {requestOf} from '~domain/records/operations';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {jsonOf} from './accountApi';
import {noAnswer} from './http';

const SLACK_SECONDS = 20;
// A first load over a weak signal is slow, not stalled.
const DOWNLOAD_SECONDS = 180;

const requestFor = ({at, steps}) => {
  const writes = steps.map(step => requestOf(step, at));
  // A delete has a body too, which a proxy may drop from a DELETE.
  return writes.length > 1 || writes[0].method === 'DELETE'
    ? {method: 'POST', path: '/batch', body: {writes}}
    : writes[0];
};

export const createRecordsApi = (http, memberId) => ({
  // Gives `{key, counter}` or `{key, refusal}` for the writes that were tried.
  // `more` keeps their mail waiting for the next group.
  sendGroup: async (group, more, signal) => {
    const writes = group.map(write => ({
      key: write.key,
      needs: write.needs,
      stopIfRefused: write.stopIfRefused,
      ...requestFor(write),
    }));
    const {results} = await http
      .asMember(memberId, {
        method: 'POST',
        url: '/queue',
        data: {writes, more},
        signal,
      })
      .then(jsonOf);
    if (!results) {
      throw noAnswer();
    }
    return results.filter(({skipped}) => !skipped);
  },

  // Gives the write's counter.
  send: async (write, signal) => {
    const {method, path, body} = requestFor(write);
    const {headers} = await http.asMember(memberId, {
      method,
      url: path,
      data: body,
      headers: {'Idempotency-Key': write.key},
      signal,
    });
    if (!headers['change-counter']) {
      throw noAnswer();
    }
    return Number(headers['change-counter']);
  },

  changes: ({since, wait}, signal) =>
    http
      .asMember(memberId, {
        url: '/changes',
        params: {since, wait},
        headers: {'Schema-Version': SCHEMA_VERSION},
        timeout: 1000 * (wait ? wait + SLACK_SECONDS : DOWNLOAD_SECONDS),
        signal,
      })
      .then(jsonOf),

  history: (kind, {id, ...params}) =>
    http
      .asMember(memberId, {
        url: `/history${KINDS[kind].path}${id ? `/${id}` : ''}`,
        params,
      })
      .then(jsonOf),
});
