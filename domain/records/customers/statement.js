// Emailing a customer their statement. The server makes it as the mail leaves.
import {
  LETTER_INPUTS,
  queueLetter,
  recipientOf,
} from '../../paper/mailInputs.js';
import {parseWith} from '../../schemas/fields.js';
import {periodSchema} from '../../schemas/reports.js';
import {day} from '../fieldTypes.js';

function* run(books, id, inputs) {
  const {email, from, to: lastDay} = inputs;
  const customer = yield* books.need('customers', id);
  const period = parseWith(periodSchema, {from, to: lastDay});
  const to = recipientOf(email ?? true, customer);
  queueLetter(
    books,
    ['customers', id, 'statementDelivery'],
    {type: 'emailStatement', customerId: id, to, period},
    inputs,
  );
}

export const emailStatement = {
  path: '/customers/:id/statement/email',
  since: 22,
  ability: 'billing',
  inputs: {
    ...LETTER_INPUTS,
    from: day({label: 'First day', required: 'Choose the first day.'}),
    to: day({label: 'Last day', required: 'Choose the last day.'}),
  },
  run,
  title: ({subject}) => ['Email a statement to', subject],
};
