import {upgradedState} from './deviceFormat';
import {receiptDraftKey, selectDrafts} from './drafts';

test("what 0.1.0 kept of a receipt's form becomes its draft", () => {
  const typed = {amount: '42.10', category: 'fuel'};
  const state = upgradedState(1, {
    outbox: {},
    uploads: {ana: [{id: 'held', unfiled: true, typed}, {id: 'queued'}]},
  });
  expect(selectDrafts(state, 'ana')).toEqual({
    [receiptDraftKey('held')]: {values: typed},
  });
});
