// A customer's invoices, payments and refunds, whole from the day `from` on.
import {useEffect, useMemo} from 'react';
import {useHeldSince} from '~hooks/useHeldSince';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useRelated, useTable} from '~hooks/useRecords';

// A device holds every unpaid invoice, and any with recent money on it. For an earlier day the
// rest are fetched, and until they are all here `missing` is `{error, retry}`.
export const useCustomerMoney = (customer, from) => {
  const heldSince = useHeldSince();
  const enabled = from <= heldSince && customer.createdAt < heldSince;
  const {loading, error, hasMore, loadMore, retry} = useOlderRecords(
    'invoices',
    {customerId: customer.id},
    {enabled},
  );
  useEffect(() => {
    if (enabled && !error) {
      loadMore();
    }
  });
  const invoices = useRelated('invoices', 'customerId', customer.id);
  const payments = useTable('payments');
  const refunds = useTable('refunds');
  const records = useMemo(() => {
    const under = table =>
      invoices.flatMap(({id}) => table.by('invoiceId', id));
    return {invoices, payments: under(payments), refunds: under(refunds)};
  }, [invoices, payments, refunds]);
  const isMissing = enabled && (loading || hasMore || !!error);
  return {...records, missing: isMissing && {error, retry}};
};
