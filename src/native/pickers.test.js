import {pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {getFSInfo, readFile} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {closeBehindCamera} from '../../testing/jest/closeBehindCamera';
import {
  cachedFile,
  clearCacheFolders,
  pictureAsset,
} from '../../testing/jest/phoneFiles';
import {fromCamera, fromFiles, fromLibrary, interruptedShot} from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: jest.requireActual('@react-native-documents/picker').errorCodes,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const purpose = {kind: 'photo'};
const contentOf = async picked => readFile(await picked.open());

beforeEach(() => {
  jest.clearAllMocks();
  clearCacheFolders();
});

test('pictures come as paths, whatever their addresses escape', async () => {
  const uri = pathToFileURL(cachedFile('two', 'bath #2 é.jpg')).href;
  launchImageLibrary.mockResolvedValueOnce({
    assets: [pictureAsset('one'), {uri, fileSize: 3}],
  });
  const picked = await fromLibrary({many: true});
  expect(await Promise.all(picked.map(contentOf))).toEqual(['one', 'two']);
  // `includeExtra` would make iOS ask for the whole library.
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 50,
    ...Platform.select({android: {assetRepresentationMode: 'current'}}),
  });
});

test('a picture that the library could not fetch from the cloud says so', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      Platform.select({
        ios: {uri: 'file:///tmp/none.jpg'},
        android: pictureAsset(''),
      }),
    ],
  });
  const [picked] = await fromLibrary({many: true});
  await expect(picked.open()).rejects.toThrow('needs a connection');
});

test('a cancel gives nothing, and is no failure', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect([
    await fromCamera({purpose}),
    await fromLibrary({}),
    await fromFiles({}),
  ]).toEqual([[], [], []]);
  pick.mockRejectedValueOnce({code: 'ASYNC_OP_IN_PROGRESS'});
  await expect(fromFiles({})).rejects.toEqual({code: 'ASYNC_OP_IN_PROGRESS'});
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', undefined],
])('the error code %s is told from a cancel', async (errorCode, code) => {
  launchCamera.mockResolvedValueOnce({errorCode});
  await expect(fromCamera({purpose})).rejects.toMatchObject({
    code,
    what: 'camera',
  });
  launchImageLibrary.mockResolvedValueOnce({errorCode});
  await expect(fromLibrary({})).rejects.toMatchObject({code, what: 'library'});
});

test('a full disk is reported before the camera opens', async () => {
  getFSInfo.mockResolvedValueOnce({freeSpace: 1000});
  await expect(fromCamera({purpose})).rejects.toThrow('This device is full');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a picked file is copied by the picker, and one that cannot be is named', async () => {
  const uri = Platform.select({
    ios: 'file:///tmp/Inbox/Permit%202.pdf',
    android:
      'content://com.android.providers.downloads.documents/document/msf%3A7',
  });
  pick.mockResolvedValueOnce([
    {uri, name: 'Permit 2.pdf', type: 'application/pdf', size: 4},
  ]);
  const [picked] = await fromFiles({many: true});
  expect(picked).toMatchObject({
    name: 'Permit 2.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 4,
  });
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: pathToFileURL(cachedFile('%PDF')).href},
  ]);
  expect(await contentOf(picked)).toBe('%PDF');
  expect(keepLocalCopy.mock.lastCall[0].files[0].uri).toBe(uri);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'error', copyError: 'No data'},
  ]);
  await expect(picked.open()).rejects.toThrow(
    'Permit 2.pdf could not be read.',
  );
});

if (Platform.OS === 'ios') {
  test.each([
    ['blocked', 'denied'],
    ['denied', 'denied'],
    ['unavailable', 'unavailable'],
  ])('a camera that is %s is never opened', async (answer, code) => {
    request.mockResolvedValueOnce(answer);
    await expect(fromCamera({purpose})).rejects.toMatchObject({code});
    expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
    expect(launchCamera).not.toHaveBeenCalled();
  });
}

test('only iOS asks for the camera, and a picture that came back is not offered again', async () => {
  let meanwhile;
  launchCamera.mockImplementationOnce(async () => {
    const assets = [pictureAsset('roof')];
    meanwhile = interruptedShot();
    return {assets};
  });
  const [picked] = await fromCamera({purpose});
  expect(request).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(await meanwhile).toBeNull();
  await picked.close();
  expect(await interruptedShot()).toBeNull();
});

test('a picture taken as the app was closed is offered until it is opened', async () => {
  pictureAsset('an older one');
  await closeBehindCamera('roof', () => fromCamera({purpose}));
  expect((await interruptedShot()).purpose).toEqual(purpose);
  expect(await contentOf((await interruptedShot()).picked)).toBe('roof');
  expect(await interruptedShot()).toBeNull();
});

test('a camera that took nothing as the app was closed leaves nothing to offer', async () => {
  pictureAsset('an older one');
  await closeBehindCamera('', () => fromCamera({purpose}));
  expect(await interruptedShot()).toBeNull();
});
