// The calls that make, open and close an account.
import {v4 as newId} from 'uuid';
import {derivedId} from '~domain/records/sharedRules';
import {noAnswer} from './http';

// A Wi-Fi sign-in page answers 200 too, with HTML.
export const jsonOf = ({data}) => {
  if (!data || typeof data !== 'object') {
    throw noAnswer();
  }
  return data;
};

export const createAccountApi = http => {
  const post = (url, data, headers) =>
    http.callWith(null, {method: 'POST', url, data, headers}).then(jsonOf);
  const open = url => data => post(url, data);
  // Retry after a lost reply brings the same key, and so is not told that its link is used up.
  const runId = newId();
  const keyFor = subject => ({'Idempotency-Key': derivedId(runId, subject)});
  const spendingLink = url => data => post(url, data, keyFor(data.token));
  const signed = (method, url, data, headers) =>
    http.asMember(null, {method, url, data, headers}).then(jsonOf);
  return {
    signUp: open('/auth/signup'),
    confirm: open('/auth/confirm'),
    resend: open('/auth/resend'),
    signIn: open('/auth/signin'),
    forgot: open('/auth/forgot'),
    reset: spendingLink('/auth/reset'),
    previewReset: open('/auth/reset/preview'),
    previewInvite: open('/invites/preview'),
    acceptInvite: spendingLink('/invites/accept'),
    signOut: refreshToken =>
      http.callWith(refreshToken, {method: 'POST', url: '/auth/signout'}),
    service: () => http.callWith(null, {url: '/service'}).then(jsonOf),
    me: () => signed('GET', '/me'),
    changePassword: data =>
      signed('POST', '/auth/password', data, keyFor('password')),
    requestDeletion: () => signed('POST', '/account/deletion-request'),
    setUpBusiness: (data, key) =>
      signed('POST', '/business', data, {'Idempotency-Key': key}),
  };
};
