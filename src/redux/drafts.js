// What each member has typed into forms and not yet saved, by the form's key.
//
// A draft is `{values, from, noun, screen, at, recordId, asOffice}`. That of an edit has only
// the changed `values`, and what they were changed `from`. `screen` is the `{name, params}`
// that opens its form, and `recordId` the id of the record that it would add. The key of an
// edit is its record's id, and that of a form with an unsaved receipt is the receipt's.
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {recordsAbandoned} from './outbox';
import {uploadsRemoved} from './uploads';

const NO_DRAFTS = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftKept: (state, {payload: {memberId, key, draft}}) => {
      (state[memberId] ??= {})[key] = draft;
    },
    draftDropped: (state, {payload: {memberId, key}}) => {
      delete state[memberId]?.[key];
    },
    draftMoved: (state, {payload: {memberId, key, to}}) => {
      const drafts = state[memberId];
      if (drafts?.[key] && key !== to) {
        drafts[to] = drafts[key];
        delete drafts[key];
      }
    },
  },
  // A receipt that is given up takes its form's values with it.
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(uploadsRemoved, recordsAbandoned),
      (state, {payload: {memberId, ids}}) => {
        ids.forEach(id => delete state[memberId]?.[receiptDraftKey(id)]);
      },
    ),
});

export const receiptDraftKey = id => `receipt/${id}`;

export const isReceiptDraftKey = key => key.startsWith(receiptDraftKey(''));

export const {draftKept, draftDropped, draftMoved} = draftsSlice.actions;

export const selectDrafts = (state, memberId = state.account.memberId) =>
  state.drafts[memberId] ?? NO_DRAFTS;
