// Gives `contactLine(customer)`: enough to tell two of the same name apart.
import {formatPhone} from '~domain/contacts/phoneNumbers';
import {useBusiness} from '~hooks/useRecords';

export const useContactLine = () => {
  const {country} = useBusiness();
  return ({phoneE164, address, archived}) =>
    [
      archived && 'Archived',
      phoneE164 && formatPhone(phoneE164, country),
      address,
    ]
      .filter(Boolean)
      .join(' · ');
};
