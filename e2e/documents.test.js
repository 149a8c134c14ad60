import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import sharp from 'sharp';
import {addMs, DAY_MS, HOUR_MS} from '../domain/calendar/calendar.js';
import {LIMITS} from '../domain/limits.js';
import {newJob, newMember, newOwner} from '../testing/api.js';
import {button, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  openJobTab,
  pictureFile,
  tapAndChoose,
} from '../testing/documentScreens.js';
import {
  cameraPicture,
  hasRedCorner,
  plainPicture,
} from '../testing/pictures.js';
import {fetchFile, newDocument} from '../testing/uploads.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: '2027-03-09T14:00:00Z'});

const start = async (tab = 'Documents') => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const page = await rig.openAs(owner);
  await openJobTab(page, job, tab);
  const listed = async (path = '/documents') => (await owner.get(path)).items;
  const uploaded = count =>
    waitFor(
      async () => {
        const done = (await listed()).filter(
          each => each.uploadState === 'uploaded',
        );
        return done.length === count && done;
      },
      `${count} uploads`,
      60000,
    );
  return {owner, job, page, listed, uploaded};
};

const pick = async (page, row, files) => {
  await button(page, 'More').tap();
  await tapAndChoose(page, button(page, row), files);
};

test('a photo takes one tap, and pictures arrive upright, cut to size and with no location', async () => {
  const {owner, page, uploaded} = await start('Overview');
  await page.taps();
  await tapAndChoose(
    page,
    button(page, 'Photo'),
    pictureFile(await plainPicture('teal', 640, 480)),
  );
  const [small] = await uploaded(1);
  assert.equal(await page.taps(), 1);
  assert.equal(
    (await sharp((await fetchFile(owner, small.id)).body).metadata()).width,
    640,
  );

  // All are too large, and an upright phone's is a camera's full size.
  const turned = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(orientation =>
      cameraPicture(orientation, orientation === 6 ? 4032 : 2200),
    ),
  );
  await pick(
    page,
    'Pick a file',
    turned.map((bytes, index) => pictureFile(bytes, `${index + 1}.jpg`)),
  );
  for (const {id, title} of (await uploaded(9)).filter(each => each.title)) {
    const {body} = await fetchFile(owner, id);
    const {width, height, exif} = await sharp(body).metadata();
    assert.deepEqual(
      [width, height, exif],
      [...(title > 4 ? [1536, 2048] : [2048, 1536]), undefined],
    );
    assert.ok(await hasRedCorner(body), `orientation ${title}`);
  }

  const heic = Buffer.from(
    '\0\0\0\x18ftypheic\0\0\0\0mif1heic and no more',
    'latin1',
  );
  await pick(page, 'Pick a file', [
    {
      name: 'Film.mov',
      mimeType: 'video/quicktime',
      buffer: Buffer.alloc(LIMITS.fileBytes + 1),
    },
    {name: 'Roof.heic', mimeType: 'image/heic', buffer: heic},
  ]);
  await see(page, 'Film.mov is over the limit of 25 MB.');
  await see(page, 'the original is kept');
  const original = (await uploaded(10)).find(each => each.title === 'Roof');
  assert.deepEqual((await fetchFile(owner, original.id)).body, heic);
});

test('a HEIC is converted on demand, dated and hidden from the start; a false picture and cleared storage are named; a receipt is found by its expense', async () => {
  const {owner, job, page, uploaded} = await start();
  const converterLoads = () =>
    page.evaluate(
      () =>
        performance
          .getEntriesByType('resource')
          .filter(({name}) => name.includes('heic-to')).length,
    );
  const worker = await (await fetch(`${rig.site.url}/app/sw.js`)).text();
  assert.doesNotMatch(worker, /heic-to-[\w-]+\.js/);
  assert.equal(await converterLoads(), 0);

  await button(page, 'More').tap();
  await button(page, /^Add as Office only/).tap();
  await tapAndChoose(page, button(page, 'Pick photos'), [
    // Red in its top left corner, with a location, and taken on March 3.
    {
      name: 'Roof.heic',
      mimeType: 'image/heic',
      buffer: fs.readFileSync('testing/roof.heic'),
    },
    pictureFile(Buffer.from('Call the supplier'), 'notes.jpg'),
  ]);
  await see(page, 'notes.jpg is not a picture.');
  await button(page, 'Keep as a file').tap();
  const [notes, roof] = (await uploaded(2)).sort((a, b) =>
    a.kind.localeCompare(b.kind),
  );
  assert.deepEqual(
    [notes.kind, notes.title, roof.mimeType, roof.officeOnly, roof.takenAt],
    ['file', 'notes.jpg', 'image/jpeg', true, '2027-03-03T15:20:00.000Z'],
  );
  const {body} = await fetchFile(owner, roof.id);
  assert.equal((await sharp(body).metadata()).exif, undefined);
  assert.ok(await hasRedCorner(body));
  assert.equal(await converterLoads(), 1);
  await see(page, 'Wed, Mar 3, 2027');

  await owner.post('/documents', {
    kind: 'receipt',
    title: 'Supply house',
    jobId: job.id,
    expense: {amount: '1242.10', category: 'fuel'},
  });
  for (const query of ['fuel', '$1,242.10', '1242.1']) {
    await input(page, 'Search documents').fill('nothing');
    await see(page, 'No document matches.');
    await input(page, 'Search documents').fill(query);
    await see(page, 'Supply house');
  }

  await page.context().setOffline(true);
  await tapAndChoose(
    page,
    button(page, 'Photo'),
    pictureFile(await plainPicture('teal')),
  );
  await see(page, 'Offline. 1 saved on this phone.');
  const tools = await page.context().newCDPSession(page);
  await tools.send('Storage.clearDataForOrigin', {
    origin: rig.site.url,
    storageTypes: 'indexeddb',
  });
  await see(page, '1 unsent file must be added again.');
  await seeNo(page, 'saved on this phone.');
  // A write that the clearing cuts short ends in a DOMException, which has no stack.
  page.faults = page.faults.filter(Boolean);
});

test('pictures are viewed, labelled, found, shared and deleted, and a receipt asks about its expense', async () => {
  const {owner, job, page, listed} = await start();
  const sam = await newMember(rig.site, owner, 'manager', 'Sam Reed');
  await sam.post('/documents', {
    kind: 'file',
    title: 'Plan.pdf',
    jobId: job.id,
  });
  const add = async (colour, fields) =>
    newDocument(owner, {jobId: job.id, ...fields}, await plainPicture(colour));
  await add('ivory', {
    kind: 'receipt',
    title: 'Supply house',
    expense: {amount: 12, category: 'fuel'},
  });
  const old = await add('gray', {title: 'Old tank'});
  await add('teal', {title: 'New tank'});
  await see(page, 'Still on Sam Reed’s phone');

  await button(page, /^New tank/).tap();
  await see(page, '1 of 3');
  const touch = await page.context().newCDPSession(page);
  const drag = async (...frames) => {
    for (const [index, xs] of [...frames, []].entries()) {
      const type =
        (!index && 'touchStart') || (xs.length ? 'touchMove' : 'touchEnd');
      await touch.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x, id) => ({x, y: 300, id})),
      });
    }
  };
  await drag([300], [270], [200], [120], [60]);
  await see(page, '2 of 3');
  await drag([160, 200], [140, 220], [110, 250], [80, 280], [40, 320]);
  await waitFor(
    async () => (await page.getByTestId('zoomed').boundingBox()).width > 500,
    'the zoom',
  );
  await page.getByRole('checkbox', {name: 'Before'}).tap();
  await button(page, 'Caption').tap();
  await input(page, 'Caption').fill('Rusted at the séam');
  await button(page, 'Save').tap();
  await button(page, 'Close').tap();
  await waitFor(async () => {
    const {label, caption} = await owner.get(`/documents/${old.id}`);
    return label === 'before' && caption === 'Rusted at the séam';
  });

  await page.getByRole('searchbox').fill('SEAM');
  await button(page, /^New tank/).waitFor({state: 'detached'});
  await button(page, 'Select').tap();
  await page.getByRole('checkbox', {name: /^Old tank/}).tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').tap(),
  ]);
  assert.equal(download.suggestedFilename(), 'Old tank.jpg');
  await page.getByRole('searchbox').fill('');
  await button(page, 'Select all').tap();
  await button(page, 'Mark').tap();
  await button(page, 'After').tap();
  await page.getByRole('radio', {name: 'After 2'}).waitFor();
  await button(page, 'Select').tap();
  await button(page, 'Select all').tap();
  await button(page, 'Share').tap();
  await see(page, '1 file not on this phone');
  await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share the other 3').tap(),
  ]);
  await button(page, 'Delete').tap();
  await button(page, 'Delete and keep the expense').tap();
  await waitFor(async () => !(await listed()).length);
  assert.deepEqual(
    (await listed('/expenses')).map(each => each.amount),
    ['12.00'],
  );

  await button(page, 'More').tap();
  await button(page, 'Write a note').tap();
  await input(page, 'Note').fill('Gate code 4411');
  await button(page, 'Save').tap();
  await button(page, /Gate code 4411/).waitFor();
  await page.getByRole('tab', {name: 'Costs'}).tap();
  await button(page, 'Expense').tap();
  await input(page, 'Amount').fill('2,50');
  await page.getByRole('switch', {name: /Return/}).tap();
  await button(page, 'Save expense').tap();
  await see(page, '$9.50');
});

test('a photo whose job was deleted meanwhile is moved to another job from the queue', async () => {
  const {owner, job, page, uploaded} = await start();
  const other = await newJob(owner, {title: 'Drain camera'});
  await page.context().setOffline(true);
  await tapAndChoose(
    page,
    button(page, 'Photo'),
    pictureFile(await plainPicture('teal')),
  );
  await button(page, '1 file waiting to upload').tap();
  await owner.delete(`/jobs/${job.id}`);
  await page.context().setOffline(false);
  await see(page, 'That job was not found');
  await button(page, 'Move').tap();
  await page.getByRole('radio', {name: /Drain camera/}).tap();
  await see(page, 'Everything is uploaded');
  assert.equal((await uploaded(1))[0].jobId, other.id);
});

test('refused uploads say why and hold up nothing; one is retried, and one shared and discarded', async () => {
  const {page, listed, uploaded} = await start();
  await page.route(
    '**/documents/*/file',
    route => route.fulfill({status: 413}),
    {times: 2},
  );
  const pictures = await Promise.all(
    ['red', 'green', 'blue'].map(colour => plainPicture(colour)),
  );
  await pick(
    page,
    'Pick photos',
    pictures.map(bytes => pictureFile(bytes)),
  );
  await uploaded(1);
  await button(page, '2 uploads failed').tap();
  await see(page, 'That is too large to send.');
  await button(page, 'Retry').first().tap();
  await uploaded(2);
  await button(page, 'More for picture').nth(1).waitFor({state: 'detached'});

  await button(page, 'More for picture').tap();
  const [copy] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share a copy').tap(),
  ]);
  assert.equal(copy.suggestedFilename(), 'picture.jpg');
  await button(page, 'More for picture').tap();
  await button(page, 'Discard').tap();
  await see(page, 'This phone has the only copy');
  await button(page, 'Discard').tap();
  await see(page, 'Everything is uploaded');
  await waitFor(async () => (await listed()).length === 2);
});

test("a technician reads the coming week's pictures with no signal, but not those for the office", async () => {
  const owner = await newOwner(rig.site);
  const technician = await newMember(rig.site, owner, 'technician');
  const job = await newJob(owner);
  const startAt = addMs(rig.site.clock.now(), 3 * DAY_MS);
  await owner.post('/visits', {
    jobId: job.id,
    assigneeId: technician.member.id,
    startAt,
    endAt: addMs(startAt, HOUR_MS),
  });
  const add = async (title, colour) =>
    newDocument(owner, {jobId: job.id, title}, await plainPicture(colour));
  await add('Shut-off valve', 'teal');
  const quote = await add('Quote', 'ivory');
  const page = await rig.openAs(technician);
  await openJobTab(page, job, 'Documents');
  const valve = button(page, /^Shut-off valve.*on this phone/);
  await valve.waitFor();
  await button(page, /^Quote/).waitFor();
  await owner.patch(`/documents/${quote.id}`, {officeOnly: true});
  await button(page, /^Quote/).waitFor({state: 'detached'});

  await page.context().setOffline(true);
  await valve.tap();
  const picture = page.getByAltText('Shut-off valve');
  await waitFor(
    async () => (await picture.evaluate(image => image.naturalWidth)) === 800,
  );
  await seeNo(page, 'Caption');
});
