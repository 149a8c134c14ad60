// Who is signed in, and how far they have come.
import {createSlice} from '@reduxjs/toolkit';

// `stage` is signedOut, confirming, setup, removed or ready.
const SIGNED_OUT = {stage: 'signedOut', user: null, memberId: null};

const stageOf = ({member, removed}) => {
  if (member) {
    return 'ready';
  }
  return removed ? 'removed' : 'setup';
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT,
  reducers: {
    confirmationAwaited: (_state, {payload: {email, resendAt}}) => ({
      ...SIGNED_OUT,
      stage: 'confirming',
      email,
      resendAt,
    }),
    signedIn: (_state, {payload: me}) => ({
      stage: stageOf(me),
      user: me.user,
      memberId: me.member?.id ?? null,
    }),
    // `email` is offered in the next form.
    signedOut: (_state, {payload: email}) => ({
      ...SIGNED_OUT,
      ...(email && {email}),
    }),
    // The address was confirmed with another password, or the wait has run out.
    waitEnded: ({email}) => ({...SIGNED_OUT, email, waited: true}),
    signInExpired: ({user}) => ({
      ...SIGNED_OUT,
      email: user?.email,
      expired: true,
    }),
    membershipEnded: ({user}) => ({stage: 'removed', user, memberId: null}),
  },
});

export const {
  confirmationAwaited,
  signedIn,
  signedOut,
  waitEnded,
  signInExpired,
  membershipEnded,
} = accountSlice.actions;
