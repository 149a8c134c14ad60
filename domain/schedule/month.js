// A month of the schedule: its weeks, each job as a bar over its days, and where a dragged bar ends up.
import {addDays, daysBetween, startOfWeek} from '../calendar/calendar.js';
import {onAnotherDay} from './moves.js';
import {addMonths} from './repeats.js';
import {daysLaidOut, isRun, workedDaysOf} from './runs.js';
import {absencesOn, keepsAway} from './timeOff.js';
import {bookingWith, daysIn, startDayOf} from './wholeBooking.js';

// The whole weeks that hold `day`'s month.
export const monthAround = (day, weekStartsOn) => {
  const first = startOfWeek(addMonths(day, 0, 1), weekStartsOn);
  const weeks = Math.ceil(daysBetween(first, addMonths(day, 1, 1)) / 7);
  return {first, weeks, last: addDays(first, weeks * 7 - 1)};
};

// `days` has each day's pieces. A bar is one job's `pieces` on the days `from` to `to`, by index.
const barsOver = days => {
  const bars = [];
  const latest = new Map();
  days.forEach((pieces, index) => {
    for (const piece of pieces) {
      const {jobId} = piece.visit;
      if (!(latest.get(jobId)?.to >= index - 1)) {
        latest.set(jobId, {jobId, from: index, pieces: []});
        bars.push(latest.get(jobId));
      }
      latest.get(jobId).to = index;
      latest.get(jobId).pieces.push(piece);
    }
  });
  return bars;
};

// A week's bars, each in a `lane`, the longest on top. A day with more than `lanes` jobs
// gives its last lane to the count of those `hidden`.
export const layOutWeek = (days, lanes) => {
  const all = barsOver(days).sort(
    (a, b) => b.to - b.from - (a.to - a.from) || a.from - b.from,
  );
  const under = (perDay, {from, to}) => perDay.slice(from, to + 1);
  const taken = days.map(() => []);
  const hidden = days.map(() => 0);
  const hide = bar => {
    for (let index = bar.from; index <= bar.to; index += 1) {
      hidden[index] += 1;
    }
  };
  const placed = [];
  for (const bar of all) {
    const isFree = lane => under(taken, bar).every(day => !day[lane]);
    const lane = [...Array(lanes).keys()].find(isFree);
    if (lane === undefined) {
      hide(bar);
    } else {
      under(taken, bar).forEach(day => (day[lane] = true));
      placed.push({...bar, lane});
    }
  }
  const bars = placed.filter(
    bar => bar.lane < lanes - 1 || !under(hidden, bar).some(Boolean),
  );
  placed.filter(bar => !bars.includes(bar)).forEach(hide);
  return {bars, hidden};
};

export const minutesBooked = pieces =>
  pieces.reduce((sum, {from, to}) => sum + Math.max(0, to - from), 0);

// The working minutes that `memberIds` have on a day between them, less their time off.
export const minutesAvailable = (day, memberIds, hours, timeOff) => {
  const absences = absencesOn(timeOff, day);
  const lostBy = id =>
    minutesBooked(
      absences
        .filter(({off}) => keepsAway(off, id))
        .map(({from, to}) => ({
          from: Math.max(from, hours.from),
          to: Math.min(to, hours.to),
        })),
    );
  return memberIds.reduce(
    (sum, id) => sum + Math.max(0, hours.to - hours.from - lostBy(id)),
    0,
  );
};

// The changes when a bar that was picked up on the day `from` is dropped on `to`. A job of several
// days moves whole, over working days, but what has been worked stays unless it was picked up there.
export const planBarMove = (bar, {from, to}, jobVisits, context) => {
  const {zone, today, personId} = context;
  const held = bar.pieces.find(piece => piece.day === from)?.visit;
  if (!held || from === to) {
    return [];
  }
  const whole = new Map(
    bar.pieces.flatMap(({visit}) => {
      const booking = bookingWith(visit, jobVisits);
      return (isRun(booking, zone) ? booking : [visit]).map(each => [
        each.id,
        each,
      ]);
    }),
  );
  const heldDay = startDayOf(held, zone);
  const moving = [...whole.values()].filter(
    visit =>
      (!personId || visit.assigneeId === personId) &&
      (heldDay < today || startDayOf(visit, zone) >= today),
  );
  const laid = daysLaidOut(
    daysIn(moving, zone),
    heldDay,
    addDays(heldDay, daysBetween(from, to)),
    workedDaysOf([...whole.values()], context),
  );
  return moving.map(visit => [
    visit,
    onAnotherDay(visit, laid.get(startDayOf(visit, zone)), zone),
  ]);
};
