// What a user can do about a queued file, and deleting documents along with theirs.
import {v4 as newId} from 'uuid';
import {dayOf} from '~domain/calendar/calendar';
import {selectWrites, writesRemoved} from '~redux/outbox';
import {uploadsChanged, uploadsRemoved} from '~redux/uploads';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {idsMadeBy} from '../queue';
import {selectUnsentUploads, selectUploadsById} from './uploadList';

export const createUploads = device => {
  const {store, commit, outbox, repairs, view, capture} = device;
  const target = ids => ({memberId: store.getState().account.memberId, ids});
  const unsent = () => selectUnsentUploads(store.getState());
  const uploadOf = id => selectUploadsById(store.getState()).get(id);
  const tables = () => view.get().tables;

  // The refused write's steps, if it is the one that creates this document.
  const refusedSteps = ({id, refusedKey}) => {
    const write = selectWrites(store.getState()).find(
      ({key}) => key === refusedKey,
    );
    return write?.steps.some(step => step.id === id) ? write.steps : null;
  };

  // Takes back the queued write that makes this document, so that nothing is doubled.
  const withdrawal = ({id}) =>
    writesRemoved({
      ...target(),
      keys: selectWrites(store.getState())
        .filter(write => !write.sent && idsMadeBy(write).includes(id))
        .map(write => write.key),
    });

  // The day of the purchase must not become the day of a later rescue.
  const expenseOf = ({at, document: {expense}}) =>
    expense && {date: dayOf(at, tables().business.all[0].timeZone), ...expense};

  const retry = async ids => {
    const keys = new Set(ids.map(id => uploadOf(id)?.refusedKey));
    for (const key of [...keys].filter(Boolean)) {
      await repairs.retry(key);
    }
    await commit(() =>
      uploadsChanged({...target(ids), fields: {failure: null}}),
    );
    device.refresh();
  };

  const retryAll = () =>
    retry(
      unsent()
        .filter(({unfiled}) => !unfiled)
        .map(({id}) => id),
    );

  // Its document is gone, or will never be made, so the file gets a new one.
  const addAfresh = async (upload, jobId) => {
    const id = newId();
    const expense = expenseOf(upload);
    const survivor = expense && tables().expenses.get(expense.id);
    await capture.add(
      {
        ...upload.document,
        id,
        jobId,
        expense: expense && !survivor ? {...expense, id: newId()} : undefined,
      },
      {
        steps: [
          survivor &&
            updateStep('expenses', survivor.id, {documentId: id, jobId}),
        ],
        alongside: [uploadsRemoved(target([upload.id])), withdrawal(upload)],
      },
    );
  };

  const moveUpload = async (upload, jobId) => {
    const {id} = upload;
    const steps = refusedSteps(upload);
    const moved = [
      uploadsChanged({
        ...target([id]),
        fields: {failure: null, document: {...upload.document, jobId}},
      }),
    ];
    if (steps) {
      await repairs.revise(
        upload.refusedKey,
        steps.map(step =>
          step.id === id ? {...step, body: {...step.body, jobId}} : step,
        ),
      );
      await commit(() => moved);
    } else if (tables().documents.get(id)) {
      await outbox.save(updateStep('documents', id, {jobId}), {
        alongside: moved,
      });
    } else {
      await addAfresh(upload, jobId);
    }
  };

  const move = async (ids, jobId) => {
    const queued = ids.map(uploadOf);
    await outbox.save(
      ids.map(
        (id, index) => !queued[index] && updateStep('documents', id, {jobId}),
      ),
    );
    for (const upload of queued.filter(Boolean)) {
      await moveUpload(upload, jobId);
    }
  };

  // `expenseIds` go too. Any other expense stays, without its receipt.
  const deleteDocuments = (ids, expenseIds = []) =>
    outbox.save(
      [
        ...expenseIds.map(id => deleteStep('expenses', id)),
        ...ids.map(
          id => tables().documents.get(id) && deleteStep('documents', id),
        ),
      ],
      {alongside: [uploadsRemoved(target(ids))]},
    );

  // Gives up the file, never the money: a refused receipt's expense stays, with no job.
  const discard = async id => {
    const upload = uploadOf(id);
    if (!upload?.awaitsWrite || tables().documents.get(id)) {
      return deleteDocuments([id]);
    }
    const expense = expenseOf(upload);
    return outbox.save(expense && createStep('expenses', expense), {
      alongside: [uploadsRemoved(target([id])), withdrawal(upload)],
    });
  };

  return {retry, retryAll, move, discard, deleteDocuments};
};
