import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import sharp from 'sharp';
import {withoutLocation} from './location.js';
import {takenAtIn} from './takenAt.js';
import {tiffBlocksIn} from './tiff.js';

const gpsTagsIn = bytes =>
  tiffBlocksIn(bytes).flatMap(({entriesOf, entryFor}) =>
    entriesOf(entryFor(0x8825).place),
  );

test('a HEIC loses its location, and keeps its length and when it was taken', () => {
  const roof = fs.readFileSync('testing/roof.heic', 'latin1');
  const wiped = withoutLocation(roof);
  assert.ok(gpsTagsIn(roof).length > 0);
  assert.deepEqual([gpsTagsIn(wiped), wiped.length], [[], roof.length]);
  const clock = {timeZone: 'America/New_York', now: '2028'};
  assert.equal(takenAtIn(wiped, clock), '2027-03-03T15:20:00.000Z');
});

test('the figures themselves go, from the tags and from XMP, and the pixels stay', async () => {
  const picture = await sharp({
    create: {width: 64, height: 48, channels: 3, background: 'teal'},
  })
    .withExif({
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '42/1 43/1 1094795585/1'},
    })
    .withXmp(
      '<x exif:GPSLatitude="42,43.7N"><exif:GPSLongitude>73,41.5W</exif:GPSLongitude></x>',
    )
    .avif({effort: 0})
    .toBuffer();
  const figures = /AAAA|42,43|73,41/g;
  const bytes = picture.toString('latin1');
  const wiped = withoutLocation(bytes);
  assert.deepEqual(
    [bytes.match(figures).length, wiped.match(figures)],
    [3, null],
  );
  assert.deepEqual(
    await sharp(Buffer.from(wiped, 'latin1')).raw().toBuffer(),
    await sharp(picture).raw().toBuffer(),
  );
});
