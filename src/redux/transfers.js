// How the uploads are going just now. It is not stored.
import {createSlice} from '@reduxjs/toolkit';

export const transfersSlice = createSlice({
  name: 'transfers',
  // By a document's id: `progress` from 0 to 1, and `lastErrors`, why its last try
  // ended, and `cutOffs`, how many tries the connection has cut short.
  // `finished` counts the uploads since the queue was last idle.
  // `inForm` is the receipt whose form is open.
  initialState: {
    progress: {},
    lastErrors: {},
    cutOffs: {},
    finished: 0,
    metered: false,
    inForm: null,
  },
  reducers: {
    transferMoved: (state, {payload: {id, progress}}) => {
      state.progress[id] = progress;
    },
    transferEnded: (state, {payload: {id, lastError, cutOff, finished}}) => {
      delete state.progress[id];
      delete state.lastErrors[id];
      if (lastError) {
        state.lastErrors[id] = lastError;
      }
      if (cutOff) {
        state.cutOffs[id] = (state.cutOffs[id] ?? 0) + 1;
      } else if (finished) {
        delete state.cutOffs[id];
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
