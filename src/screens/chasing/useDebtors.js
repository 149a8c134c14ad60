// The customers who are late, each with their overdue invoices and which of those are ticked.
import {useMemo, useState} from 'react';
import {groupedBy} from '~domain/financials/rows';
import {isRemindedOn} from '~domain/reminders/overdue';
import {useToday} from '~hooks/useNow';
import {useBusiness, useTable} from '~hooks/useRecords';
import {INVOICE_FILTERS} from '~utils/invoiceLists';

const {keeps, order} = INVOICE_FILTERS.overdue;

// Given an `invoiceId`, it has that invoice's customer alone, with that invoice ticked.
export const useDebtors = invoiceId => {
  const invoices = useTable('invoices');
  const customers = useTable('customers');
  const business = useBusiness();
  const today = useToday();
  const [ticks, setTicks] = useState({});

  const debtors = useMemo(() => {
    const only = invoices.get(invoiceId)?.customerId;
    const overdue = order(
      (only ? invoices.by('customerId', only) : invoices.all).filter(invoice =>
        keeps(invoice, today),
      ),
    );
    const owedBy = groupedBy(overdue, 'customerId');
    return [...new Set(overdue.map(({customerId}) => customerId))]
      .map(id => customers.get(id))
      .filter(Boolean)
      .map(customer => {
        const {id, email, noReminders} = customer;
        const open = owedBy(id).filter(
          invoice => email && !isRemindedOn(invoice, today, email, business),
        );
        const ticked = open.filter(
          invoice =>
            ticks[invoice.id] ??
            (only ? invoice.id === invoiceId : !noReminders),
        );
        return {id, customer, invoices: owedBy(id), open, ticked};
      });
  }, [invoices, customers, business, today, ticks, invoiceId]);

  const tick = (some, isOn) =>
    setTicks(before => ({
      ...before,
      ...Object.fromEntries(some.map(({id}) => [id, isOn])),
    }));

  return {debtors, tick};
};
