// Gives `contactLine(customer)`: enough to tell two of the same name apart.
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {useBusiness} from '~hooks/useRecords';

export const useContactLine = () => {
  const {country} = useBusiness();
  return ({phoneE164, phoneExtension, address, archived}) =>
    [
      archived && 'Archived',
      phoneE164 && formatPhone(phoneOf({phoneE164, phoneExtension}), country),
      address,
    ]
      .filter(Boolean)
      .join(' · ');
};
