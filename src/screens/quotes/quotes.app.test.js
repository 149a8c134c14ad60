import {Linking} from 'react-native';
import {act} from '@testing-library/react-native';
import {newJob, newOwner} from '../../../testing/api';
import {
  fill,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {sentQuote} from '../../../testing/quotes';
import {waitFor} from '../../../testing/waitFor';

const rig = phoneRig();

test('a revision starts as a copy, and replaces its quote once it is sent', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const {id} = await sentQuote(owner, job.id, {depositPct: 30});
  await owner.post(`/quotes/${id}/decline`, {reason: 'Too dear'});
  await openAppAs(owner);
  await act(async () => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({url: `fieldservice://quotes/${id}`});
  });

  await see('Too dear');
  await press('Revise');
  await fill('Discount', '10');
  await press('Mark sent');
  await see('Send for $1,041.75?');
  await press('Mark sent');

  await act(() =>
    waitFor(async () => (await owner.get(`/quotes/${id}`)).replacedAt),
  );
  await see('This replaces Q-0001.');
  await see(/^\$312\.53 \(30%\) is due/);
});
