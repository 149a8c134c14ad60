// Moves the account between its stages. These calls need a connection.
import {DAY_MS} from '~domain/calendar/calendar';
import {PENDING_DAYS} from '~domain/schemas/accounts';
import {
  confirmationAwaited,
  signedIn,
  signedOut,
  waitEnded,
} from '~redux/account';
import {clockCorrected} from '~redux/clock';
import {createAccountApi} from '~services/accountApi';

const RESEND_SECONDS = 60;

export const createAccount = device => {
  const {store, commit, http, deviceTime} = device;
  const api = createAccountApi(http);
  const current = () => store.getState().account;

  const awaitConfirmation = (email, seconds) =>
    commit(() =>
      confirmationAwaited({email, resendAt: deviceTime() + seconds * 1000}),
    );

  const reload = async () => {
    const me = await api.me();
    await commit(() => [
      signedIn(me),
      // Without a business there is no feed to correct the clock.
      me.now && clockCorrected(Date.parse(me.now) - deviceTime()),
    ]);
    await device.settled();
  };

  // Notices what happened on another device, such as an invite accepted there.
  // An answer that comes after a sign-out is dropped.
  const recheck = async () => {
    const me = await api.me();
    await commit(
      ({account}) => account.user?.id === me.user.id && signedIn(me),
    );
    await device.settled();
  };

  const enter = async tokens => {
    await http.storeTokens(tokens);
    await reload();
  };

  const waitWith = async ({pendingToken}, {email}, seconds) => {
    const pendingUntil = deviceTime() + PENDING_DAYS * DAY_MS;
    await http.storeTokens({pendingToken, pendingUntil});
    await awaitConfirmation(email.trim().toLowerCase(), seconds);
  };

  const signUp = async details =>
    waitWith(await api.signUp(details), details, RESEND_SECONDS);

  // A 0.1.0 server gives an unconfirmed sign-in no token to wait with.
  let unconfirmed = null;

  const signIn = async credentials => {
    try {
      await enter(await api.signIn(credentials));
    } catch (error) {
      if (error.code !== 'email_unconfirmed') {
        throw error;
      }
      unconfirmed = error.pendingToken ? null : credentials;
      await waitWith(error, credentials, 0);
    }
  };

  const askForSignIn = async () => {
    unconfirmed = null;
    await commit(({account}) => account.stage === 'confirming' && waitEnded());
    return false;
  };

  // Gives true once the address is confirmed and the account has moved on.
  const checkConfirmed = async () => {
    if (current().stage !== 'confirming') {
      return false;
    }
    const {pendingToken, pendingUntil, accessToken} = await http.readTokens();
    const proof = pendingToken ? {pendingToken} : unconfirmed;
    if (!(proof || accessToken) || pendingUntil < deviceTime()) {
      return askForSignIn();
    }
    try {
      const tokens = !accessToken && (await api.signIn(proof));
      if (current().stage !== 'confirming') {
        return false;
      }
      await (tokens ? enter(tokens) : reload());
      unconfirmed = null;
      return true;
    } catch (error) {
      if (error.code === 'bad_credentials') {
        return askForSignIn();
      }
      if (error.code !== 'email_unconfirmed') {
        throw error;
      }
      return false;
    }
  };

  const resend = async () => {
    const {email} = current();
    try {
      await api.resend({email});
      await awaitConfirmation(email, RESEND_SECONDS);
    } catch (error) {
      if (error.retryAfter) {
        await awaitConfirmation(email, error.retryAfter);
      }
      throw error;
    }
  };

  const setUpBusiness = async details => {
    await api.setUpBusiness(details, `set-up-${current().user.id}`);
    await reload();
  };

  // Unsent work stays, for this member alone. Signing out works with no signal.
  const signOut = async ({email} = {}) => {
    const {refreshToken} = await http.readTokens();
    unconfirmed = null;
    await commit(() => signedOut(email));
    await http.storeTokens({});
    await device.settled();
    if (refreshToken) {
      api.signOut(refreshToken).catch(() => {});
    }
  };

  // Whoever was signed in leaves first, so that their work never goes out under the new tokens.
  const acceptInvite = async details => {
    const tokens = await api.acceptInvite(details);
    await signOut();
    await enter(tokens);
  };

  // Signs in with the new password, unless someone else is signed in here.
  // Gives whether it did.
  const reset = async ({token, password}) => {
    const {email} = await api.reset({token, password});
    const {user} = current();
    if (user && user.email !== email) {
      return false;
    }
    // The link is used up, so a failure here must not look like a failed reset.
    return signIn({email, password}).then(
      () => true,
      () => false,
    );
  };

  return {
    signUp,
    signIn,
    checkConfirmed,
    resend,
    setUpBusiness,
    signOut,
    reload,
    recheck,
    confirm: token => api.confirm({token}),
    forgot: api.forgot,
    // A 0.1.0 server cannot tell before the form is sent.
    previewReset: token =>
      api
        .previewReset({token})
        .catch(error =>
          error.code === 'not_found' ? {} : Promise.reject(error),
        ),
    reset,
    // A 0.1.0 server has no links, and only the local store.
    service: () =>
      api
        .service()
        .catch(error =>
          error.code === 'not_found'
            ? {stores: ['local']}
            : Promise.reject(error),
        ),
    changePassword: api.changePassword,
    requestDeletion: () => api.requestDeletion().then(recheck),
    previewInvite: token => api.previewInvite({token}),
    acceptInvite,
  };
};
