// Puts right what a wrong clock gave to queued writes.
import {addMs, dayOf} from '~domain/calendar/calendar';
import {schemaNeededBy} from '~domain/records/versions';
import {shiftsOf} from '~domain/time/wrongClock';
import {createShiftCorrector} from './queuedShifts';

// The days that a form fills in with today.
const DAYS_FILLED_IN = {
  'expenses.create': 'date',
  'payments.create': 'date',
  'refunds.create': 'date',
  'invoices.writeOff': 'date',
  'business.update': 'laborRateFrom',
};

const latestOf = (...times) => times.filter(Boolean).sort().pop();

const withDayMoved = (op, body, from, to) => {
  const field = DAYS_FILLED_IN[op];
  if (body.expense?.date === from) {
    return {...body, expense: {...body.expense, date: to}};
  }
  return field && body[field] === from ? {...body, [field]: to} : body;
};

// A later edit was based on the value as the device then showed it.
const createMoves = () => {
  const moves = new Map();
  const keyOf = (id, field, value) => JSON.stringify([id, field, value]);
  const note = (id, before, after) => {
    for (const [field, value] of Object.entries(before)) {
      if (field === 'expense' && value) {
        note(value.id, value, after.expense);
      } else if (after[field] !== value) {
        moves.set(keyOf(id, field, value), after[field]);
      }
    }
  };
  const rebased = ({id, basedOn}) =>
    Object.fromEntries(
      Object.entries(basedOn).map(([field, value]) => [
        field,
        moves.get(keyOf(id, field, value)) ?? value,
      ]),
    );
  return {note, rebased};
};

// Takes one member's writes that have a `reading`, and gives the fields to change in each.
// `confirmed` is the cache.
export const checkedWrites = (writes, present, confirmed) => {
  const readings = writes.map(write => write.reading);
  const shifts = shiftsOf(readings, present);
  if (shifts.every(({shiftMs, inDoubt}) => !shiftMs && !inDoubt)) {
    return writes.map(() => ({reading: null}));
  }
  const moves = createMoves();
  const correctShift = createShiftCorrector(confirmed.tables.timeEntries);

  // A server that cannot be told of the doubt still gets the hours.
  const withDoubt = step => {
    const doubted = {...step, body: {...step.body, timesInDoubt: true}};
    return schemaNeededBy([doubted]) <= confirmed.serverSchema ? doubted : step;
  };

  let at;
  return writes.map(({reading, steps: given, mentions}, index) => {
    const madeAt = addMs(reading.at, shifts[index].shiftMs);
    const zone = mentions.timeZone;
    const [from, to] = [reading.at, madeAt].map(time => dayOf(time, zone));
    const correction = {...shifts[index], madeAt, from, to, zone};
    const steps = given.map((step, place) => {
      const {body: timed, inDoubt} = correctShift(step, correction);
      // The days in a write's later steps are copied from other records, except in one payment's parts.
      const isCopied = place && (step.op !== given[0].op || timed.splitFromId);
      const body = isCopied ? timed : withDayMoved(step.op, timed, from, to);
      const basis = step.basedOn && {basedOn: moves.rebased(step)};
      moves.note(step.id, step.body, body);
      const moved = {...step, ...basis, body};
      return inDoubt ? withDoubt(moved) : moved;
    });
    at = latestOf(madeAt, reading.notBefore, at);
    return {reading: null, at, steps, schema: schemaNeededBy(steps)};
  });
};
