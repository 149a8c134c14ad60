// Each member's files that the server has yet to confirm, oldest first.
//
// An upload is `{id, at, userId, document}`: the document's id, and a body that would
// create it as it was last seen, whose checksum names the stored file. sync/rescue/followUploads.js
// keeps that body current, and adds `followed`. Once the server has answered, the upload
// also has `sent: {counter, generation}` or `failure: {code, message, noticed}`.
// One that is `unfiled` has no document yet, and its `failure` says why.
import {createSlice} from '@reduxjs/toolkit';
import {recordsAbandoned} from './outbox';

const NO_UPLOADS = [];

const onUploads =
  change =>
  (state, {payload}) => ({
    ...state,
    [payload.memberId]: change(state[payload.memberId] ?? NO_UPLOADS, payload),
  });

const without = onUploads((uploads, {ids}) =>
  uploads.filter(({id}) => !ids.includes(id)),
);

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadQueued: onUploads((uploads, {upload}) => [
      ...uploads.filter(({id}) => id !== upload.id),
      upload,
    ]),
    uploadsChanged: onUploads((uploads, {ids, fields}) =>
      uploads.map(upload =>
        ids.includes(upload.id) ? {...upload, ...fields} : upload,
      ),
    ),
    uploadsRemoved: without,
  },
  extraReducers: builder => builder.addCase(recordsAbandoned, without),
});

export const {uploadQueued, uploadsChanged, uploadsRemoved} =
  uploadsSlice.actions;

export const selectUploads = (state, memberId = state.account.memberId) =>
  state.uploads[memberId] ?? NO_UPLOADS;

export const selectHeld = (state, id) =>
  selectUploads(state).find(upload => upload.id === id && upload.unfiled);

export const selectHeldFile = (state, id) => selectHeld(state, id)?.document;

// Every member's, signed in or not.
export const selectUnsentChecksums = state =>
  new Set(
    Object.values(state.uploads)
      .flat()
      .filter(upload => !upload.sent)
      .map(upload => upload.document.checksum),
  );
