import {Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import Share from 'react-native-share';
import {storage} from '~native/storage';
import {newJob, newOwner} from '../../../testing/api';
import {openAppAs, phoneRig, press, see} from '../../../testing/jest/phoneApp';
import {bytesAt} from '../../../testing/jest/phoneFiles';
import {pdfText, pictureCount} from '../../../testing/pdfText';
import {plainPicture} from '../../../testing/pictures';
import {newDocument} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';

const rig = phoneRig();

test('with no server, the phone shares a report in the script that it fetched ahead', async () => {
  const owner = await newOwner(rig.site);
  const customer = await owner.post('/customers', {name: '김민수'});
  const {id: jobId} = await newJob(owner, {customerId: customer.id});
  await newDocument(
    owner,
    {jobId, caption: 'น้ำรั่ว'},
    await plainPicture('gray', 80, 60),
  );
  await owner.post('/documents', {
    jobId,
    kind: 'note',
    title: 'Care',
    body: 'Flush it yearly.',
  });
  await openAppAs(owner);
  await act(async () => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({url: `fieldservice://jobs/${jobId}/report`});
  });
  await see('Job report');
  const held = () => storage.getItem('fonts').then(JSON.parse);
  await act(() =>
    waitFor(async () => (await held())?.asked, 'the fonts', 60000),
  );
  expect(
    (await held()).fonts.every(({name}) => /^noto-sans-(kr|thai)/.test(name)),
  ).toBe(true);

  Share.open.mockClear();
  await rig.site.halt();
  try {
    await press('Choose all notes');
    await screen.findByLabelText('Choose no notes');
    await press('Share PDF');
    await act(() =>
      waitFor(() => Share.open.mock.lastCall, 'the share sheet', 60000),
    );
  } finally {
    await rig.site.resume();
  }
  const bytes = bytesAt(Share.open.mock.lastCall[0].url);
  expect(pdfText(bytes)).toMatch(/김민수[^]*Flush it yearly[^]*น้ำรั่ว/);
  expect(pictureCount(bytes)).toBe(1);
});
