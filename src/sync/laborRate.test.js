// Two people change the labor rate, and the one that lost is put back.
import {noticeWords, putBackSteps} from '~utils/replacedValues';
import {updateStep} from '~utils/steps';
import {newMember, newOwner} from '../../testing/api';
import {
  makeHardware,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';

let site;
let phone;
beforeAll(async () => {
  site = await startServerProcess({startAt: '2027-02-09T20:00:00Z'});
});
afterEach(() => phone.close());
afterAll(() => site.stop());

test.each([
  ['owner', '2027-02-01', '500.00'],
  ['manager', '2027-02-05', '450.00'],
])(
  "the %s's rate is put back from its own day",
  async (loser, ownersDay, labor) => {
    const owner = await newOwner(site);
    await owner.post('/time-entries', {
      startAt: '2027-02-02T14:00:00Z',
      endAt: '2027-02-03T00:00:00Z',
    });
    const manager = await newMember(site, owner, 'manager');
    const hardware = makeHardware(site);
    phone = await signedInDevice(site, manager, hardware);
    await synced(phone);
    hardware.setOnline(false);
    const edits = [
      () =>
        owner.patch('/business', {
          laborCostPerHour: 50,
          laborRateFrom: ownersDay,
        }),
      () =>
        phone.outbox.save(
          updateStep('business', manager.member.businessId, {
            laborCostPerHour: '45',
            laborRateFrom: '2027-02-01',
          }),
        ),
    ];
    for (const edit of loser === 'owner' ? edits : edits.reverse()) {
      await edit();
      // Longer than the two clocks can differ by.
      const since = Date.parse(phone.now());
      await waitFor(
        () => Date.parse(phone.now()) > since + 300,
        'a moment to pass',
      );
    }
    hardware.setOnline(true);
    await synced(phone);

    const [notice] = tablesOf(phone).replacedValues.by(
      'memberId',
      manager.member.id,
    );
    expect(notice.loserId).toBe({owner, manager}[loser].member.id);
    expect(noticeWords(notice, tablesOf(phone)).mayPutBack).toBe(true);
    await phone.outbox.save(putBackSteps(notice, tablesOf(phone)));
    await synced(phone);
    const report = await owner.get('/reports?from=2027-02-01&to=2027-02-28');
    expect(report.labor).toBe(labor);
  },
);
