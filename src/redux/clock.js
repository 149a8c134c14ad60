// How far the server's clock is ahead of this device's.
import {createSlice} from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offsetMs: 0},
  reducers: {
    clockCorrected: (_state, {payload: offsetMs}) => ({offsetMs}),
  },
});

export const {clockCorrected} = clockSlice.actions;
