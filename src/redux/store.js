// The redux store. What must survive a restart changes through persistence.js.
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {accountSlice} from './account';
import {batchesSlice} from './batches';
import {clockSlice} from './clock';
import {connectionSlice} from './connection';
import {draftsSlice} from './drafts';
import {outboxSlice} from './outbox';
import {preferencesSlice} from './preferences';
import {transfersSlice} from './transfers';
import {uploadsSlice} from './uploads';

const STORED_SLICES = [
  accountSlice,
  batchesSlice,
  clockSlice,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  uploadsSlice,
];

export const STORED_NAMES = STORED_SLICES.map(slice => slice.name);

export const STORED_STATE_ADOPTED = 'storedStateAdopted';

const combined = combineSlices(
  ...STORED_SLICES,
  connectionSlice,
  transfersSlice,
);

export const reducer = (state, action) =>
  action.type === STORED_STATE_ADOPTED
    ? {...state, ...action.payload}
    : combined(state, action);

export const createAppStore = () =>
  configureStore({
    reducer,
    // These checks walk the whole queue at every action.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}),
  });
