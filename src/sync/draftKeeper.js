// Writes one form's draft to disk as it is typed, a few keystrokes at a time.
import {isOffice} from '~domain/records/permissions';
import {draftDropped, draftKept, selectDrafts} from '~redux/drafts';

const GATHERING_MS = 400;

// A manager who becomes a technician does not keep a draft of what only the office sees.
export const isWithheld = ({asOffice, values, screen}, member, tables) => {
  const id = screen.params?.id;
  return (
    !!asOffice &&
    !!member &&
    !isOffice(member) &&
    (!!values.officeOnly ||
      (!!id && !Object.values(tables).some(table => table.get(id))))
  );
};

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
