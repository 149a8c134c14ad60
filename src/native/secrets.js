// The sign-in tokens, in the keychain.
import * as Keychain from 'react-native-keychain';
import {isInBackground} from './appState';

const ENTRY = {service: 'field-service.tokens'};

// Android's keystore can lose the entry's key. Only a new sign-in mends that.
const UNREADABLE = ['E_INTERNAL_ERROR', 'E_AUTH_INVALIDATED'];

export const secrets = {
  read: async () => {
    const found = await Keychain.getGenericPassword(ENTRY).catch(error =>
      UNREADABLE.includes(error.code) ? false : Promise.reject(error),
    );
    // A locked phone may say the same, and nobody is to be signed out in their pocket.
    if (!found && isInBackground()) {
      throw new Error('Your sign-in cannot be read while the phone is locked.');
    }
    return found ? JSON.parse(found.password) : {};
  },
  write: async tokens => {
    const stored = await Keychain.setGenericPassword(
      'tokens',
      JSON.stringify(tokens),
      {
        ...ENTRY,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
    if (!stored) {
      throw new Error('This device could not store your sign-in.');
    }
  },
};
