// The calls that make, open and close an account.
import {noAnswer} from './http';

// A Wi-Fi sign-in page answers 200 too, with HTML.
export const jsonOf = ({data}) => {
  if (!data || typeof data !== 'object') {
    throw noAnswer();
  }
  return data;
};

export const createAccountApi = http => {
  const open = url => data =>
    http.callWith(null, {method: 'POST', url, data}).then(jsonOf);
  const signed = (method, url, data, headers) =>
    http.asMember(null, {method, url, data, headers}).then(jsonOf);
  return {
    signUp: open('/auth/signup'),
    confirm: open('/auth/confirm'),
    resend: open('/auth/resend'),
    signIn: open('/auth/signin'),
    forgot: open('/auth/forgot'),
    reset: open('/auth/reset'),
    previewInvite: open('/invites/preview'),
    acceptInvite: open('/invites/accept'),
    signOut: refreshToken =>
      http.callWith(refreshToken, {method: 'POST', url: '/auth/signout'}),
    me: () => signed('GET', '/me'),
    changePassword: data => signed('POST', '/auth/password', data),
    requestDeletion: () => signed('POST', '/account/deletion-request'),
    setUpBusiness: (data, key) =>
      signed('POST', '/business', data, {'Idempotency-Key': key}),
  };
};
