// A customer's jobs or invoices, with the older ones fetched from the server.
// `older` is null when the customer is too new to have any.
import {useHeldSince} from '~hooks/useHeldSince';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useRelated} from '~hooks/useRecords';

export const useCustomerHistory = (kind, customer) => {
  const enabled = customer.createdAt < useHeldSince();
  const older = useOlderRecords(kind, {customerId: customer.id}, {enabled});
  const records = useRelated(kind, 'customerId', customer.id);
  return {records, older: enabled ? older : null};
};
