// Shows where an invoice is about to go, and asks when the customer has no address.
import {useState} from 'react';
import {Banner, FormSheet, SwitchField, Text, TextField} from '~components/kit';
import {amountWordsOf} from '~domain/billing/invoiceWording';
import {emailField, recordOf} from '~domain/schemas/fields';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {MoreToCome} from './MoreToCome';
import {useReadSending, useSendInvoice} from './useInvoiceActions';
import {useUnprintableNotice} from './useInvoicePdf';

const addressSchema = recordOf({
  email: emailField().required('Enter the address to send it to.'),
});

export const EmailInvoiceSheet = ({invoice: opened, onClose, onSent}) => {
  const readSending = useReadSending();
  // What is sent is what was on screen when this opened.
  const [sending, setSending] = useState(() => readSending(opened));
  const {invoice, rest} = sending;
  const records = useInvoiceRecords(invoice);
  const unprintable = useUnprintableNotice(records);
  const send = useSendInvoice();
  const money = useMoney();
  const {name, email: known} = records.customer;
  const isNew = email => email.trim().toLowerCase() !== known;
  const {delivery} = invoice;
  // A corrected address should replace one that bounced.
  const bounced = delivery?.state === 'failed' && delivery.to === known;
  const isOnItsWay = ['queued', 'retrying'].includes(delivery?.state);

  const submit = async ({email, keep}) => {
    if (await send(sending, {email, keepAddress: keep && isNew(email)})) {
      onClose();
      onSent?.();
    }
  };

  return (
    <FormSheet
      title="Email invoice"
      subtitle={`${amountWordsOf(invoice, money)} · ${name}`}
      initialValues={{
        email: known ?? delivery?.to ?? '',
        keep: !known || bounced,
      }}
      schema={addressSchema}
      submitLabel="Send"
      onSubmit={submit}
      onClose={onClose}>
      {({values}) => (
        <>
          <TextField
            name="email"
            kind="email"
            label="Email address"
            hint={known ? undefined : `${name} has no email address yet.`}
            autoFocus={!known}
            submitOnEnter
          />
          {isNew(values.email) && (
            <SwitchField name="keep" label="Keep as this customer's address" />
          )}
          {rest && (
            <MoreToCome
              rest={rest}
              money={money}
              onChange={isDeposit => setSending({...sending, isDeposit})}
            />
          )}
          {unprintable && <Banner message={unprintable} />}
          <Text variant="small" color="muted">
            The PDF is attached, and replies go to the owner.
            {isOnItsWay &&
              ` This takes the place of the email to ${delivery.to}, which has not left yet.`}
            {invoice.status === 'draft' &&
              ' Once sent, the invoice cannot be edited.'}
          </Text>
        </>
      )}
    </FormSheet>
  );
};
