import {pathToFileURL} from 'node:url';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {newOwner} from '../../../testing/api';
import {openAppAs, phoneRig, press, see} from '../../../testing/jest/phoneApp';
import {cachedFile, PhoneFormData} from '../../../testing/jest/phoneFiles';

const rig = phoneRig();

const NodeFormData = FormData;
beforeAll(() => {
  global.FormData = PhoneFormData;
});
afterAll(() => {
  global.FormData = NodeFormData;
});

test('a phone imports an old invoice, after the question about its dates', async () => {
  const owner = await newOwner(rig.site);
  await openAppAs(owner);
  const path = cachedFile(
    'Invoice,Client,Date,Balance\n1990,Zoë Moss,04/03/2026,80',
  );
  pick.mockResolvedValueOnce([
    {uri: 'content://7', name: 'Owed é.csv', size: 57},
  ]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: pathToFileURL(path).href},
  ]);

  await press('Import a spreadsheet');
  await press('Unpaid invoices', 'radio');
  await press('Choose a file');
  await press('Day first');
  await press('Import 1 invoice');
  await see('1990 · Earlier work');

  const {items} = await owner.get('/invoices');
  expect(items).toMatchObject([{issueDate: '2026-03-04', balance: '80.00'}]);
  expect((await owner.get('/imports')).items[0].fileName).toBe('Owed é.csv');
});
