// A receipt's file, from the camera until its form is saved. It is on disk all that time.
import {useEffect, useRef, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {v4 as newId} from 'uuid';
import {kindAndTitleOf} from '~domain/documents/files';
import {can} from '~domain/records/permissions';
import {receiptDraftKey} from '~redux/drafts';
import {transfersNoted} from '~redux/transfers';
import {selectHeldFile} from '~redux/uploads';
import {isUnfinished, selectUnsentUploads} from '~sync/files/uploadList';
import {confirmAction} from '~utils/notices';
import {offerAsPlainFiles, pickFrom, tell, UNCONVERTED} from './picking';
import {useDevice} from './useDevice';

// A `form` is the params of the expense's form: `{receiptId, jobId, id}`.
// One that is open also gives its `draftKey`.
export const useReceipts = () => {
  const device = useDevice();
  const {capture, store, view} = device;
  const navigation = useNavigation();

  const openForm = ({receiptId, jobId, id}) =>
    navigation.navigate(
      'ExpenseForm',
      Object.fromEntries(
        Object.entries({receiptId, jobId, id}).filter(([, value]) => value),
      ),
    );

  // A plain file needs a job. It may show prices, so the office's stays with the office.
  const turnAway = (fields, flaw, {memberId}) => {
    const member = view.get().tables.members.get(memberId);
    const officeOnly = can(member, 'runJobs');
    const why = `${flaw} It cannot be a receipt.`;
    return fields.jobId
      ? offerAsPlainFiles(device, [
          {fields: {...fields, officeOnly}, flaw: why},
        ])
      : tell('Not a receipt', [why]);
  };

  // Gives whether the file is held as the receipt.
  const keep = async (picked, form, account) => {
    const {file, unconverted, flaw} = await capture.prepare(picked, 'receipt');
    const {kind, title} = kindAndTitleOf(file, picked.name);
    if (flaw) {
      await turnAway({kind, title, jobId: form.jobId, ...file}, flaw, account);
      return false;
    }
    await capture.holdReceipt(account, {
      id: form.receiptId,
      jobId: form.jobId,
      expenseId: form.id,
      draftKey: form.draftKey,
      title: kind === 'file' ? title : undefined,
      ...file,
    });
    if (unconverted) {
      tell('Kept as it is', [UNCONVERTED]);
    }
    return true;
  };

  // Gives whether a receipt was picked. `onKeeping` gets the promise of its being stored.
  const pick = async (source, form, onKeeping) => {
    const {account} = store.getState();
    const purpose = {kind: 'receipt', form};
    const [picked] = await pickFrom(device, source, {many: false, purpose});
    if (!picked) {
      return false;
    }
    const keeping = keep(picked, form, account);
    onKeeping?.(keeping);
    return keeping;
  };

  const finish = ({id, expenseId, document}) => {
    const {jobs, expenses} = view.get().tables;
    openForm({
      receiptId: id,
      jobId: jobs.get(document.jobId)?.id,
      id: expenses.get(expenseId)?.id,
    });
  };

  const offerUnfinished = async () => {
    const upload = selectUnsentUploads(store.getState()).find(isUnfinished);
    const agreed =
      upload &&
      (await confirmAction({
        title: 'Finish your receipt?',
        message:
          'Its form closed before it was saved. The photo is kept under Uploads.',
        action: 'Finish it',
        cancel: 'Later',
      }));
    if (agreed) {
      finish(upload);
    }
    return !!agreed;
  };

  return {pick, keep, openForm, finish, offerUnfinished};
};

// For the expense's form: the `id` that its receipt will have, and the `file` held under it.
export const useReceiptInForm = givenId => {
  const {capture, store} = useDevice();
  const {pick} = useReceipts();
  // A link may name a receipt that has been saved since.
  const [id] = useState(() =>
    selectHeldFile(store.getState(), givenId) ? givenId : newId(),
  );
  const preparing = useRef(new Set());
  useEffect(() => {
    store.dispatch(transfersNoted({inForm: id}));
    return () => {
      store.dispatch(transfersNoted({inForm: null}));
    };
  }, [store, id]);

  const notePreparing = keeping => {
    const over = () => preparing.current.delete(keeping);
    preparing.current.add(keeping);
    keeping.then(over, over);
  };

  return {
    id,
    draftKey: receiptDraftKey(id),
    file: useSelector(state => selectHeldFile(state, id)),
    attach: (source, form) =>
      pick(source, {...form, receiptId: id}, notePreparing),
    // A photo takes a moment to prepare. This waits for it, and throws if it fails.
    fileOnceReady: async () => {
      await Promise.all(preparing.current);
      return selectHeldFile(store.getState(), id);
    },
    saveWith: capture.add,
    drop: async () => {
      await Promise.allSettled(preparing.current);
      await capture.dropHeld(id);
    },
  };
};
