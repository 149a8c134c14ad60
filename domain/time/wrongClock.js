// Works out when writes were really made, once a device learns how wrong its clock is.
//
// A reading is `{at, offsetMs, notBefore}`: the time that the app believed, the correction
// that it then gave the device's clock, and the last time that the server had told it.
// The truth lies between that and the present, and in the order of the readings.
import {DAY_MS, MINUTE_MS} from '../calendar/calendar.js';

// An error under this is not put right.
export const CLOCK_TOLERANCE_MS = MINUTE_MS;
// An error that may be this large is worth a person's look.
export const CLOCK_DOUBT_MS = 5 * MINUTE_MS;

// `byToday` is the shift that holds if the clock was then as wrong as it is now.
const weighed = ({at, offsetMs, notBefore}, present) => {
  const change = present.offsetMs - offsetMs;
  const earliest = Date.parse(notBefore);
  return {
    ms: Date.parse(at),
    byToday: Math.abs(change) > CLOCK_TOLERANCE_MS ? change : 0,
    // The server's own clock may have stepped back since.
    earliest: earliest <= present.ms ? earliest : -Infinity,
  };
};

const fits = ({ms, earliest}, shiftMs, latest) =>
  ms + shiftMs >= earliest - CLOCK_TOLERANCE_MS &&
  ms + shiftMs <= latest + CLOCK_TOLERANCE_MS;

// The places in the list at which the clock can have changed, if it changed once.
const placesOfChange = (readings, presentMs) => {
  const fitsWith = shiftOf => (reading, index) => {
    const previous = readings[index - 1];
    const earliest = previous
      ? Math.max(reading.earliest, previous.ms + shiftOf(previous))
      : reading.earliest;
    return {
      inBounds: fits(reading, shiftOf(reading), presentMs),
      inOrder: fits({...reading, earliest}, shiftOf(reading), Infinity),
    };
  };
  const before = readings.map(fitsWith(() => 0));
  const after = readings.map(fitsWith(({byToday}) => byToday));
  const first = Math.max(
    after.findLastIndex(({inBounds}) => !inBounds) + 1,
    after.findLastIndex(({inOrder}) => !inOrder),
  );
  const last = [...before, {}].findIndex(
    ({inBounds, inOrder}) => !(inBounds && inOrder),
  );
  return [...Array(last + 1).keys()].slice(first).filter(place => {
    const [previous, next] = [readings[place - 1], readings[place]];
    return !(previous && next) || fits(previous, 0, next.ms + next.byToday);
  });
};

// The clock changed more than once, so its error is unknown. The likeliest is that of the
// next write, which keeps a shift's length, or else a wrong date.
const guessedShifts = (readings, presentMs) => {
  let next = {ms: presentMs, shiftMs: 0};
  const guesses = [...readings].reverse().map(reading => {
    const {ms, earliest, byToday} = reading;
    const least = Math.min(Math.max(ms, earliest), next.ms) - ms;
    const days = Math.sign(least) * Math.ceil(Math.abs(least) / DAY_MS);
    const shiftMs =
      [0, byToday, next.shiftMs, days * DAY_MS].find(each =>
        fits(reading, each, next.ms),
      ) ?? least;
    next = {ms: ms + shiftMs, shiftMs};
    return {shiftMs, inDoubt: Math.abs(shiftMs) > CLOCK_DOUBT_MS};
  });
  return guesses.reverse();
};

// `present` is `{ms, offsetMs}`, just checked against the server. Gives `{shiftMs, inDoubt}`
// for each reading. One is in doubt when another story of the clock fits as well.
export const shiftsOf = (given, present) => {
  const readings = given.map(reading => weighed(reading, present));
  const places = placesOfChange(readings, present.ms);
  if (!places.length) {
    return guessedShifts(readings, present.ms);
  }
  const [first, last] = [places[0], places[places.length - 1]];
  // Nothing is moved without need, and the rest together if they can be.
  const place = last === readings.length ? last : first;
  return readings.map(({byToday}, index) => ({
    shiftMs: index < place ? 0 : byToday,
    inDoubt:
      index >= first && index < last && Math.abs(byToday) > CLOCK_DOUBT_MS,
  }));
};
