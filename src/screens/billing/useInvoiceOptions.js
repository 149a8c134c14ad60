// The invoices that a payment on `invoice` could move to, as a picker's options.
import {isUnpaid} from '~domain/billing/invoicing';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';

export const invoiceOptionOf = ({id, number, frozen}) => ({
  value: id,
  label: `${number ?? 'Waiting to send'} · ${frozen.job.title}`,
});

export const useInvoiceOptions = invoice => {
  const money = useMoney();
  return useRelated('invoices', 'customerId', invoice.customerId)
    .filter(target => isUnpaid(target) && target.id !== invoice.id)
    .map(target => ({
      ...invoiceOptionOf(target),
      detail: `${money(target.balance)} due`,
      target,
    }));
};
