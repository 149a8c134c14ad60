// Moves the queued times of time entries with a wrong clock's correction.
//
// A tap moves by its write's error. A time that was typed beside one may mean the wall
// clock or the length on screen, so it keeps that length and is put in doubt.
import {
  addDays,
  addMs,
  dayOf,
  daysBetween,
  instantAt,
  msBetween,
  timeOf,
} from '~domain/calendar/calendar';
import {CLOCK_TOLERANCE_MS} from '~domain/time/wrongClock';

const ENDS = ['startAt', 'endAt'];
const UNMOVED = {startAt: 0, endAt: 0};

const timesIn = (source, fields = ENDS) =>
  Object.fromEntries(
    fields
      .filter(field => field in source)
      .map(field => [field, source[field]]),
  );

// `seen` are an entry's times as the device showed them, and `moves` how far each goes.
const trackOf = stored => ({
  seen: timesIn(stored ?? {}),
  moves: UNMOVED,
  // A clock-in starts when it is made.
  isStartTyped:
    !!stored &&
    Math.abs(msBetween(stored.startAt, stored.createdAt)) > CLOCK_TOLERANCE_MS,
});

// A day that was left at today moves at the same times of day, but never into the future.
const dayMoveOf = ({startAt, endAt}, {from, to, zone, madeAt}) => {
  const last = endAt ?? startAt;
  if (from === to || dayOf(last, zone) !== from) {
    return 0;
  }
  const day = addDays(dayOf(startAt, zone), daysBetween(from, to));
  const ms = msBetween(startAt, instantAt(day, timeOf(startAt, zone), zone));
  return to > from && addMs(last, ms) > madeAt ? 0 : ms;
};

const afterTap = (track, taps, {shiftMs, inDoubt}) => {
  const wholeMs = Math.round(shiftMs / 1000) * 1000;
  const moves = {...track.moves};
  for (const [field, tapAt] of Object.entries(taps)) {
    // A clock-out that came before its start was saved as that start.
    moves[field] = msBetween(track.seen[field], tapAt) + wholeMs;
  }
  const stretches = track.isStartTyped && wholeMs !== moves.startAt;
  return {moves, inDoubt: inDoubt || stretches};
};

const afterTyping = ({seen, moves}, typed, {isFromStart}) => {
  const inDoubt = !isFromStart && !!(moves.startAt || moves.endAt);
  if (typed.length === ENDS.length) {
    return {moves: UNMOVED, inDoubt};
  }
  const ms = typed[0] === 'startAt' && seen.endAt ? moves.endAt : moves.startAt;
  return {moves: {...moves, [typed[0]]: ms}, inDoubt};
};

const afterAdding = ({seen, addedBy}) => {
  const ms = dayMoveOf(seen, addedBy);
  return {moves: {startAt: ms, endAt: ms}, inDoubt: !!ms && addedBy.inDoubt};
};

const afterStep = (before, step, correction) => {
  const {op, body, taps} = step;
  const typed = ENDS.filter(
    field => body[field] && !taps && body[field] !== before.seen[field],
  );
  const track = {
    ...before,
    seen: {...before.seen, ...timesIn(body)},
    isStartTyped: before.isStartTyped || typed.includes('startAt'),
    ...(op === 'timeEntries.create' && !taps && {addedBy: correction}),
  };
  let change = {};
  if (taps) {
    change = afterTap(track, taps, correction);
  } else if (track.addedBy) {
    change = afterAdding(track);
  } else if (typed.length) {
    change = afterTyping(track, typed, step);
  }
  return {...track, ...change, inDoubt: before.inDoubt || change.inDoubt};
};

const movedTimesOf = ({seen, moves}) => {
  const [startAt, endAt] = ENDS.map(
    field => seen[field] && addMs(seen[field], moves[field]),
  );
  return {startAt, endAt: endAt && endAt < startAt ? startAt : endAt};
};

// Gives `correct(step, correction)`, to call on each queued step in order. That gives the
// step's new `body`, and whether its times are `inDoubt`. `entries` are the confirmed ones.
export const createShiftCorrector = entries => {
  const tracks = new Map();
  return (step, correction) => {
    const {op, id, body} = step;
    if (!op.startsWith('timeEntries.') || !ENDS.some(field => field in body)) {
      return {body};
    }
    const before = tracks.get(id) ?? trackOf(entries.get(id));
    const track = afterStep(before, step, correction);
    tracks.set(id, track);
    const sent = ENDS.filter(
      field =>
        field in body ||
        (track.seen[field] && track.moves[field] !== before.moves[field]),
    );
    return {
      body: {
        ...body,
        ...timesIn(movedTimesOf(track), sent),
        // A review was of the times before they moved.
        ...(track.inDoubt && body.reviewed && {reviewed: false}),
      },
      inDoubt: track.inDoubt,
    };
  };
};
