// A phone number in a form that edits a record, where another person may spell it their own way.
import {TextField} from '~components/kit';
import {isSamePhone} from '~domain/contacts/phoneNumbers';
import {useBusiness} from '~hooks/useRecords';

export const PhoneField = props => {
  const business = useBusiness();
  return (
    <TextField
      kind="phone"
      isSameAs={(one, other) => isSamePhone(one, other, business)}
      {...props}
    />
  );
};
