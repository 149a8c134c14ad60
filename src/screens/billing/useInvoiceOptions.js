// The invoices that a payment on `invoice` could move to, as a picker's options.
import {invoicesToMoveTo} from '~domain/billing/corrections';
import {useMoney} from '~hooks/useMoney';
import {useTable} from '~hooks/useRecords';

export const invoiceOptionOf = ({id, number, frozen}) => ({
  value: id,
  label: `${number ?? 'Waiting to send'} · ${frozen.job.title}`,
});

export const useInvoiceOptions = invoice => {
  const money = useMoney();
  return invoicesToMoveTo(invoice, useTable('invoices').all).map(target => ({
    ...invoiceOptionOf(target),
    detail: `${money(target.balance)} due from ${target.frozen.customer.name}`,
    target,
  }));
};
