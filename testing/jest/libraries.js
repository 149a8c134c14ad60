// Replaces the native half of each library: with its own mock where it ships
// one, and otherwise with a stand-in from standIns/.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import '../../node_modules/@react-native-documents/picker/jest/build/jest/setup';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(async () => null),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@bam.tech/react-native-image-resizer', () =>
  require('./standIns/imageResizer'),
);
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./standIns/fileSystem'),
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('./standIns/Modal'),
);
jest.mock('react-native-iap', () => require('./standIns/inAppPurchases'));
jest.mock('react-native-keychain', () => require('./standIns/keychain'));
jest.mock('react-native-maps', () => require('./standIns/maps'));

jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
// A test sets API_URL or GOOGLE_MAPS_API_KEY on this object.
jest.mock('react-native-config', () => ({}));
// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));
// A test answers for the user with mockResolvedValueOnce({assets: [...]}).
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

// Android's dialogs are answered with @react-native-community/datetimepicker/jest,
// which leaves their four native modules to us.
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({open: jest.fn(), dismiss: jest.fn()}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({open: jest.fn(), dismiss: jest.fn()}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({open: jest.fn(), dismiss: jest.fn()}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({open: jest.fn(), dismiss: jest.fn()}),
);
