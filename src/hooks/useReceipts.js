// A receipt's file, from the camera until its form is saved. It is on disk all that time.
import {useCallback, useEffect, useRef, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {v4 as newId} from 'uuid';
import {kindAndTitleOf} from '~domain/documents/files';
import {transfersNoted} from '~redux/transfers';
import {selectHeld, selectHeldFile, uploadsChanged} from '~redux/uploads';
import {isUnfinished, selectUnsentUploads} from '~sync/files/uploadList';
import {confirmAction} from '~utils/notices';
import {pickFrom, tell, UNCONVERTED} from './picking';
import {useDevice} from './useDevice';

// A `form` is the params of the expense's form: `{receiptId, jobId, id}`.
export const useReceipts = () => {
  const device = useDevice();
  const {capture, store, view} = device;
  const navigation = useNavigation();

  const openForm = form =>
    navigation.navigate(
      'ExpenseForm',
      Object.fromEntries(Object.entries(form).filter(([, value]) => value)),
    );

  const keep = async (picked, form, account) => {
    const {file, unconverted} = await capture.prepare(picked, 'receipt');
    const {kind, title} = kindAndTitleOf(file, picked.name);
    await capture.holdReceipt(account, {
      id: form.receiptId,
      jobId: form.jobId,
      expenseId: form.id,
      title: kind === 'file' ? title : undefined,
      ...file,
    });
    if (unconverted) {
      tell('Kept as it is', [UNCONVERTED]);
    }
  };

  // Gives whether a file was picked.
  const pick = async (source, form) => {
    const {account} = store.getState();
    const purpose = {kind: 'receipt', form};
    const [picked] = await pickFrom(device, source, {many: false, purpose});
    if (picked) {
      await keep(picked, form, account);
    }
    return !!picked;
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
  };

  return {pick, keep, openForm, finish, offerUnfinished};
};

// A job that has gone since is left out.
const withLiveJob = ({jobId, ...typed} = {}, jobs) =>
  jobId === null || jobs.get(jobId) ? {...typed, jobId} : typed;

// For the expense's form: the `id` that its receipt will have, the `file` held under
// it, and what had been `typed` when the form last closed.
export const useReceiptInForm = givenId => {
  const {capture, commit, store, view} = useDevice();
  // A link may name a receipt that has been saved since.
  const [id] = useState(() =>
    selectHeldFile(store.getState(), givenId) ? givenId : newId(),
  );
  const [typed] = useState(() =>
    withLiveJob(
      selectHeld(store.getState(), id)?.typed,
      view.get().tables.jobs,
    ),
  );
  const latest = useRef(null);
  // Keystrokes that outrun the disk make one write. Saving reports a full disk.
  const keepTyped = useCallback(
    values => {
      latest.current = values;
      commit(
        state =>
          latest.current === values &&
          selectHeld(state, id) &&
          uploadsChanged({
            memberId: state.account.memberId,
            ids: [id],
            fields: {typed: values},
          }),
      ).catch(() => {});
    },
    [commit, id],
  );
  useEffect(() => {
    store.dispatch(transfersNoted({inForm: id}));
    return () => {
      store.dispatch(transfersNoted({inForm: null}));
    };
  }, [store, id]);
  return {
    id,
    file: useSelector(state => selectHeldFile(state, id)),
    typed,
    keepTyped,
    saveWith: capture.add,
    drop: () => capture.dropHeld(id),
  };
};
