// Hands over to the computer's own apps.
import {mailAddress, phoneAddress, textAddress} from '~utils/contactAddresses';

export const callNumber = async phone =>
  window.location.assign(phoneAddress(phone));
export const textNumber = async (phone, words) =>
  window.location.assign(textAddress(phone, words));
export const writeEmail = async email =>
  window.location.assign(mailAddress(email));
export const openWebPage = async url => {
  window.open(url, '_blank', 'noopener');
};

export const openSystemSettings = async () => {
  throw new Error('Change this in the site settings, beside the address bar.');
};
