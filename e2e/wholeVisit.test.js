import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {button, input, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {newCrew, THIS_MORNING} from '../testing/crew.js';
import {pictureFile, tapAndChoose} from '../testing/documentScreens.js';
import {mailsTo} from '../testing/mailbox.js';
import {pdfText} from '../testing/pdfText.js';
import {plainPicture} from '../testing/pictures.js';
import {fetchFile} from '../testing/uploads.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: THIS_MORNING});

const tab = (page, name) => page.getByRole('tab', {name, exact: true}).tap();
const checkbox = (page, name) =>
  page.getByRole('checkbox', {name}).filter({visible: true});
const tap = (page, name) =>
  button(page, name).filter({visible: true}).last().tap();

const signByFinger = async page => {
  const pad = page.getByTestId('signature-pad');
  await pad.scrollIntoViewIfNeeded();
  const {x, y} = await pad.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step < 12; step += 1) {
    const point = {x: x + 40 + step * 20, y: y + (step % 2 ? 30 : 90)};
    await touch(step ? 'touchMove' : 'touchStart', point);
  }
  await touch('touchEnd');
  await devTools.detach();
};

const photograph = async (page, colour, label) => {
  await tab(page, 'Documents');
  await tapAndChoose(
    page,
    button(page, 'Photo').first(),
    pictureFile(await plainPicture(colour)),
  );
  await see(page, 'Photo saved');
  await button(page, /^Photo, (?!.*Before)/).tap();
  await checkbox(page, label).tap();
  await tap(page, 'Close');
  await tab(page, 'Overview');
};

test('a technician records a whole visit with no signal, and the office completes it and emails the report', async () => {
  const {owner, ann, book} = await newCrew(rig.site);
  const {jobId} = await book('Water heater swap', ann, '09:00');
  const {customerId} = await owner.get(`/jobs/${jobId}`);
  await owner.patch(`/customers/${customerId}`, {email: 'dana@example.test'});
  const valve = await owner.post('/price-items', {
    name: 'Relief valve',
    unitPrice: 48,
  });
  await owner.post('/checklist-templates', {
    name: 'Heater',
    items: 'Drain the tank\nCheck the flue',
  });
  const listed = async path =>
    (await owner.get(`${path}?jobId=${jobId}`)).items;

  const office = await rig.openAs(owner, {screen: 'tabletOnSide'});
  await office.goto(`jobs/${jobId}`);
  await tap(office, 'Add a site contact or notes');
  await input(office, 'Contact on site').fill('Sam Okafor');
  await input(office, "Contact's phone").fill('212 555 0177');
  await input(office, 'Notes for the crew').fill('Lockbox 4471');
  await tap(office, 'Save');
  await tap(office, 'Checklist');
  await tap(office, 'Heater');
  await tap(office, 'Add');
  await waitFor(async () => (await listed('/checklist-items')).length === 2);

  const phone = await rig.openAs(ann);
  await see(phone, 'Lockbox 4471');
  await phone.context().setOffline(true);
  await tap(phone, 'Clock in');
  await phone
    .getByRole('group', {name: 'Your visit'})
    .getByText('Water heater swap')
    .tap();
  await see(phone, '(212) 555-0177');
  await photograph(phone, 'sienna', 'Before');
  await checkbox(phone, /Drain the tank/).tap();
  await see(phone, '1 of 2 done');
  await photograph(phone, 'teal', 'After');
  await tap(phone, 'Back');

  await tap(phone, 'Clock out');
  await tap(phone, 'Work done');
  await see(phone, '1 not ticked');
  await input(phone, 'Note').fill('Lit and tested.');
  await tap(phone, 'Add part');
  await input(phone, 'Part').fill('valve');
  await tap(phone, 'Relief valve');
  await input(phone, 'Quantity').fill('2');
  await tap(phone, 'Add');
  await tap(phone, 'Get a signature');
  await see(phone, 'Parts: 2 × Relief valve');
  await tap(phone, 'Save signature');
  await see(phone, 'Sign in the box.');
  await signByFinger(phone);
  await tap(phone, 'Save signature');
  await see(phone, 'Signed by Sam Okafor');
  await tap(phone, 'Save');
  await see(phone, 'Wrap-up saved');
  assert.deepEqual(await listed('/wrap-ups'), []);

  await phone.context().setOffline(false);
  const documents = await waitFor(async () => {
    const all = await listed('/documents');
    return (
      all.filter(each => each.uploadState === 'uploaded').length === 3 && all
    );
  });
  const signature = documents.find(each => each.signedBy === 'Sam Okafor');
  assert.match(
    signature.body,
    /Done: Drain the tank\nNot done: Check the flue/,
  );
  const [ink] = (
    await sharp((await fetchFile(owner, signature.id)).body).stats()
  ).channels;
  assert.ok(ink.min < 40 && ink.mean > 220, 'dark ink on white');
  assert.deepEqual(documents.map(each => each.label).sort(), [
    'after',
    'before',
    null,
  ]);
  const [part] = await listed('/parts');
  assert.deepEqual([part.priceItemId, part.quantity], [valve.id, '2']);

  await office.goto('dashboard');
  await see(office, 'Water heater swap · Ann Lee: Lit and tested.');
  await tap(office, 'Complete and invoice');
  await waitFor(
    async () => (await owner.get(`/jobs/${jobId}`)).status === 'completed',
  );

  await office.goto(`jobs/${jobId}`);
  await tap(office, /^Job report/);
  await tap(office, 'Email');
  await tap(office, 'Send');
  const mail = await waitFor(
    async () => (await mailsTo(rig.site, 'dana@example.test'))[0],
  );
  const report = pdfText(mail.attachments[0].content);
  for (const words of ['Drain the tank', 'Before', 'After', 'Sam Okafor']) {
    assert.ok(report.includes(words), words);
  }
  assert.doesNotMatch(report, /Lockbox/);
});
