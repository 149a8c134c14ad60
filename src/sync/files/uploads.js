// Retrying and moving queued files, and deleting documents along with theirs.
import {uploadsChanged, uploadsRemoved} from '~redux/uploads';
import {deleteStep, updateStep} from '~utils/steps';
import {selectUnsentUploads, selectUploadsById} from './uploadList';

export const createUploads = device => {
  const {store, commit, outbox, repairs, rescue, view} = device;
  const target = ids => ({memberId: store.getState().account.memberId, ids});
  const unsent = () => selectUnsentUploads(store.getState());
  const uploadOf = id => selectUploadsById(store.getState()).get(id);
  const hasDocument = id => view.get().tables.documents.get(id);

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

  // A file that has lost its document is rescued onto the job.
  const move = async (ids, jobId) => {
    const stranded = ids.filter(id => uploadOf(id) && !hasDocument(id));
    const filed = ids.filter(id => !stranded.includes(id));
    await outbox.save(
      filed.map(id => updateStep('documents', id, {jobId})),
      {
        alongside: [
          uploadsChanged({...target(filed), fields: {failure: null}}),
        ],
      },
    );
    for (const id of stranded) {
      await rescue.fix(id, {jobId});
    }
  };

  // `expenseIds` go too. Any other expense stays, without its receipt.
  const deleteDocuments = (ids, expenseIds = []) =>
    outbox.save(
      [
        ...expenseIds.map(id => deleteStep('expenses', id)),
        ...ids.filter(hasDocument).map(id => deleteStep('documents', id)),
      ],
      {alongside: [uploadsRemoved(target(ids))]},
    );

  return {retry, retryAll, move, deleteDocuments};
};
