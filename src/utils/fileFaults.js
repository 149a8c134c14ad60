// What can go wrong with a device's camera and disk, in the user's words.

export const diskFull = () =>
  new Error(
    'This device is full, so the file was not saved. Free some space and try again.',
  );

// `code` is 'denied', 'unavailable' or nothing, and `what` is 'camera' or 'library'.
export const pickerFault = (code, what) =>
  Object.assign(new Error(`The ${what} could not be opened.`), {code, what});
