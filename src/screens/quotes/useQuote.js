// A quote with everything that is shown on it.
import {useMemo} from 'react';
import {partiesOf} from '~domain/billing/invoicing';
import {stateOf} from '~domain/quotes/standing';
import {useToday} from '~hooks/useNow';
import {useBusiness, useRecord} from '~hooks/useRecords';

// `parties` is null for the moment in which a draft has arrived before its job.
export const useQuoteRecords = quote => {
  const business = useBusiness();
  const customer = useRecord('customers', quote.customerId);
  const job = useRecord('jobs', quote.jobId);
  const state = stateOf(quote, useToday());
  return useMemo(() => {
    const records = {quote, business, customer, job, state};
    const current = customer && job ? partiesOf(records) : null;
    return {...records, parties: quote.frozen ?? current};
  }, [quote, business, customer, job, state]);
};
