// The office's calls that only the server can answer, and that are never queued.
import {jsonOf} from './accountApi';
import {noAnswer} from './http';
import {createImportsApi} from './importsApi';

export const createOfficeApi = (http, memberId) => {
  const change = async (method, url, data, headers) => {
    const reply = await http.asMember(memberId, {method, url, data, headers});
    if (!reply.headers['change-counter']) {
      throw noAnswer();
    }
    return reply.data;
  };
  return {
    invite: (person, key) =>
      change('POST', '/invites', person, {'Idempotency-Key': key}),
    resendInvite: id => change('POST', `/invites/${id}/resend`),
    withdrawInvite: id => change('DELETE', `/invites/${id}`),
    changeRole: (id, role) => change('PATCH', `/members/${id}`, {role}),
    verifyReceipt: receipt => change('POST', '/subscription/verify', {receipt}),
    imports: createImportsApi(http, memberId),
    fontsFor: letters =>
      http.asMember(memberId, {url: '/fonts', params: {letters}}).then(jsonOf),
    font: name =>
      http
        .asMember(memberId, {url: '/fonts/file', params: {name}})
        .then(jsonOf),
    reportRows: (params, signal) =>
      http
        .asMember(memberId, {url: '/reports/rows', params, signal})
        .then(jsonOf),
    report: (params, signal) =>
      http.asMember(memberId, {url: '/reports', params, signal}).then(jsonOf),
  };
};
