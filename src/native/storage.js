// Key-value storage: SQLite on a phone, IndexedDB in a browser.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Before Android 12, SQLite takes at most 999 keys in one statement.
const KEYS_AT_ONCE = 900;

const rows = createAsyncStorage('field-service');

const inParts = (keys, work) =>
  Promise.all(
    Array.from({length: Math.ceil(keys.length / KEYS_AT_ONCE)}, (_, part) =>
      work(keys.slice(part * KEYS_AT_ONCE, (part + 1) * KEYS_AT_ONCE)),
    ),
  );

export const storage = {
  getItem: key => rows.getItem(key),
  setItem: (key, value) => rows.setItem(key, value),
  setMany: entries => rows.setMany(entries),
  getAllKeys: () => rows.getAllKeys(),
  clear: () => rows.clear(),
  getMany: async keys =>
    Object.assign({}, ...(await inParts(keys, part => rows.getMany(part)))),
  removeMany: keys => inParts(keys, part => rows.removeMany(part)),
};
