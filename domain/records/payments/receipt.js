// Emailing the receipt of a payment, with its parts on the customer's other invoices.
import {LIMITS} from '../../limits.js';
import {
  LETTER_INPUTS,
  queueLetter,
  recipientOf,
} from '../../paper/mailInputs.js';
import {fieldRefusal} from '../../refusals.js';
import {idField, listField} from '../../schemas/fields.js';
import {json, text} from '../fieldTypes.js';

function* payerOf(books, paymentId) {
  const {invoiceId} = yield* books.need('payments', paymentId);
  return (yield* books.need('invoices', invoiceId)).customerId;
}

function* run(books, id, inputs) {
  const {email, withIds, expectedCustomerId} = inputs;
  const paymentIds = [...new Set([id, ...(withIds ?? [])])];
  const customerId = expectedCustomerId ?? (yield* payerOf(books, id));
  for (const paymentId of paymentIds) {
    if ((yield* payerOf(books, paymentId)) !== customerId) {
      throw fieldRefusal(
        'withIds',
        "A payment on this receipt is on another customer's invoice, so it was not emailed.",
      );
    }
  }
  const to = recipientOf(
    email ?? true,
    yield* books.need('customers', customerId),
  );
  queueLetter(
    books,
    ['payments', id, 'delivery'],
    {type: 'emailReceipt', paymentId: id, paymentIds, customerId, to},
    inputs,
  );
}

export const emailReceipt = {
  path: '/payments/:id/receipt/email',
  since: 22,
  inputs: {
    ...LETTER_INPUTS,
    withIds: json({
      label: false,
      schema: listField(idField().required('Give an id.'), LIMITS.batchWrites),
    }),
    expectedCustomerId: text({label: false}),
  },
  run,
  title: ({subject}) => ['Email the receipt for the', subject],
};
