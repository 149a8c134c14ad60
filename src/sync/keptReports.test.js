import {newMember, newOwner} from '../../testing/api';
import {signedInDevice} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

let site;
beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

test.each([
  ['signing out', ({phone}) => phone.account.signOut()],
  [
    'becoming a technician',
    ({owner, id}) => owner.patch(`/members/${id}`, {role: 'technician'}),
  ],
])('%s leaves no report on the device', async (_, loseAccess) => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  const phone = await signedInDevice(site, manager);
  const {officeApi, keptReports} = phone.session;
  const report = await officeApi.report(MARCH);
  await keptReports.keep(report);
  expect(await keptReports.read(MARCH)).toEqual(report);

  await loseAccess({phone, owner, id: manager.member.id});
  await waitFor(async () => !(await keptReports.read(MARCH)), 'it to go');
  // An answer that was still on its way.
  await keptReports.keep(report);
  expect(await keptReports.read(MARCH)).toBeNull();
  await phone.close();
});
