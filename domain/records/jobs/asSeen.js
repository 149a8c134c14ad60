// An address that was chosen for one customer must not get what is now another's.
import {fieldRefusal} from '../../refusals.js';

export function* customerAsSeen(books, job, {expectedCustomerId}, wayOut) {
  const customer = yield* books.need('customers', job.customerId);
  if (expectedCustomerId && expectedCustomerId !== customer.id) {
    throw fieldRefusal(
      'expectedCustomerId',
      `This job is now for ${customer.name}. ${wayOut}`,
    );
  }
  return customer;
}
