// Setting up and changing a repeating invoice. server/reminders/actions.js makes its turns.
import {addDays, dayOf} from '../../calendar/calendar.js';
import {fieldRefusal} from '../../refusals.js';
import {latestOf} from '../../reminders/daytime.js';
import {turnFrom} from '../../reminders/turns.js';
import {day} from '../fieldTypes.js';
import {reprice} from '../invoices/repricing.js';

const PRICED = {kind: 'repeatingInvoices', parentKey: 'repeatingInvoiceId'};

// A start in the past only sets the day of the month. A turn that is waiting to be made is kept.
export const nextOnAfterSaving = (repeat, today) => {
  const {lastOn, nextOn} = repeat;
  const from = nextOn && nextOn < today ? nextOn : today;
  return turnFrom(repeat, latestOf(from, lastOn && addDays(lastOn, 1)));
};

function* complete(books, id, edits) {
  const repeat = yield* reprice(books, PRICED, id, edits);
  if (repeat.endsOn && repeat.endsOn < repeat.startsOn) {
    throw fieldRefusal('endsOn', 'It ends before its first invoice.');
  }
  const today = dayOf(books.at, books.business.timeZone);
  books.change(PRICED.kind, id, {nextOn: nextOnAfterSaving(repeat, today)});
}

function* create(books, id, {billedOn = null, ...body}) {
  books.add(PRICED.kind, {id, ...body, lastOn: billedOn});
  yield* complete(books, id, body);
}

function* update(books, id, edits) {
  yield* books.need(PRICED.kind, id);
  books.edit(PRICED.kind, id, edits);
  yield* complete(books, id, edits);
}

export default {
  // `billedOn` is the day of an invoice that was written by hand, and stands for the first turn.
  create: {inputs: {billedOn: day({label: false})}, run: create},
  update: {run: update},
};
