// Keeps stranded work as its author last saw it, and settles what they have already answered.
// It looks at every change, since a record may be edited and deleted between two turns of a loop.
import {v4 as newId} from 'uuid';
import {schemaNeededBy} from '~domain/records/versions';
import {selectWrites, writeChanged} from '~redux/outbox';
import {uploadsChanged} from '~redux/uploads';
import {isFault} from '~utils/setAside';
import {selectUnsentUploads} from '../files/uploadList';
import {isSeparable} from '../groups';
import {idsIn, placesNaming, queueOf} from '../queue';
import {followUpload} from './followUploads';
import {withLaterValues} from './lastSeen';
import {replacingQueue, requeued, verbOf} from './queueEdits';
import {isAnswered, pieceOfFile, refusedPieces} from './stranded';

const uploadChanges = (state, seen) =>
  selectUnsentUploads(state).flatMap(upload => {
    const fields = followUpload(upload, selectWrites(state), seen);
    const {memberId} = state.account;
    return fields ? uploadsChanged({memberId, ids: [upload.id], fields}) : [];
  });

// Later edits of a stored record pass the refused one, and then leave the queue.
// Each is taken in once, or edits back and forth would change it without end.
const editChanges = state => {
  const writes = selectWrites(state);
  return queueOf(writes).refused.flatMap(({write}) => {
    const {key, at, refusal, editsTaken = []} = write;
    const places = new Set(
      write.steps.flatMap(({id}) => placesNaming(writes, id)),
    );
    const later = [...places]
      .sort((left, right) => left - right)
      .map(place => writes[place])
      .filter(
        each =>
          each.key !== key &&
          !each.refusal &&
          each.at >= at &&
          !editsTaken.includes(each.key),
      );
    const steps = write.steps.map(step =>
      verbOf(step) === 'update' ? withLaterValues(step, later) : step,
    );
    const {memberId} = state.account;
    return isFault(refusal) || steps.every(step => write.steps.includes(step))
      ? []
      : writeChanged({
          memberId,
          key,
          fields: {
            steps,
            editsTaken: [...editsTaken, ...later.map(each => each.key)],
          },
        });
  });
};

// In a change to several records, such as marking photos, one that is refused holds up no other.
const freeing = state => {
  const {refused, missing} = queueOf(selectWrites(state));
  const isHeld = step => idsIn(step).some(id => missing.has(id));
  const mixed = refused
    .flatMap(({dependents}) => dependents)
    .filter(write => isSeparable(write) && !write.steps.every(isHeld));
  const split = write =>
    mixed.includes(write)
      ? [
          {...write, steps: write.steps.filter(step => !isHeld(step))},
          {...write, steps: write.steps.filter(isHeld), key: newId()},
        ]
      : write;
  return mixed.length
    ? replacingQueue(state, selectWrites(state).flatMap(split))
    : [];
};

const settling = state => {
  const piece = refusedPieces(selectWrites(state)).find(isAnswered);
  if (!piece) {
    return [];
  }
  const write = {...piece.write, schema: schemaNeededBy(piece.write.steps)};
  return replacingQueue(state, requeued(piece, write));
};

export const startRescueWatch = (device, {memberId, signal, sentLog}) => {
  const {store, commit, cache, view} = device;
  const isActive = state =>
    !signal.aborted && state.account.memberId === memberId;
  const underWay = new Set();
  // With a full disk, the next change tries again.
  const keep = decide => {
    const storing = commit(state => isActive(state) && decide(state))
      .catch(() => {})
      .finally(() => underWay.delete(storing));
    underWay.add(storing);
  };

  // An earlier release followed no upload, but its log has this device's own edits.
  const catchUpFromLog = async (state, uploads) => {
    const logged = await sentLog.read();
    return uploads.map(upload =>
      uploadsChanged({
        memberId,
        ids: [upload.id],
        fields: {document: pieceOfFile(logged, upload).step.body},
      }),
    );
  };
  const unfollowedIn = state =>
    selectUnsentUploads(state).filter(
      ({id, followed, unfiled, awaitsWrite}) =>
        !(
          followed ||
          unfiled ||
          awaitsWrite ||
          view.get().tables.documents.get(id)
        ),
    );
  if (unfollowedIn(store.getState()).length) {
    keep(state => catchUpFromLog(state, unfollowedIn(state)));
  }

  let last = [];
  const nudge = () => {
    const state = store.getState();
    const [uploads, writes] = [selectUnsentUploads(state), selectWrites(state)];
    if (
      !isActive(state) ||
      !(uploads.length || queueOf(writes).refused.length)
    ) {
      return;
    }
    const {loaded, tables} = view.get();
    const now = [tables, uploads, writes];
    if (loaded && now.some((part, index) => part !== last[index])) {
      last = now;
      const seen = {tables, confirmed: cache.get()};
      [current => uploadChanges(current, seen), editChanges, freeing, settling]
        .filter(decide => decide(state).length)
        .forEach(keep);
    }
  };
  nudge();

  return {
    nudge,
    wake: nudge,
    get done() {
      return Promise.all(underWay);
    },
  };
};
