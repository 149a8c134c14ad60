// A customer's jobs or invoices, with the older ones fetched from the server.
import {useHeldSince} from '~hooks/useHeldSince';
import {useOlderRecords, useReadIsFetched} from '~hooks/useOlderRecords';
import {useRelated} from '~hooks/useRecords';

const useMayHaveOlder = customer => customer.createdAt < useHeldSince();

// `older` is null when the customer is too new to have any.
export const useCustomerHistory = (kind, customer) => {
  const enabled = useMayHaveOlder(customer);
  const older = useOlderRecords(kind, {customerId: customer.id}, {enabled});
  const records = useRelated(kind, 'customerId', customer.id);
  return {records, older: enabled ? older : null};
};

// Gives `isUnchecked(kind)`: whether the server has yet to say if there are older ones.
export const useReadIsUnchecked = customer => {
  const mayHaveOlder = useMayHaveOlder(customer);
  const isFetched = useReadIsFetched();
  return kind => mayHaveOlder && !isFetched(kind, {customerId: customer.id});
};
