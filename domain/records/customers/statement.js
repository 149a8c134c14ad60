// Emailing a customer their statement. The server makes it as the mail leaves.
import {MAIL_INPUTS, recipientOf} from '../../paper/mailInputs.js';
import {parseWith} from '../../schemas/fields.js';
import {periodSchema} from '../../schemas/reports.js';
import {day} from '../fieldTypes.js';

function* run(books, id, {email, message, from, to: lastDay}) {
  const customer = yield* books.need('customers', id);
  const period = parseWith(periodSchema, {from, to: lastDay});
  const to = recipientOf(email ?? true, customer);
  const {at} = books;
  books.change('customers', id, {statementDelivery: {to, state: 'queued', at}});
  books.effects.push({
    type: 'emailStatement',
    customerId: id,
    to,
    at,
    message,
    period,
  });
}

export const emailStatement = {
  path: '/customers/:id/statement/email',
  since: 22,
  ability: 'billing',
  inputs: {
    ...MAIL_INPUTS,
    from: day({label: 'First day', required: 'Choose the first day.'}),
    to: day({label: 'Last day', required: 'Choose the last day.'}),
  },
  run,
  title: ({subject}) => ['Email a statement to', subject],
};
