// Writes one form's draft to disk as it is typed, a few keystrokes at a time.
import {draftDropped, draftKept, selectDrafts} from '~redux/drafts';

const GATHERING_MS = 400;

export const createDraftKeeper = ({store, commit}) => {
  // The form's own member, even if the sign-in has ended when the last keystrokes are written.
  const {memberId} = store.getState().account;
  const waiting = new Map();
  let timer = null;

  const actionFor = (state, [key, draft]) =>
    draft
      ? draftKept({memberId, key, draft})
      : selectDrafts(state, memberId)[key] && draftDropped({memberId, key});

  // Saving the form reports a full disk.
  const flush = async () => {
    clearTimeout(timer);
    timer = null;
    const drafts = [...waiting];
    waiting.clear();
    if (drafts.length) {
      await commit(state => drafts.map(each => actionFor(state, each))).catch(
        () => {},
      );
    }
  };

  // A `draft` of null removes it.
  const keep = (key, draft) => {
    waiting.set(key, draft);
    timer ??= setTimeout(flush, GATHERING_MS);
  };

  const drop = key => {
    waiting.set(key, null);
    return flush();
  };

  return {keep, flush, drop, dropping: key => draftDropped({memberId, key})};
};
