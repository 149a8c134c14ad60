// Adding photos, receipts and files, from any screen.
import {useNavigation} from '@react-navigation/native';
import {v4 as newId} from 'uuid';
import {kindAndTitleOf} from '~domain/documents/files';
import {interruptedShot} from '~native/pickers';
import {resumeBatches, saveBatch} from '~sync/files/batches';
import {countOf} from '~utils/countOf';
import {hideToast, showingFailure, showToast} from '~utils/notices';
import {shortened} from '~utils/shortened';
import {offerAsPlainFiles, pickFrom, tell, UNCONVERTED} from './picking';
import {useDevice} from './useDevice';
import {useReceipts} from './useReceipts';

const showProgress = (number, count) =>
  showToast(`Saving ${number} of ${count}…`);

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

  const saySaved = (what, {jobId}, action) => {
    const job = !onJob && view.get().tables.jobs.get(jobId);
    const where = job ? `, in ${shortened(job.title)}` : '';
    showToast(`${what} saved on this phone${where}`, {action});
  };

  const saveShot = async (picked, place, taker) => {
    const {file, unconverted, flaw} = await capture.prepare(picked);
    const fields = {...kindAndTitleOf(file, picked.name), ...place, ...file};
    if (flaw) {
      await offerAsPlainFiles(device, [{fields, flaw}]);
      return;
    }
    const refusal = await capture.addOrHold(taker, fields);
    if (refusal) {
      tell('The photo is kept under Uploads', [refusal.message]);
      return;
    }
    const again = {
      label: 'Take another',
      onPress: () => showingFailure(() => addFrom('camera', place)),
    };
    saySaved(
      fields.kind === 'photo' ? 'Photo' : 'File',
      place,
      onJob ? undefined : again,
    );
    if (unconverted) {
      tell('Saved unconverted', [UNCONVERTED]);
    }
  };

  const wordsForLost = ({lost, place}) => {
    const {jobs, customers} = view.get().tables;
    const owner =
      jobs.get(place.jobId)?.title ?? customers.get(place.customerId)?.name;
    return [
      `The app closed while it was saving files${owner ? ` for ${shortened(owner)}` : ''}. Add the rest again.`,
      ...lost.map(({name}) => name).filter(Boolean),
    ];
  };

  const sayHowItWent = async outcome => {
    const {place, kinds, failures, flawed, lost, unconverted} = outcome;
    if (kinds.length) {
      const noun = kinds.includes('file') ? 'file' : 'photo';
      saySaved(countOf(kinds.length, noun), place);
    } else {
      hideToast();
    }
    if (flawed.length) {
      await showingFailure(() => offerAsPlainFiles(device, flawed));
    }
    const unsaved = failures.length + lost.length;
    const remarks = [
      ...(lost.length ? wordsForLost(outcome) : []),
      ...new Set(failures),
      ...(unconverted ? [UNCONVERTED] : []),
    ];
    if (remarks.length) {
      tell(
        unsaved ? `${countOf(unsaved, 'file')} not saved` : 'Saved unconverted',
        remarks,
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
    } else if (picked.length) {
      const outcome = await saveBatch(device, picked, place, showProgress);
      if (outcome) {
        sayHowItWent(outcome);
      }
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

  // Picks up what was being added when the app last closed. Gives whether a form opened.
  const resume = async () => {
    (await resumeBatches(device, showProgress)).forEach(sayHowItWent);
    const {purpose, picked} = (await interruptedShot()) ?? {};
    if (purpose?.memberId !== account().memberId) {
      return receipts.offerUnfinished();
    }
    if (purpose.kind === 'photo') {
      await saveShot(picked, purpose.place, account());
      return false;
    }
    const kept = await receipts.keep(picked, purpose.form, account());
    if (kept) {
      receipts.openForm(purpose.form);
    }
    return kept;
  };

  return {takePhoto, takeReceipt, addFrom, resume};
};
