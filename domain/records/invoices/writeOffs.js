// Giving up on what is left of an invoice's balance, and taking that back.
import {writeOffDateFault} from '../../billing/dates.js';
import {isUnpaid, isWrittenOff} from '../../billing/invoicing.js';
import {dayOf} from '../../calendar/calendar.js';
import {compareAmounts, formatMoney, sumField} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {day, money, text} from '../fieldTypes.js';
import {logAdjustment, recalculate} from './standing.js';

const WHY_NOT = {
  draft: 'A draft has not been sent. Delete it instead.',
  paid: 'This invoice is paid in full, so there is nothing to write off.',
  void: 'This invoice is void, so there is nothing to write off.',
};

function* setWriteOffs(books, id, writeOffs) {
  books.change('invoices', id, {
    writeOffs,
    writtenOff: sumField(writeOffs, 'amount'),
  });
  yield* recalculate(books, id);
}

function* write(books, id, {date, reason = null, expectedBalance}) {
  const invoice = yield* books.need('invoices', id);
  if (isWrittenOff(invoice)) {
    return;
  }
  if (!isUnpaid(invoice)) {
    throw new Refusal('bad_status_move', WHY_NOT[invoice.status]);
  }
  const {balance: amount, currency, writeOffs} = invoice;
  // Less may be given up than its author saw, but never more.
  if (expectedBalance && compareAmounts(amount, expectedBalance) > 0) {
    throw fieldRefusal(
      'expectedBalance',
      `The balance has risen to ${formatMoney(amount, currency)}, so nothing was written off. Open the invoice to check it.`,
    );
  }
  const fault = writeOffDateFault(
    date,
    invoice,
    dayOf(books.now, books.business.timeZone),
  );
  if (fault) {
    throw fieldRefusal('date', fault);
  }
  yield* setWriteOffs(books, id, [...writeOffs, {date, amount, reason}]);
  logAdjustment(books, id, {event: 'written_off', amount, date, reason});
}

function* undo(books, id) {
  const {status, writeOffs, writtenOff} = yield* books.need('invoices', id);
  if (status === 'void') {
    throw new Refusal(
      'bad_status_move',
      'This invoice is void, so nothing can be owed on it again.',
    );
  }
  if (writeOffs.length) {
    yield* setWriteOffs(books, id, []);
    logAdjustment(books, id, {event: 'write_off_undone', amount: writtenOff});
  }
}

export const WRITE_OFF_OPERATIONS = {
  writeOff: {
    path: '/invoices/:id/write-off',
    since: 22,
    inputs: {
      date: day({label: 'Date', required: 'Choose the date.'}),
      reason: text({label: 'Reason'}),
      expectedBalance: money({label: false}),
    },
    run: write,
    title: ({subject}) => ['Write off', subject],
  },
  undoWriteOff: {
    path: '/invoices/:id/undo-write-off',
    since: 22,
    run: undo,
    title: ({subject}) => ['Undo the write-off of', subject],
  },
};
