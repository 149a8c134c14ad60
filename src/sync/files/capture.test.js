// What a picked file becomes, against a real server.
import {Buffer} from 'node:buffer';
import sharp from 'sharp';
import {newJob, newOwner} from '../../../testing/api';
import {makeHardware, signedInDevice, synced} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {plainPicture} from '../../../testing/pictures';
import {startServerProcess} from '../../../testing/serverProcess';
import {waitFor} from '../../../testing/waitFor';
import {openDevice} from '../device';

let site, owner, jobId, hardware, phone, photo;

beforeAll(async () => {
  site = await startServerProcess();
  owner = await newOwner(site);
  jobId = (await newJob(owner)).id;
  photo = await sharp(await plainPicture('red'))
    .withExif({
      IFD2: {
        DateTimeOriginal: '2024:03:03 12:00:00',
        OffsetTimeOriginal: '-05:00',
      },
    })
    .toBuffer();
});
afterAll(() => site.stop());
beforeEach(async () => {
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() => phone.close());

const uploaded = async id => {
  await synced(phone);
  return waitFor(async () => {
    const document = await owner.get(`/documents/${id}`);
    return document.uploadState === 'uploaded' && document;
  }, 'the upload');
};

test('a photo that is picked days later keeps when it was taken', async () => {
  const id = await captureOn(phone, photo, {jobId});
  expect((await uploaded(id)).takenAt).toBe('2024-03-03T17:00:00.000Z');
});

test('for a server that is too old for that, the photo goes undated and does not wait', async () => {
  await phone.close();
  phone = await openDevice({
    ...hardware,
    adapter: async config => {
      const answer = await hardware.adapter(config);
      const data = answer.data.replace(/"schema":\d+/, '"schema":10');
      return {...answer, data};
    },
  });
  await phone.refresh();
  await waitFor(() => phone.cache.get().serverSchema === 10);
  const id = await captureOn(phone, photo, {jobId});
  expect((await uploaded(id)).takenAt).toBe(null);
});

test('a file that is not what it was picked as is named, with the cause', async () => {
  const flawIn = async (name, mimeType, bytes, purpose) =>
    (
      await phone.capture.prepare(
        {name, mimeType, open: async () => bytes},
        purpose,
      )
    ).flaw;
  hardware.files.shrink = bytes => sharp(bytes, {failOn: 'none'}).toBuffer();
  const text = Buffer.from('Call the supplier');
  const png = await sharp(photo).png().toBuffer();
  const video = Buffer.alloc(200000, 'video');

  expect(await flawIn('notes.jpg', 'image/jpeg', text)).toBe(
    'notes.jpg is not a picture.',
  );
  expect(await flawIn('notes.gif', 'image/gif', text)).toBe(
    'notes.gif is not a picture.',
  );
  expect(await flawIn('a.jpg', 'image/jpeg', photo.subarray(0, -500))).toMatch(
    'a.jpg is cut short',
  );
  expect(await flawIn('a.png', 'image/png', png.subarray(0, -500))).toMatch(
    'a.png is cut short',
  );
  expect(await flawIn('a.jpg', 'image/jpeg', photo.subarray(0, 30))).toBe(
    'a.jpg is a damaged picture.',
  );
  expect(await flawIn('setup.exe', '', Buffer.from('MZ'), 'receipt')).toBe(
    'setup.exe is not a picture or a PDF.',
  );

  expect(
    await flawIn('motion.jpg', 'image/jpeg', Buffer.concat([photo, video])),
  ).toBeUndefined();
  expect(
    await flawIn('bill.pdf', '', Buffer.from('%PDF-1.7'), 'receipt'),
  ).toBeUndefined();
  expect(await flawIn('notes.txt', 'text/plain', text)).toBeUndefined();
});
