// Opens the camera or a picker, and tells the user what went wrong with it.
import {openSystemSettings} from '~native/links';
import {fromCamera, fromFiles, fromLibrary} from '~native/pickers';
import {countOf} from '~utils/countOf';
import {askChoice, confirmAction, hideToast, showToast} from '~utils/notices';

const PICKERS = {camera: fromCamera, library: fromLibrary, files: fromFiles};

const EXPLANATIONS = {
  camera: 'Field Service needs the camera to take photos and receipts.',
  library: 'Field Service needs your photo library to add pictures from it.',
};

export const UNCONVERTED =
  'This device could not convert the picture, so the original is kept, without its location. It has no preview, and is left out of the job report.';

const headlineOf = ({code, what}) =>
  ({denied: `Allow the ${what} in Settings`, unavailable: 'No camera here'})[
    code
  ] ?? `The ${what} did not open`;

// Without the camera or the library, a file can still be picked.
export const pickFrom = async (device, source, {many, purpose}) => {
  const options = {
    many,
    purpose: {...purpose, memberId: device.store.getState().account.memberId},
    isAbandoned: () => device.session?.signal.aborted,
  };
  // The last file's "saved" must not be read as this one's.
  hideToast();
  try {
    return await PICKERS[source](options);
  } catch (error) {
    if (!error.what) {
      throw error;
    }
    const denied = error.code === 'denied';
    const choice = await askChoice({
      title: headlineOf(error),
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

// `flawed` lists `{fields, flaw}` of files that are not what they were picked as.
export const offerAsPlainFiles = async ({capture}, flawed) => {
  const many = flawed.length > 1;
  const agreed = await confirmAction({
    title: many ? 'Keep them as plain files?' : 'Keep it as a plain file?',
    message: flawed.map(({flaw}) => flaw).join('\n'),
    tone: 'warning',
    action: many ? 'Keep as files' : 'Keep as a file',
    cancel: 'Leave out',
  });
  if (agreed) {
    for (const {fields} of flawed) {
      await capture.add(fields);
    }
    showToast(`${countOf(flawed.length, 'file')} saved on this phone`);
  }
};

export const tell = (title, lines) =>
  askChoice({
    title,
    message: lines.join('\n'),
    tone: 'warning',
    choices: [],
    cancel: 'OK',
  });
