import {storage} from './storage';

// As SQLite does before Android 12.
jest.mock('@react-native-async-storage/async-storage', () => {
  const rows = new Map();
  const limited = work => async keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return work(keys);
  };
  return {
    createAsyncStorage: () => ({
      setMany: async entries =>
        Object.entries(entries).forEach(entry => rows.set(...entry)),
      getAllKeys: async () => [...rows.keys()],
      getMany: limited(keys =>
        Object.fromEntries(keys.map(key => [key, rows.get(key)])),
      ),
      removeMany: limited(keys => keys.forEach(key => rows.delete(key))),
    }),
  };
});

test('thousands of rows can be read and removed at once', async () => {
  const keys = Array.from({length: 3000}, (_, row) => `row/${row}`);
  const entries = Object.fromEntries(keys.map(key => [key, key]));
  await storage.setMany(entries);
  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys.slice(1));
  expect(await storage.getAllKeys()).toEqual(['row/0']);
});
