// The rows of Needs attention. To add one, name its list from figures/lists.js here.
// The list's rows carry their money and age (domain/jobs/urgency.js), and their look has a `fix`.
//   one, after   the title: "2 finished jobs" "to be invoiced"
//   sum          the words after the list's total, if it is shown
//   tier         'hoped' for work that is not yet won
export const CONCERNS = {
  workDone: {one: 'job', after: 'with the work done'},
  anotherVisit: {one: 'job', after: 'to go back to'},
  toInvoice: {one: 'finished job', after: 'to be invoiced', sum: 'to bill'},
  onVoids: {
    one: 'payment',
    after: 'left on a void invoice',
    sum: 'to move or refund',
  },
  overdue: {one: 'overdue invoice', sum: 'owed'},
  turnsToSend: {one: 'repeating invoice', after: 'to send', sum: 'to bill'},
  quotesToInvoice: {
    one: 'change order',
    after: 'to be invoiced',
    sum: 'to bill',
  },
  quotesToBook: {one: 'accepted quote', after: 'to book'},
  missed: {one: 'visit', after: 'not started'},
  leftOpen: {one: 'started job', after: 'left open'},
  noVisit: {one: 'scheduled job', after: 'with no visit'},
  longShifts: {one: 'shift', after: 'to review'},
  servicesDue: {one: 'service', after: 'due', tier: 'hoped'},
  leads: {one: 'lead', after: 'not booked', tier: 'hoped'},
  quotesWaiting: {
    one: 'quote',
    after: 'waiting for an answer',
    sum: 'quoted',
    tier: 'hoped',
  },
};
