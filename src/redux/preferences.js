// Each member's own choices on this device, by name.
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {membershipEnded, signedOut} from './account';

// These go with the cache and the reminders.
const UNTIL_SIGN_OUT = ['seenJobTitles', 'remindersHeld'];

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceSet: (state, {payload: {memberId, name, value}}) => {
      (state[memberId] ??= {})[name] = value;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedOut, membershipEnded), state => {
      for (const own of Object.values(state)) {
        UNTIL_SIGN_OUT.forEach(name => delete own[name]);
      }
    }),
});

export const {preferenceSet} = preferencesSlice.actions;

export const selectPreference = (state, name) =>
  state.preferences[state.account.memberId]?.[name];
