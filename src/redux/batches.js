// Each member's files that were picked together and are not all stored yet, by an id.
// A batch is `{place, left}`: where they go, and `{name, path}` of each that is left.
import {createSlice} from '@reduxjs/toolkit';

export const batchesSlice = createSlice({
  name: 'batches',
  initialState: {},
  reducers: {
    batchNoted: (state, {payload: {memberId, id, place, left}}) => {
      if (left.length) {
        (state[memberId] ??= {})[id] = {place, left};
      } else {
        delete state[memberId]?.[id];
      }
    },
  },
});

export const {batchNoted} = batchesSlice.actions;

export const selectBatches = state =>
  state.batches[state.account.memberId] ?? {};
