// A link from an email opens in a browser, even on a phone that has the app.
import {openPhoneApp} from '~native/phoneApp';
import {confirmAction} from '~utils/notices';

export const offerPhoneApp = async () => {
  const agreed =
    openPhoneApp &&
    (await confirmAction({
      title: 'Carry on in the app?',
      message: 'If it asks, sign in there with the same email and password.',
      action: 'Open the app',
      cancel: 'Stay here',
    }));
  if (agreed) {
    openPhoneApp();
  }
};
