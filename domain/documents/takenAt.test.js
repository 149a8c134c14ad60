import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {plainPicture} from '../../testing/pictures.js';
import {takenAtIn} from './takenAt.js';

const HERE = {timeZone: 'America/New_York', now: '2027-03-09T15:00:00.000Z'};

const tagged = async (IFD2, format = 'jpeg') => {
  const picture = sharp(await plainPicture('red', 16, 16)).withExif({IFD2});
  return (await picture.toFormat(format).toBuffer()).toString('latin1');
};

test('a picture of any format is dated in the business’s zone, or by its own offset', async () => {
  const DateTimeOriginal = '2027:03:03 22:30:15';
  for (const format of ['jpeg', 'png', 'webp', 'avif']) {
    const bytes = await tagged({DateTimeOriginal}, format);
    assert.equal(takenAtIn(bytes, HERE), '2027-03-04T03:30:15.000Z', format);
  }
  const abroad = await tagged({DateTimeOriginal, OffsetTimeOriginal: '+05:30'});
  assert.equal(takenAtIn(abroad, HERE), '2027-03-03T17:00:15.000Z');
});

test('an iPhone’s byte order is read too', () => {
  const folders = Buffer.from(
    '4d4d002a00000008' +
      '0001876900040000000100000016' +
      '0001900300020000001400000024',
    'hex',
  );
  const bytes = `Exif\0\0${folders.toString('latin1')}2027:03:03 09:00:00\0`;
  assert.equal(takenAtIn(bytes, HERE), '2027-03-03T14:00:00.000Z');
});

test('a time that is missing, unset, impossible or still to come is left out', async () => {
  for (const DateTimeOriginal of [
    '0000:00:00 00:00:00',
    '2000:01:01 00:00:07',
    '2027:02:30 10:00:00',
    '2031:01:01 10:00:00',
    'yesterday',
  ]) {
    assert.equal(takenAtIn(await tagged({DateTimeOriginal}), HERE), undefined);
  }
  assert.equal(takenAtIn('II*\0\xff\xff\xff\xffMM\0*', HERE), undefined);
});
