// The axios client. It signs each call, and refreshes on a 401.
// Every failure becomes a Refusal; one with the code `offline` never got an answer.
import axios from 'axios';
import {Refusal} from '~domain/refusals';

const PATIENCE_MS = 30000;
// The first may give a token that ran out while the phone or the tab slept.
const RENEWALS = 2;

export const noAnswer = () =>
  new Refusal(
    'offline',
    'The server cannot be reached. Check your connection and try again.',
  );

// An axios error holds the request's tokens, so it goes no further than this.
const asRefusal = ({response}) => {
  const {code, message, ...details} = response?.data?.code ? response.data : {};
  if (typeof code === 'string' && message) {
    return Object.assign(new Refusal(code, message, details), {
      status: response.status,
    });
  }
  return response?.status === 413 ? new Refusal('too_large') : noAnswer();
};

export const createHttp = ({baseUrl, secrets, tabs, adapter, onShutOut}) => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: PATIENCE_MS,
    ...(adapter && {adapter}),
  });
  let tokens = null;

  const callWith = (bearer, config) =>
    client
      .request({
        ...config,
        headers: {
          ...config.headers,
          ...(bearer && {Authorization: `Bearer ${bearer}`}),
        },
      })
      .catch(error => Promise.reject(asRefusal(error)));

  const readTokens = () =>
    tabs.lock('tokens', async () => {
      tokens = await secrets.read();
      return tokens;
    });

  const storeTokens = next =>
    tabs.lock('tokens', async () => {
      await secrets.write(next);
      tokens = next;
    });

  // One refresh runs at a time, and its tokens are stored before they are used.
  const renew = refused =>
    tabs.lock('refresh', async () => {
      const {accessToken, refreshToken} = await readTokens();
      if (accessToken !== refused) {
        return accessToken;
      }
      const {data} = await callWith(refreshToken, {
        method: 'POST',
        url: '/auth/refresh',
      }).catch(error =>
        // Any other failure says nothing about the call that is waiting on this.
        Promise.reject(error.code === 'unauthenticated' ? error : noAnswer()),
      );
      return tabs.lock('tokens', async () => {
        // A sign-out, or another sign-in, while this was on its way stands.
        if (
          !data.accessToken ||
          (await secrets.read()).refreshToken !== refreshToken
        ) {
          throw noAnswer();
        }
        await secrets.write(data);
        tokens = data;
        return data.accessToken;
      });
    });

  const callRenewing = (call, accessToken, renewalsLeft) =>
    call(accessToken).catch(async error => {
      if (error.code !== 'unauthenticated' || !renewalsLeft) {
        throw error;
      }
      return callRenewing(call, await renew(accessToken), renewalsLeft - 1);
    });

  // Runs `call(accessToken)`. Uploads and downloads that bypass axios use it too.
  const withAccess = async (call, memberId) => {
    const {accessToken} = tokens ?? (await readTokens());
    try {
      return await callRenewing(call, accessToken, RENEWALS);
    } catch (error) {
      if (error.code === 'unauthenticated' || error.code === 'removed') {
        await onShutOut(error.code, memberId);
      }
      throw error;
    }
  };

  // `memberId` is whose work this is. The server refuses it for anyone else.
  const asMember = (memberId, config) =>
    withAccess(
      accessToken =>
        callWith(accessToken, {
          ...config,
          headers: {
            ...config.headers,
            ...(memberId && {'Member-Id': memberId}),
          },
        }),
      memberId,
    );

  return {baseUrl, callWith, asMember, withAccess, readTokens, storeTokens};
};
