// Hands over to the phone's own apps. Each rejects when no app can take it.
import {Linking, Platform} from 'react-native';
import {mailAddress, phoneAddress, textAddress} from '~utils/contactAddresses';

const open = (address, failure) =>
  Linking.openURL(address).catch(cause => {
    throw new Error(failure, {cause});
  });

export const callNumber = phone =>
  open(phoneAddress(phone), 'This device cannot make calls.');
export const textNumber = (phone, words) =>
  open(
    textAddress(phone, words, Platform.OS === 'ios' ? '&' : '?'),
    'This device cannot send texts.',
  );
export const writeEmail = email =>
  open(mailAddress(email), 'This device has no mail app.');
export const openWebPage = url => open(url, 'This device has no browser.');
export const openSystemSettings = () => Linking.openSettings();
