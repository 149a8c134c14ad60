// A browser has no keychain, so the tokens get a database of their own.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const vault = createAsyncStorage('field-service-tokens');

export const secrets = {
  read: async () => JSON.parse(await vault.getItem('tokens')) ?? {},
  write: tokens => vault.setItem('tokens', JSON.stringify(tokens)),
};
