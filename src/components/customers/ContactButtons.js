// Call and Email, for whichever of the two a customer has.
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {Button, Row} from '~components/kit';
import {phoneOf} from '~domain/contacts/phoneNumbers';
import {callNumber, writeEmail} from '~native/links';

export const ContactButtons = ({
  customer: {phoneE164, phoneExtension, email},
  callVariant,
}) =>
  !!(phoneE164 || email) && (
    <Row align="stretch">
      {!!phoneE164 && (
        <Button
          grow={1}
          variant={callVariant ?? 'outline'}
          icon={Phone}
          label="Call"
          onPress={() => callNumber(phoneOf({phoneE164, phoneExtension}))}
        />
      )}
      {!!email && (
        <Button
          grow={1}
          variant="outline"
          icon={Mail}
          label="Email"
          onPress={() => writeEmail(email)}
        />
      )}
    </Row>
  );
