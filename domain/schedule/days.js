// Which visits are on the schedule, and how they fall on its days.
import {
  addDays,
  DAY_MS,
  dayOf,
  MINUTE_MS,
  msBetween,
  startOfDay,
} from '../calendar/calendar.js';
import {isOpenJob} from '../jobs/jobStatus.js';
import {overlappingIds} from './overlaps.js';
import {timeOffClashes} from './timeOff.js';
import {isRepeating} from './repeats.js';
import {
  byStart,
  DAY_MINUTES,
  daysFrom,
  isWeekend,
  minuteOn,
} from './wallTime.js';
import {bookingWith, placeInBooking} from './wholeBooking.js';

// `jobs` is anything with `get(id)`. A cancelled job's visits leave the schedule.
export const isOnSchedule = (visit, jobs) =>
  (jobs.get(visit.jobId)?.status ?? 'cancelled') !== 'cancelled';

// Completing a job finishes the visits begun by then. A later one, such as a
// call-back, is still to be made.
export const isFinished = (visit, job) =>
  !isOpenJob(job) && !(visit.startAt > job.completedAt);

// Still to be made, by someone who has left the team.
export const isUnstaffed = (visit, person, now) =>
  person.status === 'removed' && visit.endAt > now;

// For each day, the part of every visit that touches it, earliest first. A piece
// has its own `startAt` and `endAt`, and `from` and `to` as wall-clock minutes.
// It `overlaps` when its person has another visit then, or is off: `inTimeOff`.
export const piecesByDay = (visits, firstDay, count, zone, timeOff = []) => {
  const days = daysFrom(firstDay, count + 1);
  const edges = days.map(day => startOfDay(day, zone));
  const within = (list, start, end) =>
    list.filter(visit => visit.startAt < end && visit.endAt > start);
  const inRange = within(visits, edges[0], edges[count]).sort(byStart);
  const overlapping = overlappingIds(inRange);
  const off = new Set(
    timeOffClashes(inRange, timeOff, zone).map(({visit}) => visit.id),
  );

  return new Map(
    days.slice(0, count).map((day, index) => {
      const [start, end] = [edges[index], edges[index + 1]];
      // Only a day on which the clocks change needs the zone's rules.
      const minuteOf =
        msBetween(start, end) === DAY_MS
          ? instant => Math.floor(msBetween(start, instant) / MINUTE_MS)
          : instant => minuteOn(day, instant, zone);
      const pieces = within(inRange, start, end).map(visit => {
        const continues = visit.startAt < start;
        const runsOn = visit.endAt > end;
        return {
          visit,
          day,
          continues,
          runsOn,
          overlaps: overlapping.has(visit.id) || off.has(visit.id),
          inTimeOff: off.has(visit.id),
          startAt: continues ? start : visit.startAt,
          endAt: runsOn ? end : visit.endAt,
          from: continues ? 0 : minuteOf(visit.startAt),
          to: runsOn ? DAY_MINUTES : minuteOf(visit.endAt),
        };
      });
      return [day, pieces];
    }),
  );
};

export const piecesOf = (pieces, personId) =>
  pieces.filter(({visit}) => visit.assigneeId === personId);

// A shorter visit is drawn this long, so that it can be read and tapped.
const SHORTEST_DRAWN = 30;

// Puts pieces that share time side by side: each gets its `lane` of `lanes`.
export const sideBySide = pieces => {
  const drawn = pieces
    .map(piece => {
      const top = Math.min(piece.from, DAY_MINUTES - SHORTEST_DRAWN);
      return {...piece, top, bottom: Math.max(piece.to, top + SHORTEST_DRAWN)};
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);

  let laneEnds = [];
  const groups = drawn.map(piece => {
    if (laneEnds.every(end => end <= piece.top)) {
      laneEnds = [];
    }
    const free = laneEnds.findIndex(end => end <= piece.top);
    piece.lane = free < 0 ? laneEnds.length : free;
    laneEnds[piece.lane] = piece.bottom;
    return laneEnds;
  });
  return drawn.map((piece, index) => ({...piece, lanes: groups[index].length}));
};

// "Day 2 of 3": of the visit's booking, or else of days in a row that were booked one
// by one. A weekend does not break those.
export const placeInRun = (visit, jobVisits, zone) => {
  if (visit.seriesId || jobVisits.length < 2) {
    return null;
  }
  const booking = bookingWith(visit, jobVisits);
  if (booking.some(isRepeating)) {
    return null;
  }
  const booked = placeInBooking(visit, booking, zone);
  if (booked) {
    return booked;
  }
  const worked = new Set(
    jobVisits
      .filter(each => !each.seriesId && each.assigneeId === visit.assigneeId)
      .map(each => dayOf(each.startAt, zone)),
  );
  const reach = direction => {
    let count = 0;
    let day = addDays(dayOf(visit.startAt, zone), direction);
    while (worked.has(day) || isWeekend(day)) {
      count += Number(worked.has(day));
      day = addDays(day, direction);
    }
    return count;
  };
  const before = reach(-1);
  const total = before + 1 + reach(1);
  return total > 1 ? {number: before + 1, total} : null;
};
