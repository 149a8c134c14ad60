// Call, Text and Email, for a customer or a site's contact who can be reached that way.
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import {Button, Row} from '~components/kit';
import {phoneOf} from '~domain/contacts/phoneNumbers';
import {useTextRoom} from '~hooks/useLayout';
import {callNumber, textNumber, writeEmail} from '~native/links';

export const ContactButtons = ({
  customer: {phoneE164, phoneExtension, email},
  callVariant,
}) => {
  const room = useTextRoom(72);
  return (
    !!(phoneE164 || email) && (
      <Row wrap align="stretch">
        {!!phoneE164 && (
          <Button
            style={room}
            variant={callVariant ?? 'outline'}
            icon={Phone}
            label="Call"
            onPress={() => callNumber(phoneOf({phoneE164, phoneExtension}))}
          />
        )}
        {!!phoneE164 && (
          <Button
            style={room}
            variant="outline"
            icon={MessageSquare}
            label="Text"
            onPress={() => textNumber(phoneE164)}
          />
        )}
        {!!email && (
          <Button
            style={room}
            variant="outline"
            icon={Mail}
            label="Email"
            onPress={() => writeEmail(email)}
          />
        )}
      </Row>
    )
  );
};
