// Emailing the customer a job's coming visits. The letter reads them when it leaves.
import {MAIL_INPUTS, recipientOf} from '../../paper/mailInputs.js';

function* confirm(books, id, {email, message}) {
  const job = yield* books.need('jobs', id);
  const customer = yield* books.need('customers', job.customerId);
  const to = recipientOf(email || true, customer);
  const {at} = books;
  books.change('jobs', id, {delivery: {to, state: 'queued', at}});
  books.effects.push({
    type: 'confirmVisits',
    jobId: id,
    customerId: customer.id,
    to,
    at,
    message,
  });
}

export const CONFIRM_VISITS = {
  since: 20,
  inputs: MAIL_INPUTS,
  run: confirm,
  title: ({subject}) => ['Email the visits of', subject],
};
