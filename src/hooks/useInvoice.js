// An invoice with everything that is shown on it.
import {useMemo} from 'react';
import {partiesOn} from '~domain/billing/invoicing';
import {useBusiness, useRecord, useRelated} from './useRecords';

// `parties` is null for the moment in which a draft has arrived before its job.
export const useInvoiceRecords = invoice => {
  const business = useBusiness();
  const customer = useRecord('customers', invoice.customerId);
  const job = useRecord('jobs', invoice.jobId);
  const payments = useRelated('payments', 'invoiceId', invoice.id);
  return useMemo(() => {
    const records = {invoice, payments, business, customer, job};
    const whole = invoice.frozen || (customer && job);
    return {...records, parties: whole ? partiesOn(records) : null};
  }, [invoice, payments, business, customer, job]);
};
