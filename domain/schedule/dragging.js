// What a finger on the time grid points at. Each gives a target, or its times (see moves.js).
import {
  DAY_MINUTES,
  minuteOn,
  STEP_MINUTES,
  USUAL_MINUTES,
} from './wallTime.js';

const TAP_STEP = 30;
const LAST_START = DAY_MINUTES - STEP_MINUTES;
// Held this near its end, a visit is resized and not moved.
const END_GRIP = {minutes: 25, share: 0.3};

const between = (low, value, high) => Math.max(low, Math.min(value, high));
const nearestStep = minute => Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
const stepBefore = (minute, step) =>
  between(0, Math.floor(minute / step) * step, LAST_START);
const usualFrom = from => ({from, to: from + USUAL_MINUTES});

// A tap is less exact than a drag, which shows where it will land.
export const slotAt = minute => usualFrom(stepBefore(minute, TAP_STEP));

export const slotUnder = minute => usualFrom(stepBefore(minute, STEP_MINUTES));

export const drawnBetween = (grabbed, minute) => {
  const from = stepBefore(Math.min(grabbed, minute), STEP_MINUTES);
  const to = nearestStep(Math.max(grabbed, minute));
  return {from, to: between(from + STEP_MINUTES, to, DAY_MINUTES)};
};

// `piece` was picked up at the minute `grabbed`, and the finger is now at `minute` of a column.
export const draggedTo = (piece, grabbed, {day, assigneeId, minute}, zone) => {
  const {visit, top, bottom} = piece;
  const travel = minute - grabbed;
  // A drag straight across keeps a time that is between steps.
  const shifted = from =>
    nearestStep(travel) ? nearestStep(from + travel) : from;
  const grip = Math.min(END_GRIP.minutes, (bottom - top) * END_GRIP.share);

  if (!piece.runsOn && grabbed >= bottom - grip) {
    return {
      day: piece.day,
      assigneeId: visit.assigneeId,
      to: between(0, shifted(piece.to), DAY_MINUTES),
    };
  }
  const from = shifted(minuteOn(piece.day, visit.startAt, zone));
  return {
    day,
    assigneeId,
    from: between(piece.continues ? -Infinity : 0, from, LAST_START),
  };
};
