// Moves the account between its stages. These calls need a connection.
import {confirmationAwaited, signedIn, signedOut} from '~redux/account';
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
    await commit(() => signedIn(me));
    await device.settled();
  };

  const enter = async tokens => {
    await http.storeTokens(tokens);
    await reload();
  };

  const signUp = async details => {
    await http.storeTokens(await api.signUp(details));
    await awaitConfirmation(details.email.trim().toLowerCase(), RESEND_SECONDS);
  };

  // Kept in memory only, so that an unconfirmed sign-in also moves on by itself.
  let unconfirmed = null;

  const signIn = async credentials => {
    try {
      await enter(await api.signIn(credentials));
    } catch (error) {
      if (error.code !== 'email_unconfirmed') {
        throw error;
      }
      unconfirmed = credentials;
      await http.storeTokens({});
      await awaitConfirmation(credentials.email.trim().toLowerCase(), 0);
    }
  };

  // Gives true once the address is confirmed and the account has moved on.
  const checkConfirmed = async () => {
    const {pendingToken, accessToken} = await http.readTokens();
    const proof = pendingToken ? {pendingToken} : unconfirmed;
    if (current().stage !== 'confirming' || !(proof || accessToken)) {
      return false;
    }
    try {
      await (accessToken ? reload() : enter(await api.signIn(proof)));
      unconfirmed = null;
      return true;
    } catch (error) {
      if (error.code === 'bad_credentials') {
        unconfirmed = null;
      } else if (error.code !== 'email_unconfirmed') {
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
  const signOut = async () => {
    const {refreshToken} = await http.readTokens();
    const {session} = device;
    unconfirmed = null;
    await commit(() => signedOut());
    await http.storeTokens({});
    await device.settled();
    await session?.sentLog.clear();
    if (refreshToken) {
      api.signOut(refreshToken).catch(() => {});
    }
  };

  return {
    signUp,
    signIn,
    checkConfirmed,
    resend,
    setUpBusiness,
    signOut,
    reload,
    confirm: token => api.confirm({token}),
    forgot: api.forgot,
    reset: api.reset,
    changePassword: api.changePassword,
    requestDeletion: () => api.requestDeletion().then(reload),
    previewInvite: token => api.previewInvite({token}),
    acceptInvite: async details => enter(await api.acceptInvite(details)),
  };
};
