// How syncing is going. It is not stored.
import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `trouble` is why the feed last failed, and `hold` why the queue is waiting.
  initialState: {trouble: null, hold: null, offered: 0},
  reducers: {
    connectionNoted: (state, {payload}) => {
      Object.assign(state, payload);
    },
  },
});

export const {connectionNoted} = connectionSlice.actions;
