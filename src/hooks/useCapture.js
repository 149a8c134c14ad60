// Adding photos, receipts and files, from any screen.
import {useNavigation} from '@react-navigation/native';
import {openSystemSettings} from '~native/links';
import {fromCamera, fromFiles, fromLibrary} from '~native/pickers';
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

export const useCapture = () => {
  const {capture, view, store} = useDevice();
  const navigation = useNavigation();

  const clockedInJobId = () => {
    const {timeEntries, jobs} = view.get().tables;
    const running = timeEntries
      .by('memberId', store.getState().account.memberId)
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

  // `place` is `{jobId}` or `{customerId}`. One bad file does not stop the rest.
  const addFrom = async (source, place) => {
    const picked = await pickFrom(source, {many: true});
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
    const job = view.get().tables.jobs.get(place.jobId);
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

  // Gives a stored file for a receipt, or nothing.
  const pickReceipt = async source => {
    const [picked] = await pickFrom(source, {many: false});
    const prepared = picked && (await capture.prepare(picked, 'receipt'));
    if (prepared?.unconverted) {
      tell('Kept as it is', [UNCONVERTED]);
    }
    return prepared?.file;
  };

  const takePhoto = async given => {
    const jobId = given ?? clockedInJobId();
    await (jobId
      ? addFrom('camera', {jobId})
      : navigation.navigate('PhotoJob'));
  };

  const takeReceipt = async (given, source = 'camera') => {
    const file = await pickReceipt(source);
    const jobId = given ?? clockedInJobId();
    if (file) {
      navigation.navigate('ExpenseForm', {...(jobId && {jobId}), ...file});
    }
  };

  return {takePhoto, takeReceipt, addFrom, pickReceipt};
};
