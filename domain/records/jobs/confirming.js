// Emailing the customer a job's coming visits. The letter reads them when it leaves.
import {
  LETTER_INPUTS,
  queueLetter,
  recipientOf,
} from '../../paper/mailInputs.js';
import {text} from '../fieldTypes.js';
import {customerAsSeen} from './asSeen.js';

function* confirm(books, id, inputs) {
  const job = yield* books.need('jobs', id);
  const customer = yield* customerAsSeen(
    books,
    job,
    inputs,
    'Open it, and email the confirmation from there.',
  );
  const to = recipientOf(inputs.email || true, customer);
  queueLetter(
    books,
    ['jobs', id, 'delivery'],
    {type: 'confirmVisits', jobId: id, customerId: customer.id, to},
    inputs,
  );
}

export const CONFIRM_VISITS = {
  since: 20,
  inputs: {...LETTER_INPUTS, expectedCustomerId: text({label: false})},
  run: confirm,
  title: ({subject}) => ['Email the visits of', subject],
};
