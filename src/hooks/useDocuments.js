// Reading documents and their files, and what can be done with them.
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {momentOf} from '~domain/documents/takenAt';
import {sumAmounts} from '~domain/money/money';
import {countOf} from '~utils/countOf';
import {askChoice, showToast} from '~utils/notices';
import {updateStep} from '~utils/steps';
import {useAccount} from './useAccount';
import {useDevice} from './useDevice';
import {useMoney} from './useMoney';
import {useTable} from './useRecords';

// Stamps have one form, so they compare as text.
const latestFirst = (left, right) => {
  const [one, other] = [momentOf(left), momentOf(right)];
  return (one === other ? left.id < right.id : one < other) ? 1 : -1;
};

// A job's documents, or a customer's own with those of all their jobs.
export const useDocumentsOf = ({jobId, customerId}) => {
  const documents = useTable('documents');
  const jobs = useTable('jobs');
  return useMemo(() => {
    const ofJob = id => documents.by('jobId', id);
    const ofCustomer = id => [
      ...documents.by('customerId', id).filter(each => !each.jobId),
      ...jobs.by('customerId', id).flatMap(job => ofJob(job.id)),
    ];
    const found = jobId ? ofJob(jobId) : customerId && ofCustomer(customerId);
    return [...(found ?? [])].sort(latestFirst);
  }, [documents, jobs, jobId, customerId]);
};

export const useIsOnDevice = ({checksum}) => {
  const {fileStore} = useDevice();
  return useSyncExternalStore(fileStore.subscribe, () =>
    fileStore.has(checksum),
  );
};

// `{uri, error, retry}` for a file, or its thumbnail with the `size` 'thumb'.
export const useFileUri = ({id, checksum, storageKey}, size) => {
  const {fileStore} = useDevice();
  const offline = useSelector(state => !!state.connection.trouble);
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState({});

  useEffect(() => {
    let wanted = true;
    const file = {id, checksum, storageKey};
    fileStore
      .obtain(file, size, () => wanted)
      // A picture can stand in for its own thumbnail.
      .catch(error =>
        size && fileStore.has(checksum)
          ? fileStore.obtain(file)
          : Promise.reject(error),
      )
      .then(
        uri => wanted && setFound({checksum, uri}),
        error => wanted && setFound({checksum, error}),
      );
    return () => {
      wanted = false;
    };
  }, [fileStore, id, checksum, storageKey, size, offline, attempt]);

  // A list hands a tile to another picture as it scrolls.
  const own = found.checksum === checksum ? found : {};
  return {...own, retry: () => setAttempt(attempt + 1)};
};

export const useDocumentChanges = () => {
  const {outbox, uploads, view} = useDevice();
  const {member, can, canChange} = useAccount();
  const money = useMoney();

  const mayChange = document =>
    canChange('work') && (can('runJobs') || document.createdBy === member.id);

  // Asks first. Resolves to whether they were deleted.
  const remove = async documents => {
    const {expenses} = view.get().tables;
    const linked = documents.flatMap(({id}) => expenses.by('documentId', id));
    const what =
      documents.length > 1
        ? countOf(documents.length, 'document')
        : `this ${documents[0].kind}`;
    const noun = linked.length > 1 ? 'expenses' : 'expense';
    const choice = await askChoice({
      title: `Delete ${what}?`,
      tone: 'danger',
      message: linked.length
        ? `${money(sumAmounts(linked.map(each => each.amount)))} is recorded in costs. Should the ${noun} go too?`
        : `${documents.length > 1 ? 'They go' : 'It goes'} from every device, and cannot be brought back.`,
      choices: [
        {
          label: linked.length ? `Delete and keep the ${noun}` : 'Delete',
          value: 'alone',
          variant: 'danger',
        },
        linked.length > 0 && {
          label: `Delete the ${noun} too`,
          value: 'both',
          variant: 'dangerOutline',
        },
      ].filter(Boolean),
    });
    if (choice) {
      await uploads.deleteDocuments(
        documents.map(({id}) => id),
        choice === 'both' ? linked.map(({id}) => id) : [],
      );
      showToast('Deleted');
    }
    return !!choice;
  };

  const move = async (ids, jobId) => {
    await uploads.move(ids, jobId);
    showToast(`Moved to ${view.get().tables.jobs.get(jobId).title}`);
  };

  const mark = (documents, fields) =>
    outbox.save(documents.map(({id}) => updateStep('documents', id, fields)));

  return {mayChange, remove, move, mark};
};
