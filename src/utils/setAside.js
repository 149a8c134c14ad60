// Why a write is set aside when nothing is wrong with what the user typed.

export const APP_OUTDATED = {
  code: 'app_outdated',
  message:
    'A newer version of the app saved this. Update the app, and it is sent by itself.',
};
export const CANNOT_RUN = {
  code: 'cannot_run',
  message:
    'The app could not apply this change, so your screens leave it out. Retry sends it to the server as it is.',
};

export const isFault = ({code}) =>
  [APP_OUTDATED.code, CANNOT_RUN.code, 'server_error'].includes(code);
