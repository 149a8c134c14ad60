// Calls a customer, when they have a number.
import Phone from 'lucide-react-native/icons/phone';
import {IconButton} from '~components/kit';
import {phoneOf} from '~domain/contacts/phoneNumbers';
import {callNumber} from '~native/links';

export const CallButton = ({customer}) =>
  !!customer?.phoneE164 && (
    <IconButton
      variant="outline"
      icon={Phone}
      label={`Call ${customer.name}`}
      onPress={() => callNumber(phoneOf(customer))}
    />
  );
