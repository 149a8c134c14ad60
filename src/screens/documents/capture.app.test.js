// Capture through the real screens, as iOS and as Android, against a real server.
import {Buffer} from 'node:buffer';
import {randomBytes} from 'node:crypto';
import {Linking, Platform} from 'react-native';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {exists, hash} from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {act, screen} from '@testing-library/react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {pathOfUri} from '~native/paths';
import {openScreen} from '~routes/navigation';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {closeBehindCamera} from '../../../testing/jest/closeBehindCamera';
import {
  closeApp,
  fill,
  openApp,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {
  clearCacheFolders,
  PhoneFormData,
  pictureAsset,
  snapshotOfTemporaryFiles,
} from '../../../testing/jest/phoneFiles';
import {fetchFile} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const NodeFormData = FormData;
beforeAll(() => {
  global.FormData = PhoneFormData;
});
afterAll(() => {
  global.FormData = NodeFormData;
});

const rig = phoneRig();
let owner, technician, job, picture;

beforeEach(async () => {
  owner = await newOwner(rig.site);
  technician = await newMember(rig.site, owner, 'technician');
  job = await newJob(owner, {assigneeIds: [technician.member.id]});
  picture = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(5000)]);
});

const openDocuments = () =>
  act(async () => openScreen('Job', {id: job.id, tab: 'documents'}));
const aimCamera = () =>
  launchCamera.mockImplementationOnce(async () => ({
    assets: [pictureAsset(picture)],
  }));
const reopenApp = async between => {
  await closeApp();
  between?.();
  openApp();
  await screen.findAllByText('Dashboard', {includeHiddenElements: true});
};
const listed = async path => (await owner.get(path)).items;
const arrival = async () => {
  const [document, ...others] = await waitFor(async () => {
    const documents = await listed('/documents');
    return documents[0]?.uploadState === 'uploaded' && documents;
  });
  expect([(await fetchFile(owner, document.id)).body, others]).toEqual([
    picture,
    [],
  ]);
  return document;
};

test('an offline receipt outlives a kill and a cleared cache folder, and uploads on reconnecting', async () => {
  await openAppAs(technician);
  await openDocuments();
  await rig.site.halt();
  try {
    aimCamera();
    await press('Receipt');
    await fill('Amount', '42.10');
    await press('Fuel', 'radio');
    await press('Save receipt');
    await see('Pending');
    await reopenApp(clearCacheFolders);
    await openDocuments();
    expect(
      await screen.findByRole('button', {name: 'Fuel · $42.10'}),
    ).toHaveTextContent(/^Receipt.*Pending$/);
  } finally {
    await rig.site.resume();
  }
  NetInfo.addEventListener.mock.lastCall[0]({isConnected: true});
  await see('Uploaded · on this phone');
  const {id} = await arrival();
  expect(await listed('/expenses')).toMatchObject([
    {amount: '42.10', category: 'fuel', jobId: job.id, documentId: id},
  ]);

  await press('Costs', 'tab');
  await press('$42.10');
  await press(/^Job\b/);
  await press(/^No job/, 'radio');
  await press('Save expense');
  await waitFor(async () => !(await owner.get(`/documents/${id}`)).jobId);
  await press('Expense');
  await screen.findByRole('radio', {name: 'Fuel', checked: true});
});

test('an unsaved receipt outlives a kill with what was typed, and goes only when it is discarded', async () => {
  await openAppAs(technician);
  await openDocuments();
  aimCamera();
  await press('Receipt');
  await see('New receipt');
  await reopenApp(clearCacheFolders);
  await press('Later');
  await openDocuments();
  await press('1 receipt to finish');
  await press('Finish');
  await fill('Amount', '42,10');
  await press('Fuel', 'radio');
  await reopenApp();
  await press('Finish it');
  await screen.findByDisplayValue('42.10');
  await press('Save receipt');
  const {id} = await arrival();
  expect(await listed('/expenses')).toMatchObject([
    {amount: '42.10', category: 'fuel', jobId: job.id, documentId: id},
  ]);

  await openDocuments();
  aimCamera();
  await press('Receipt');
  await see('New receipt');
  await press('Cancel');
  await see(/its photo or file goes too/);
  await press('Discard');
  await screen.findByRole('tab', {name: 'Documents'});
  await act(async () => openScreen('Uploads'));
  await see('Everything is uploaded');
});

// Holds up the resizer at its `nth` call from now, and gives the way to let it go on.
const stallResizer = (nth = 1) => {
  const resize = ImageResizer.createResizedImage.getMockImplementation();
  const stall = {reached: false};
  const released = new Promise(resolve => (stall.release = resolve));
  for (let call = 1; call <= nth; call += 1) {
    ImageResizer.createResizedImage.mockImplementationOnce(async (...given) => {
      if (call === nth) {
        stall.reached = true;
        await released;
      }
      return resize(...given);
    });
  }
  return stall;
};

test('Save waits for a receipt that is still being prepared, so the cost is booked once and with it', async () => {
  await openAppAs(technician);
  await act(async () => openScreen('ExpenseForm', {jobId: job.id}));
  await fill('Amount', '42.10');
  aimCamera();
  const stall = stallResizer();
  await press('Add receipt');
  await waitFor(() => stall.reached);
  await press('Save expense');
  stall.release();
  await see('Saved on this phone');
  const {id} = await arrival();
  expect(await listed('/expenses')).toMatchObject([
    {amount: '42.10', documentId: id},
  ]);
  await reopenApp();
  await screen.findByRole('button', {name: 'Sync: up to date'});
  expect(screen.queryByText(/^Finish your/)).toBeNull();
});

test('pictures that were left when the app closed are saved at the next start, and any that are gone are told of', async () => {
  await openAppAs(technician);
  await openDocuments();
  const assets = [1, 2, 3, 4].map(mark =>
    pictureAsset(Buffer.concat([picture, Buffer.from([mark])])),
  );
  launchImageLibrary.mockResolvedValueOnce({assets});
  // Each picture is resized twice: once more for its thumbnail.
  const stall = stallResizer(3);
  await press('More');
  await press(/library/i);
  await see('Saving 2 of 4…');
  await waitFor(() => stall.reached);
  await closeApp();
  stall.release();
  // The second picture's temporary file goes with it.
  await waitFor(async () => !(await exists(pathOfUri(assets[1].uri))));
  openApp();
  await see('1 file not saved');
  await see(/closed while it was saving files for Water heater swap/);
  await press('OK');
  await waitFor(async () => {
    const documents = await listed('/documents');
    return documents.filter(each => each.storageKey).length === 3;
  });
  await reopenApp();
  await screen.findByRole('button', {name: 'Sync: up to date'});
  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(await listed('/documents')).toHaveLength(3);
});

test('a denied camera is explained with a way to Settings, and a file can still be picked', async () => {
  const pressDenied = async () => {
    Platform.select({
      ios: () => request.mockResolvedValueOnce('blocked'),
      android: () =>
        launchCamera.mockResolvedValueOnce({errorCode: 'permission'}),
    })();
    await press('Photo');
    await see('Allow the camera in Settings');
  };
  await openAppAs(technician);
  await openDocuments();
  await pressDenied();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await pressDenied();
  pick.mockResolvedValueOnce([{uri: 'content://drive/7', name: 'Roof.jpeg'}]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: pictureAsset(picture).uri},
  ]);
  await press('Pick a file');
  expect(await arrival()).toMatchObject({kind: 'photo', title: 'Roof'});
});

test('away from a job, a photo goes to the job that the user picks', async () => {
  await openAppAs(owner);
  aimCamera();
  await press('Photo');
  await see('Which job?');
  await press(/^Water heater swap/);
  expect((await arrival()).jobId).toBe(job.id);
});

test('while clocked in, a photo goes to that job with no question', async () => {
  await technician.post('/time-entries', {jobId: job.id, startAt: new Date()});
  await openAppAs(technician);
  aimCamera();
  await press('Photo');
  await see('Photo saved on this phone, in Water heater swap');
  expect((await arrival()).jobId).toBe(job.id);
});

test('a photo is rescued when the app is killed while it is being resized', async () => {
  await openAppAs(technician);
  await openDocuments();
  aimCamera();
  let asAtTheKill;
  ImageResizer.createResizedImage.mockImplementationOnce(() => {
    asAtTheKill = snapshotOfTemporaryFiles();
    return Promise.reject(new Error('Killed'));
  });
  // Or the picture would be stored as it is.
  hash.mockRejectedValueOnce(new Error('Killed'));
  await press('Photo');
  await see('The photo was not saved');
  await press('OK');
  await reopenApp(asAtTheKill);
  expect((await arrival()).jobId).toBe(job.id);
});

if (Platform.OS === 'android') {
  test.each(['Photo', 'Receipt'])(
    'a %s is rescued when Android closes the app behind the camera',
    async name => {
      await openAppAs(technician);
      await openDocuments();
      await closeBehindCamera(picture, () => press(name));
      await reopenApp();
      if (name === 'Receipt') {
        await fill('Amount', '5');
        await press('Save receipt');
      }
      expect(await arrival()).toMatchObject({
        kind: name.toLowerCase(),
        jobId: job.id,
      });
    },
  );

  test('an amount typed before Android closes the app behind the camera comes back with the receipt, once', async () => {
    await openAppAs(technician);
    await act(async () => openScreen('ExpenseForm', {jobId: job.id}));
    await fill('Amount', '42.10');
    await closeBehindCamera(picture, () => press('Add receipt'));
    await reopenApp();
    await screen.findByDisplayValue('42.10');
    await press('Save receipt');
    await arrival();
    await act(async () => openScreen('ExpenseForm', {jobId: job.id}));
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('a photo shows once when Android closes only the screens behind the camera', async () => {
    await openAppAs(technician);
    await openDocuments();
    let shoot;
    launchCamera.mockImplementationOnce(
      () => new Promise(resolve => (shoot = resolve)),
    );
    await press('Photo');
    await waitFor(() => shoot);
    await reopenApp();
    shoot({assets: [pictureAsset(picture)]});
    await see('Photo saved on this phone, in Water heater swap');
    expect((await arrival()).jobId).toBe(job.id);
  });
}
