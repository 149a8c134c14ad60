// When a picture was taken. Its tags say so, and resizing strips them.
import {addMs, instantAt, toInstant} from '../calendar/calendar.js';
import {tiffBlocksIn} from './tiff.js';

// What a document is ordered and dated by.
export const momentOf = ({takenAt, createdAt}) => takenAt ?? createdAt;

const TAGS = {exif: 0x8769, original: 0x9003, offset: 0x9011};
const WALL_CLOCK = /^(\d{4}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d/;
// A camera whose clock was never set starts at or before this year.
const UNSET_YEAR = 2000;

const clockIn = ({tiff, entryFor}) => {
  // Each of our tags holds the place of its value.
  const placeOf = (tag, folder) => entryFor(tag, folder)?.place ?? tiff.length;
  const exif = placeOf(TAGS.exif);
  const read = (tag, pattern) => pattern.exec(tiff.slice(placeOf(tag, exif)));
  return {
    wall: read(TAGS.original, WALL_CLOCK),
    offset: read(TAGS.offset, OFFSET)?.[0],
  };
};

const instantOf = ({wall, offset}, timeZone) => {
  const [, year, month, date, hour, minute, second] = wall;
  const [day, time] = [`${year}-${month}-${date}`, `${hour}:${minute}`];
  const local = Number(year) > UNSET_YEAR && instantAt(day, time, timeZone);
  const start = local && offset ? toInstant(`${day}T${time}${offset}`) : local;
  return start && addMs(start, second * 1000);
};

// `bytes` is part of a picture, a letter a byte. A time with no offset is read in the
// business's zone. Gives nothing for a time that cannot be true.
export const takenAtIn = (bytes, {timeZone, now}) => {
  for (const block of tiffBlocksIn(bytes)) {
    const clock = clockIn(block);
    if (clock.wall) {
      const at = instantOf(clock, timeZone);
      return at && at <= now ? at : undefined;
    }
  }
};
