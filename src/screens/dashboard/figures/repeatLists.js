// The drafts that repeating invoices have made. lists.js describes a list.
import {formatDay} from '~domain/calendar/calendar';
import {byDay} from '~domain/financials/rows';
import {HELD_BECAUSE, isTurnToSend} from '~domain/reminders/turns';
import {summing} from './selectors';

export const REPEAT_LISTS = {
  turnsToSend: {
    title: 'Repeating invoices',
    about: 'Drafts to check and send',
    noun: 'invoice',
    look: ({record: {id, customerId, jobId, turn}}, {tables}) => ({
      title: tables.customers.get(customerId)?.name,
      facts: [formatDay(turn.day, 'MMM D'), tables.jobs.get(jobId)?.title],
      workings: HELD_BECAUSE[turn.heldBecause],
      opens: ['Invoice', {id}],
      fix: {label: 'Review', place: ['Invoice', {id}]},
    }),
    select: summing(['invoices'], ({invoices}) =>
      invoices
        .by('status', 'draft')
        .filter(isTurnToSend)
        .map(record => ({record, day: record.turn.day, amount: record.total}))
        .sort(byDay),
    ),
  },
};
