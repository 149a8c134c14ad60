// The sign-in tokens, in the keychain.
import * as Keychain from 'react-native-keychain';

const ENTRY = {service: 'field-service.tokens'};

export const secrets = {
  read: async () => {
    const found = await Keychain.getGenericPassword(ENTRY);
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
