// The one way out for work that the server would not take, for Unsent work and Uploads alike.
// Each action takes the `key` of a refused write, or the id of an unsent upload.
import {v4 as newId} from 'uuid';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {selectWrites, writeChanged} from '~redux/outbox';
import {uploadsChanged} from '~redux/uploads';
import {APP_OUTDATED} from '~utils/setAside';
import {selectUploadsById} from '../files/uploadList';
import {Overlay} from '../overlay';
import {idsMadeBy, queueOf} from '../queue';
import {discarding} from './discard';
import {fixFormOf, mayHaveNoJob, newDraftOf, remedyFor} from './fixForm';
import {followUpload} from './followUploads';
import {needing, verbOf, withoutRecords} from './queueEdits';
import {expenseAlone} from './receipts';
import {obstacleTo, refiling} from './refile';
import {resending} from './resend';
import {
  isLoneFile,
  pieceOfFile,
  pieceOfHeldFile,
  pieceOfRefused,
  selectStranded,
} from './stranded';

export const createRescue = ({store, commit, cache, view, outbox}) => {
  const tables = () => view.get().tables;

  const pieceIn = (state, key) => {
    const writes = selectWrites(state);
    const upload = selectUploadsById(state).get(key);
    if (!upload) {
      const group = queueOf(writes).refused.find(
        ({write}) => write.key === key,
      );
      return group && pieceOfRefused(writes, group.write);
    }
    if (upload.refusedKey) {
      return pieceOfHeldFile(writes, upload);
    }
    const seen = {tables: tables(), confirmed: cache.get()};
    const {currency, timeZone} = tables().business.all[0];
    const current = {...upload, ...followUpload(upload, writes, seen)};
    return pieceOfFile(writes, current, {currency, timeZone});
  };
  const find = key => pieceIn(store.getState(), key);

  // `writeOf` gives a write that is ready to queue, or throws what the server would answer.
  const contextOf = state => ({
    state,
    tables: tables(),
    member: tables().members.get(state.account.memberId),
    writeOf: (steps, at = outbox.stampFor(steps)) => ({
      key: newId(),
      at,
      ...outbox.checkSteps(state, steps, at),
      userId: state.account.user.id,
    }),
  });

  const onPiece = (key, decide) =>
    commit(state => {
      const piece = pieceIn(state, key);
      return piece?.step && decide(piece, contextOf(state));
    });

  // The tables that the piece's step would meet now, after its write's earlier steps.
  const tablesMetBy = ({write: {at, steps}, step}) => {
    const overlay = new Overlay(tables(), store.getState().account.memberId);
    overlay.applyQueued({at, steps: steps.slice(0, steps.indexOf(step))});
    return overlay.tables;
  };

  // Saves the piece as its form opens, but for `changes`.
  const fix = (key, changes) =>
    onPiece(key, (piece, context) => {
      const {initialValues, prepare, stepsFor} = fixFormOf(
        piece,
        tablesMetBy(piece),
      );
      const steps = stepsFor({...prepare(initialValues), ...changes});
      return (isLoneFile(piece) ? refiling : resending)(piece, steps, context);
    });

  // For changes to an invoice that was sent meanwhile.
  const draftFor = piece => newDraftOf(piece, tablesMetBy(piece));
  const keepAsDraft = key =>
    onPiece(key, (piece, context) =>
      resending(piece, draftFor(piece).steps, context),
    );

  // `keepExpense` spares a receipt's expense.
  const discard = (key, {keepExpense = false} = {}) =>
    onPiece(key, (piece, context) => discarding(piece, keepExpense, context));

  // The job that a new record of work on site is stranded on.
  const lostJobOf = ({write, step, upload}) =>
    write.refusal?.code === 'not_found' &&
    verbOf(step) === 'create' &&
    KINDS[OPERATIONS[step.op].kind].ability === 'work' &&
    !upload?.followed?.takenAway &&
    !tables().jobs.get(step.body.jobId) &&
    step.body.jobId;

  // The other pieces that lost the same job, and could go to `jobId` too. Ask before the fix.
  const othersLike = (key, jobId) => {
    const piece = find(key);
    const lost = piece?.step && lostJobOf(piece);
    return selectStranded(store.getState()).filter(
      other =>
        lost &&
        other.write.key !== piece.write.key &&
        lostJobOf(other) === lost &&
        (jobId || mayHaveNoJob(other.step)),
    );
  };

  // One that cannot go stays as it is, and holds up no other.
  const moveAll = async (pieces, jobId) => {
    const failures = [];
    for (const {key} of pieces) {
      await fix(key, {jobId}).catch(error => failures.push(error));
    }
    if (failures.length) {
      throw failures[0];
    }
  };

  // The user has been told of these. A new refusal tells them again.
  const noteSeen = keys =>
    commit(state => {
      const {memberId} = state.account;
      return selectStranded(state)
        .filter(({key}) => keys.includes(key))
        .map(({key, upload, write: {refusal}}) =>
          upload
            ? uploadsChanged({
                memberId,
                ids: [key],
                fields: {failure: {...upload.failure, noticed: true}},
              })
            : refusal.code !== APP_OUTDATED.code &&
              writeChanged({
                memberId,
                key,
                fields: {refusal: {...refusal, noticed: true}},
              }),
        );
    });

  return {
    list: () => selectStranded(store.getState()),
    find,
    remedyFor: piece => remedyFor(piece, tablesMetBy(piece)),
    formFor: piece => fixFormOf(piece, tablesMetBy(piece)),
    writesBehind: ({write, later}) => needing(later, idsMadeBy(write)),
    writesLostWith: ({write, later}) => {
      const left = withoutRecords(later, idsMadeBy(write));
      return later.filter(each => !left.includes(each));
    },
    expenseOf: ({write, step}) => expenseAlone(step, write)?.body,
    obstacleTo: piece => obstacleTo(piece, contextOf(store.getState())),
    fix,
    draftFor,
    keepAsDraft,
    othersLike,
    moveAll,
    discard,
    noteSeen,
  };
};
