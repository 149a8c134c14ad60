// Adding photos, receipts and files, from any screen.
import {useNavigation} from '@react-navigation/native';
import {openSystemSettings} from '~native/links';
import {
  fromCamera,
  fromFiles,
  fromLibrary,
  interruptedShot,
} from '~native/pickers';
import {countOf} from '~utils/countOf';
import {askChoice, showingFailure, showToast} from '~utils/notices';
import {useDevice} from './useDevice';

const PICKERS = {camera: fromCamera, library: fromLibrary, files: fromFiles};
const TITLE_LENGTH = 255;

const EXPLANATIONS = {
  camera: 'Field Service needs the camera to take photos and receipts.',
  library: 'Field Service needs your photo library to add pictures from it.',
};

const UNCONVERTED =
  'This device could not convert the picture, so the original is kept as it is, with any location in it.';

// Without the camera or the library, a file can still be picked.
const pickFrom = async (source, options) => {
  try {
    return await PICKERS[source](options);
  } catch (error) {
    if (!error.what || !error.code) {
      throw error;
    }
    const denied = error.code === 'denied';
    const choice = await askChoice({
      title: denied ? `Allow the ${error.what} in Settings` : 'No camera here',
      message: `${denied ? `${EXPLANATIONS[error.what]} ` : ''}You can still pick a file.`,
      choices: [
        denied && {label: 'Open Settings', value: 'settings'},
        {label: 'Pick a file', value: 'files', variant: 'outline'},
      ].filter(Boolean),
    });
    if (choice === 'settings') {
      await openSystemSettings();
    }
    return choice === 'files' ? fromFiles(options) : [];
  }
};

const tell = (title, lines) =>
  askChoice({
    title,
    message: lines.join('\n'),
    tone: 'warning',
    choices: [],
    cancel: 'OK',
  });

// `namesJob` is false where the job is on screen, and need not be named.
export const useCapture = ({namesJob = true} = {}) => {
  const {capture, view, store} = useDevice();
  const navigation = useNavigation();

  const memberId = () => store.getState().account.memberId;

  const clockedInJobId = () => {
    const {timeEntries, jobs} = view.get().tables;
    const running = timeEntries
      .by('memberId', memberId())
      .find(entry => !entry.endAt);
    return jobs.get(running?.jobId)?.id;
  };

  const saveOne = async (picked, place) => {
    const {file, unconverted} = await capture.prepare(picked);
    const kind = file.mimeType.startsWith('image/') ? 'photo' : 'file';
    // A converted picture's old extension would be wrong.
    const name =
      kind === 'photo' ? picked.name?.replace(/\.\w+$/, '') : picked.name;
    await capture.add({
      kind,
      title: name?.slice(-TITLE_LENGTH),
      ...place,
      ...file,
    });
    return unconverted;
  };

  // One bad file does not stop the rest. Gives how many were saved.
  const saveAll = async (picked, source, place) => {
    const remarks = new Set();
    let saved = 0;
    for (const [index, each] of picked.entries()) {
      if (picked.length > 1) {
        showToast(`Saving ${index + 1} of ${picked.length}…`);
      }
      try {
        if (await saveOne(each, place)) {
          remarks.add(UNCONVERTED);
        }
        saved += 1;
      } catch (error) {
        remarks.add(error.message);
      }
    }
    const job = namesJob && view.get().tables.jobs.get(place.jobId);
    const what = source === 'camera' ? 'Photo' : countOf(saved, 'file');
    const again = {
      label: 'Take another',
      onPress: () => showingFailure(() => addFrom(source, place)),
    };
    if (saved) {
      showToast(
        `${what} saved on this phone${job ? `, in ${job.title}` : ''}`,
        {
          action: source === 'camera' ? again : undefined,
        },
      );
    }
    if (remarks.size) {
      const unsaved = picked.length - saved;
      tell(
        unsaved ? `${countOf(unsaved, 'file')} not saved` : 'Saved as it is',
        [...remarks],
      );
    }
    return saved;
  };

  // `place` is `{jobId}` or `{customerId}`.
  const addFrom = async (source, place) => {
    const errand = {kind: 'photo', memberId: memberId(), place};
    return saveAll(await pickFrom(source, {many: true, errand}), source, place);
  };

  const keepReceipt = async picked => {
    const {file, unconverted} = await capture.prepare(picked, 'receipt');
    if (unconverted) {
      tell('Kept as it is', [UNCONVERTED]);
    }
    return file;
  };

  // Gives a stored file, or nothing. `form` is the params of the expense's form.
  const pickReceipt = async (source, form) => {
    const errand = {kind: 'receipt', memberId: memberId(), form};
    const [picked] = await pickFrom(source, {many: false, errand});
    return picked && keepReceipt(picked);
  };

  const takePhoto = async given => {
    const jobId = given ?? clockedInJobId();
    await (jobId
      ? addFrom('camera', {jobId})
      : navigation.navigate('PhotoJob'));
  };

  // A `jobId` of null means no job, even while clocked in on one.
  const takeReceipt = async (jobId = clockedInJobId(), source = 'camera') => {
    const form = jobId ? {jobId} : {};
    const file = await pickReceipt(source, form);
    if (file) {
      navigation.navigate('ExpenseForm', {...form, ...file});
    }
  };

  const resumeShot = async () => {
    const {errand, picked} = (await interruptedShot()) ?? {};
    if (errand?.memberId !== memberId()) {
      return;
    }
    if (errand.kind === 'photo') {
      await saveAll([picked], 'camera', errand.place);
    } else {
      const file = await keepReceipt(picked);
      navigation.navigate('ExpenseForm', {...errand.form, ...file});
    }
  };

  return {takePhoto, takeReceipt, addFrom, pickReceipt, resumeShot};
};
