// The steps that the clock saves. A step's `taps` are the times that were read from the
// device's clock, which sync/clock.js corrects if that turns out to be wrong.
import isSame from 'fast-deep-equal';
import {toWholeSecond} from '~domain/calendar/calendar';
import {KINDS} from '~domain/records/kinds';
import {createStep, deleteStep, ifUnchanged, updateStep} from '~utils/steps';

// Whole seconds, so that a cost can be checked, to the cent, against the length that is shown.
export const clockInStep = (jobId, now) => {
  const startAt = toWholeSecond(now);
  return {...createStep('timeEntries', {jobId, startAt}), taps: {startAt}};
};

// For an end that a person typed.
export const finishStep = ({id, startAt}, time) => {
  const endAt = toWholeSecond(time);
  return updateStep('timeEntries', id, {
    endAt: endAt > startAt ? endAt : startAt,
  });
};

export const clockOutStep = (running, now) => ({
  ...finishStep(running, now),
  taps: {endAt: toWholeSecond(now)},
});

// The app's guess never replaces a time that a person set. One that `isFromStart` was
// counted from the start, and is corrected with it.
export const suggestedFinishStep = (running, endAt, {byVisit} = {}) =>
  ifUnchanged({...finishStep(running, endAt), isFromStart: !byVisit});

const valuesLeftBy = ({op, body}, memberId) => {
  const {note, reviewed} = KINDS.timeEntries.blank;
  return op === 'timeEntries.create'
    ? {memberId, endAt: null, note, reviewed, ...body}
    : body;
};

// Takes back a clock-in, a clock-out or both, the last first. Null if any has changed since.
export const undoSteps = (saved, entries, memberId) => {
  const steps = [...saved].reverse().map(step => {
    const {op, id} = step;
    const basedOn = valuesLeftBy(step, memberId);
    const entry = entries.get(id);
    const reversal =
      op === 'timeEntries.create'
        ? deleteStep('timeEntries', id)
        : updateStep('timeEntries', id, {endAt: null});
    return isSame(entry, {...entry, ...basedOn}) && ifUnchanged(reversal);
  });
  return steps.every(Boolean) ? steps : null;
};
