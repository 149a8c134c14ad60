// Shows where a paper is about to go, and asks when the customer has no address.
import {FormSheet, SwitchField, Text, TextField} from '~components/kit';
import {
  addressesIn,
  emailListField,
  readAddressList,
} from '~domain/contacts/emailLists';
import {MAIL_INPUTS} from '~domain/paper/mailInputs';
import {recordOf} from '~domain/schemas/fields';

const schema = recordOf({
  email: emailListField().required('Enter the address to send it to.'),
  message: MAIL_INPUTS.message.schema,
});

// `onSend({email, message, keepAddress})` closes the sheet itself. `message` is undefined when
// none was typed, so that the step needs no newer server. `delivery` is the paper's last email.
export const EmailSheet = ({
  customer: {name, email: known},
  delivery,
  attached = 'The PDF',
  footnote,
  onSend,
  children,
  ...sheet
}) => {
  const isNew = email => readAddressList(email) !== known;
  // Several addresses do not fit in the field.
  const hintFor = email => {
    const addresses = addressesIn(readAddressList(email));
    return addresses.length > 1
      ? `To ${addresses.join(' and ')}`
      : !known && `${name} has no email address yet.`;
  };
  // A corrected address should replace one that bounced.
  const bounced = delivery?.state === 'failed' && delivery.to === known;
  const isOnItsWay = ['queued', 'retrying'].includes(delivery?.state);
  return (
    <FormSheet
      {...sheet}
      initialValues={{
        email: known ?? delivery?.to ?? '',
        message: '',
        keep: !known || bounced,
      }}
      schema={schema}
      submitLabel="Send"
      onSubmit={({email, message, keep}) =>
        onSend({
          email,
          message: message.trim() || undefined,
          keepAddress: keep && isNew(email),
        })
      }>
      {({values}) => (
        <>
          <TextField
            name="email"
            kind="email"
            label="Email address"
            hint={hintFor(values.email)}
            autoFocus={!known}
            submitOnEnter
          />
          {isNew(values.email) && (
            <SwitchField name="keep" label="Keep as this customer's address" />
          )}
          <TextField name="message" label="Message (optional)" multiline />
          {children}
          <Text variant="small" color="muted">
            {attached} is attached, and replies go to the owner.
            {isOnItsWay &&
              ` This takes the place of the email to ${delivery.to}, which has not left yet.`}
            {!!footnote && ` ${footnote}`}
          </Text>
        </>
      )}
    </FormSheet>
  );
};
