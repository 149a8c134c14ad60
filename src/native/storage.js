// Key-value storage: SQLite on a phone, IndexedDB in a browser.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('field-service');
