// Adding photos, receipts and files, from any screen.
import {useNavigation} from '@react-navigation/native';
import {v4 as newId} from 'uuid';
import {kindAndTitleOf} from '~domain/documents/files';
import {interruptedShot} from '~native/pickers';
import {countOf} from '~utils/countOf';
import {hideToast, showingFailure, showToast} from '~utils/notices';
import {shortened} from '~utils/shortened';
import {pickFrom, tell, UNCONVERTED} from './picking';
import {useDevice} from './useDevice';
import {useReceipts} from './useReceipts';

// `onJob` is true where the job and its Photo button are on screen.
export const useCapture = ({onJob} = {}) => {
  const device = useDevice();
  const {capture, view, store} = device;
  const navigation = useNavigation();
  const receipts = useReceipts();

  const account = () => store.getState().account;

  const clockedInJobId = () => {
    const {timeEntries, jobs} = view.get().tables;
    const running = timeEntries
      .by('memberId', account().memberId)
      .find(entry => !entry.endAt);
    return jobs.get(running?.jobId)?.id;
  };

  const prepare = async (picked, place) => {
    const {file, unconverted} = await capture.prepare(picked);
    const fields = {...kindAndTitleOf(file, picked.name), ...place, ...file};
    return {fields, unconverted};
  };

  const saySaved = (what, {jobId}, action) => {
    const job = !onJob && view.get().tables.jobs.get(jobId);
    const where = job ? `, in ${shortened(job.title)}` : '';
    showToast(`${what} saved on this phone${where}`, {action});
  };

  const saveShot = async (picked, place, taker) => {
    const {fields, unconverted} = await prepare(picked, place);
    const refusal = await capture.addOrHold(taker, fields);
    if (refusal) {
      tell('The photo is kept under Uploads', [refusal.message]);
      return;
    }
    const again = {
      label: 'Take another',
      onPress: () => showingFailure(() => addFrom('camera', place)),
    };
    saySaved('Photo', place, onJob ? undefined : again);
    if (unconverted) {
      tell('Saved as it is', [UNCONVERTED]);
    }
  };

  // One bad file does not stop the rest.
  const saveAll = async (picked, place) => {
    const remarks = new Set();
    const kinds = [];
    for (const [index, each] of picked.entries()) {
      showToast(`Saving ${index + 1} of ${picked.length}…`);
      try {
        const {fields, unconverted} = await prepare(each, place);
        await capture.add(fields);
        kinds.push(fields.kind);
        if (unconverted) {
          remarks.add(UNCONVERTED);
        }
      } catch (error) {
        remarks.add(error.message);
      }
    }
    if (kinds.length) {
      const noun = kinds.includes('file') ? 'file' : 'photo';
      saySaved(countOf(kinds.length, noun), place);
    } else {
      hideToast();
    }
    if (remarks.size) {
      const unsaved = picked.length - kinds.length;
      tell(
        unsaved ? `${countOf(unsaved, 'file')} not saved` : 'Saved as it is',
        [...remarks],
      );
    }
  };

  // `place` is `{jobId}` or `{customerId}`. Gives whether anything was picked.
  const addFrom = async (source, place) => {
    const taker = account();
    const purpose = {kind: 'photo', place};
    const picked = await pickFrom(device, source, {many: true, purpose});
    // With no camera the user may have picked files, and those have names.
    if (source === 'camera' && picked.length === 1 && !picked[0].name) {
      await saveShot(picked[0], place, taker).catch(error => {
        tell('The photo was not saved', [error.message]);
      });
    } else {
      await saveAll(picked, place);
    }
    return picked.length > 0;
  };

  const takePhoto = async given => {
    const jobId = given ?? clockedInJobId();
    await (jobId
      ? addFrom('camera', {jobId})
      : navigation.navigate('PhotoJob'));
  };

  // A `jobId` of null means no job, even while clocked in on one.
  const takeReceipt = async (jobId = clockedInJobId(), source = 'camera') => {
    const form = {receiptId: newId(), jobId};
    if (await receipts.pick(source, form)) {
      receipts.openForm(form);
    }
  };

  // Picks up what was being added when the app last closed.
  const resume = async () => {
    const {purpose, picked} = (await interruptedShot()) ?? {};
    if (purpose?.memberId !== account().memberId) {
      await receipts.offerUnfinished();
    } else if (purpose.kind === 'photo') {
      await saveShot(picked, purpose.place, account());
    } else {
      await receipts.keep(picked, purpose.form, account());
      receipts.openForm(purpose.form);
    }
  };

  return {takePhoto, takeReceipt, addFrom, resume};
};
