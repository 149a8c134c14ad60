import {Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {newOwner, sentInvoice} from '../../../testing/api';
import {openAppAs, phoneRig, press, see} from '../../../testing/jest/phoneApp';
import {phoneFaults} from '../../../testing/jest/phoneFaults';
import {contractOn, jobWithEmail} from '../../../testing/reminders';
import {waitFor} from '../../../testing/waitFor';

const rig = phoneRig();

const open = link =>
  act(async () => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({url: `fieldservice://${link}`});
  });

test('an invoice is repeated from its own day, and shows in what will go next', async () => {
  const owner = await newOwner(rig.site);
  const job = await jobWithEmail(owner, 'Dana Ruiz');
  const {id} = await sentInvoice(owner, job.id, 45, {issueDate: '2090-01-31'});
  await openAppAs(owner);
  await open(`jobs/${job.id}/repeating-invoice?invoiceId=${id}`);
  await see('Next on Feb 28, 2090, then Mar 31, 2090.');
  await press('Save');

  const saved = async () => (await owner.get('/repeating-invoices')).items[0];
  await act(() => waitFor(saved));
  expect(await saved()).toMatchObject({nextOn: '2090-02-28', total: '45.00'});
  await open('going-next');
  await see('Monthly invoice of $45.00, as a draft');
});

test.each([
  [
    'their repeating invoice is deleted',
    (owner, _job, id) => owner.delete(`/repeating-invoices/${id}`),
  ],
  [
    'its job is cancelled',
    (owner, job) => owner.patch(`/jobs/${job.id}`, {status: 'cancelled'}),
  ],
])(
  'an archived customer is shown as still billed until %s',
  async (_name, end) => {
    const owner = await newOwner(rig.site);
    const job = await jobWithEmail(owner, 'Dana Ruiz');
    const {id} = await contractOn(owner, job, {startsOn: '2090-01-31'});
    await owner.patch(`/customers/${job.customerId}`, {archived: true});
    await openAppAs(owner);
    await open(`customers/${job.customerId}`);
    await see(/a repeating invoice still bills them/);
    await act(() => end(owner, job, id));
    await see('This customer is archived.');
  },
);

test('Remind lists an overdue invoice, with nothing that a phone would refuse', async () => {
  const owner = await newOwner(rig.site);
  const job = await jobWithEmail(owner, 'Dana Ruiz');
  await sentInvoice(owner, job.id, 45, {issueDate: '2025-01-31'});
  await openAppAs(owner);
  await open('remind');
  await see('Email 1 customer');
  await see('INV-0001');
  expect(phoneFaults(screen.toJSON())).toEqual([]);
});
