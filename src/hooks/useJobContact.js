// Who to ring about a job: its site's contact if they have a number, or else its customer.
import {useRecord} from './useRecords';

export const contactAt = ({contactName, contactPhone}) => ({
  name: contactName || 'the site',
  phoneE164: contactPhone,
});

export const useJobContact = job => {
  const site = useRecord('sites', job?.siteId);
  const customer = useRecord('customers', job?.customerId);
  return site?.contactPhone ? contactAt(site) : customer;
};
