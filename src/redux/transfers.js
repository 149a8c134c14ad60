// How the uploads are going just now. It is not stored.
import {createSlice} from '@reduxjs/toolkit';

export const transfersSlice = createSlice({
  name: 'transfers',
  // By a document's id: `progress` from 0 to 1, and `snags`, why its last try
  // ended. `finished` counts the uploads since the queue was last idle.
  // `inForm` is the receipt whose form is open.
  initialState: {
    progress: {},
    snags: {},
    finished: 0,
    metered: false,
    inForm: null,
  },
  reducers: {
    transferMoved: (state, {payload: {id, progress}}) => {
      state.progress[id] = progress;
    },
    transferEnded: (state, {payload: {id, snag, finished}}) => {
      delete state.progress[id];
      delete state.snags[id];
      if (snag) {
        state.snags[id] = snag;
      }
      state.finished += finished ? 1 : 0;
    },
    transfersNoted: (state, {payload}) => {
      Object.assign(state, payload);
    },
  },
});

export const {transferMoved, transferEnded, transfersNoted} =
  transfersSlice.actions;
