// Gives `contactLine(customer)`: enough to tell two of the same name apart.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {useBusiness} from '~hooks/useRecords';

// Reading a phone number is slow, and a search or a scroll brings the same customers back.
const contactLineOf = weakMapMemoize((customer, country) =>
  [
    customer.archived && 'Archived',
    customer.phoneE164 && formatPhone(phoneOf(customer), country),
    customer.address,
  ]
    .filter(Boolean)
    .join(' · '),
);

export const useContactLine = () => {
  const {country} = useBusiness();
  return customer => contactLineOf(customer, country);
};
