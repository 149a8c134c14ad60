// A phone never clears an app's storage while the app is running.
export const askToKeepStorage = () => {};

export const storageWatch = {isLost: () => false, subscribe: () => () => {}};
