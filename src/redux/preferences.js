// Each member's own choices on this device, by name.
import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceSet: (state, {payload: {memberId, name, value}}) => {
      (state[memberId] ??= {})[name] = value;
    },
  },
});

export const {preferenceSet} = preferencesSlice.actions;

export const selectPreference = (state, name) =>
  state.preferences[state.account.memberId]?.[name];
