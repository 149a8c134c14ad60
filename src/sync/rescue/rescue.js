// The one way out for work that the server would not take, for Unsent work and Uploads alike.
// Each action takes the `key` of a refused write, or the id of an unsent upload.
import {v4 as newId} from 'uuid';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {isOffice} from '~domain/records/permissions';
import {Refusal} from '~domain/refusals';
import {selectWrites, writeChanged} from '~redux/outbox';
import {uploadQueued, uploadsChanged, uploadsRemoved} from '~redux/uploads';
import {APP_OUTDATED, isFault} from '~utils/setAside';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {selectUploadsById} from '../files/uploadList';
import {Overlay} from '../overlay';
import {idsIn, idsMadeBy, queueOf} from '../queue';
import {fixFormOf, mayHaveNoJob, newDraftSteps, remedyFor} from './fixForm';
import {followUpload} from './followUploads';
import {
  needing,
  replacingQueue,
  requeued,
  verbOf,
  withoutRecords,
} from './queueEdits';
import {expenseAlone, expenseIdOf, withoutExpense} from './receipts';
import {
  pieceOfFile,
  pieceOfHeldFile,
  pieceOfRefused,
  selectStranded,
} from './stranded';

const TAKEN_AWAY =
  'The office deleted this or made it office only, so it cannot be added again.';
const NOT_YET_TRIED =
  'Its document has gone. It can be moved once its upload has been tried.';

// It has no write in the queue that could make its document.
const isLoneFile = ({upload}) => !!upload && !upload.refusedKey;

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

  const onPiece = (key, decide) =>
    commit(state => {
      const piece = pieceIn(state, key);
      return piece?.step && decide(state, piece);
    });

  // The tables that the piece's step would meet now, after its write's earlier steps.
  const tablesMetBy = ({write: {at, steps}, step}) => {
    const overlay = new Overlay(tables(), store.getState().account.memberId);
    overlay.applyQueued({at, steps: steps.slice(0, steps.indexOf(step))});
    return overlay.tables;
  };

  const writeOf = (state, steps, at, key = newId()) => ({
    key,
    at,
    ...outbox.checkSteps(state, steps, at),
    userId: state.account.user.id,
  });

  // An edit never brings a deleted record back. It is refused on its own, so that it shows.
  const lapsedAmong = steps =>
    steps.filter(
      ({op, id}) =>
        verbOf({op}) === 'update' &&
        !idsMadeBy({steps}).includes(id) &&
        !tables()[OPERATIONS[op].kind].get(id),
    );

  const sendingAgain = (state, piece, given) => {
    const {write} = piece;
    if (write.refusal && isFault(write.refusal)) {
      throw new Refusal('invalid', 'The server may have this. Retry it first.');
    }
    const lapsed = lapsedAmong(given);
    const steps = given.filter(step => !lapsed.includes(step));
    // A corrected edit is the user's latest word. Anything else keeps the time at which it happened.
    const isEdit = steps.every(step => verbOf(step) === 'update');
    const at = isEdit ? outbox.stampFor(steps) : write.at;
    return replacingQueue(state, [
      ...requeued(piece, writeOf(state, steps, at, write.key)),
      ...lapsed.map(step => ({
        ...write,
        key: newId(),
        steps: [step],
        refusal: null,
      })),
    ]);
  };

  const isTechnician = () =>
    !isOffice(tables().members.get(store.getState().account.memberId));

  // Why a file that has lost its document cannot be given a new one, if it cannot.
  const obstacleTo = piece => {
    const {upload, step} = piece;
    if (!isLoneFile(piece) || tables().documents.get(upload.id)) {
      return null;
    }
    // Others see no receipt. Anything else may have been hidden from technicians.
    if (
      upload.followed?.takenAway &&
      step.body.kind !== 'receipt' &&
      isTechnician()
    ) {
      return TAKEN_AWAY;
    }
    const isKnownGone =
      upload.unfiled ||
      upload.awaitsWrite ||
      upload.failure?.code === 'not_found';
    return isKnownGone ? null : NOT_YET_TRIED;
  };

  // The file's document is gone or was never made, so it gets a new one.
  const addingAfresh = (state, piece, [step]) => {
    const obstacle = obstacleTo(piece);
    if (obstacle) {
      throw new Refusal('invalid', obstacle);
    }
    const {write, upload, later} = piece;
    const id = newId();
    const {jobId = null, ...expense} = expenseAlone(step, write)?.body ?? {};
    const kept = tables().expenses.get(expenseIdOf(step));
    const create = createStep('documents', {
      ...withoutExpense(step).body,
      ...(step.body.expense && !kept && {expense: {...expense, id: newId()}}),
      // Only the office sets this, and it hides no receipt from its own taker.
      ...(step.body.kind === 'receipt' &&
        isTechnician() && {officeOnly: false}),
      id,
    });
    const relink =
      kept?.documentId === null &&
      updateStep('expenses', kept.id, {documentId: id, jobId});
    const steps = [create, relink].filter(Boolean);
    const added = writeOf(state, steps, outbox.stampFor(steps));
    const {memberId} = state.account;
    const {at, userId} = upload;
    return [
      ...replacingQueue(state, [...later, added]),
      uploadsRemoved({memberId, ids: [upload.id]}),
      uploadQueued({
        memberId,
        upload: {id, at, userId, document: added.steps[0].body},
      }),
    ];
  };

  // Saves the piece as its form opens, but for `changes`.
  const fix = (key, changes) =>
    onPiece(key, (state, piece) => {
      const form = fixFormOf(piece, tablesMetBy(piece));
      const values = form.prepare({...form.initialValues, ...changes});
      const save = isLoneFile(piece) ? addingAfresh : sendingAgain;
      return save(state, piece, form.stepsFor(values));
    });

  // For changes to an invoice that was sent meanwhile.
  const keepAsDraft = key =>
    onPiece(key, (state, piece) =>
      sendingAgain(state, piece, newDraftSteps(piece, tablesMetBy(piece))),
    );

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

  // A receipt's expense, as the step that would make it alone.
  const expenseOf = ({write, step}) => expenseAlone(step, write);

  // Giving up a file leaves what else its write did, such as correcting an expense.
  const stepsLeftBy = ({upload, write, step}) =>
    upload?.refusedKey
      ? write.steps.filter(each => !idsIn(each).includes(step.id))
      : [];

  const stepsThatDiscard = (piece, keepExpense) => {
    const {documents, expenses, jobs} = tables();
    const expense = expenseOf(piece);
    const isStored = expense && expenses.get(expense.id);
    const jobId = jobs.get(expense?.body.jobId)?.id ?? null;
    return [
      isStored && !keepExpense && deleteStep('expenses', expense.id),
      expense &&
        !isStored &&
        keepExpense &&
        createStep('expenses', {...expense.body, jobId}),
      isLoneFile(piece) &&
        documents.get(piece.key) &&
        deleteStep('documents', piece.key),
    ].filter(Boolean);
  };

  // Gives the piece up, with what needs it. `keepExpense` spares a receipt's expense.
  const discard = (key, {keepExpense = false} = {}) =>
    onPiece(key, (state, piece) => {
      const {write, upload, earlier, later} = piece;
      const {memberId} = state.account;
      const left = stepsLeftBy(piece);
      const gone = idsMadeBy({
        steps: write.steps.filter(step => !left.includes(step)),
      });
      const isStored = isLoneFile(piece) && tables().documents.get(key);
      const steps = stepsThatDiscard(piece, keepExpense);
      const isExpenseStored = tables().expenses.get(expenseIdOf(piece.step));
      return [
        ...replacingQueue(state, [
          ...(isStored || isExpenseStored
            ? selectWrites(state)
            : [...earlier, ...withoutRecords(later, gone)]),
          ...(left.length ? [{...write, steps: left, refusal: null}] : []),
          ...(steps.length
            ? [writeOf(state, steps, outbox.stampFor(steps))]
            : []),
        ]),
        upload && uploadsRemoved({memberId, ids: [upload.id]}),
      ];
    });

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
    expenseOf,
    obstacleTo,
    fix,
    keepAsDraft,
    othersLike,
    moveAll,
    discard,
    noteSeen,
  };
};
