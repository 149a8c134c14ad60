// The sheets that email, sign and decline a quote. Each acts on the quote as it stood when it opened.
import {useState} from 'react';
import {
  FormSheet,
  showToast,
  Stack,
  SwitchField,
  Text,
  TextField,
} from '~components/kit';
import {EmailSheet} from '~components/paper/EmailSheet';
import {SignatureField} from '~components/signature/SignatureField';
import {hasLine} from '~components/signature/strokes';
import {depositNoteOf} from '~domain/quotes/quoteWording';
import {isAccepted} from '~domain/quotes/standing';
import {schemaOf} from '~domain/records/operations';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {updateStep} from '~utils/steps';
import {answerSteps, sendQuoteStep} from './quoteSteps';

const {name, signature} = schemaOf('quotes.accept').fields;
const SIGNING = schemaOf('quotes.accept').shape({
  name: name.required('Enter the name of who signs.'),
  signature: signature.test('signed', 'Sign in the box.', path =>
    hasLine(path ?? ''),
  ),
});

const Emailing = ({quote, customer, finish, ...sheet}) => (
  <EmailSheet
    {...sheet}
    title="Email quote"
    customer={customer}
    delivery={quote.delivery}
    footnote={!quote.answer && 'A link lets them accept or decline it.'}
    onSend={({keepAddress, ...mail}) =>
      finish([
        keepAddress &&
          updateStep('customers', customer.id, {email: mail.email}),
        sendQuoteStep(quote, mail),
      ])
    }
  />
);

const Signing = ({quote, customer, finish, ...sheet}) => {
  const money = useMoney();
  const deposit = depositNoteOf(quote, money);
  const {short} = useLayout();
  const terms = (
    <Stack gap={2}>
      <Text variant="medium">
        I accept this quote for {money(quote.total)}.
        {deposit && ` A deposit of ${deposit}`}
      </Text>
      <Text variant="small" color="muted" numberOfLines={3}>
        {quote.lines.map(line => line.description.split('\n')[0]).join(' · ')}
      </Text>
    </Stack>
  );
  const submit = ({copies, ...given}) =>
    finish(
      [
        ...answerSteps(quote, 'accept', given),
        copies && sendQuoteStep(quote, {email: customer.email}),
      ],
      'Quote signed',
    );
  return (
    <FormSheet
      {...sheet}
      title="Sign to accept"
      initialValues={{
        name: customer.name,
        signature: '',
        copies: !!customer.email,
      }}
      schema={SIGNING}
      submitLabel="Accept quote"
      onSubmit={submit}>
      {!short && terms}
      <Stack gap={12} style={short && SIDE_BY_SIDE}>
        <Stack grow={short}>
          <SignatureField name="signature" />
        </Stack>
        <Stack grow={short} gap={12}>
          {short && terms}
          <TextField name="name" kind="name" label="Signed by" />
          {!!customer.email && (
            <SwitchField
              name="copies"
              label="Email a copy"
              hint={customer.email}
            />
          )}
        </Stack>
      </Stack>
    </FormSheet>
  );
};

const Declining = ({quote, customer, finish, ...sheet}) => (
  <FormSheet
    {...sheet}
    title="Mark as declined"
    initialValues={{reason: ''}}
    schema={schemaOf('quotes.decline')}
    submitLabel="Mark declined"
    submitVariant="primary"
    onSubmit={given =>
      finish(answerSteps(quote, 'decline', given), 'Quote declined')
    }>
    <TextField
      multiline
      name="reason"
      label="Reason (optional)"
      hint="Only the office sees this."
    />
    {isAccepted(quote) && (
      <Text variant="small" color="muted">
        It comes off the job's price, and its acceptance is withdrawn. Invoices
        stay as they are.
      </Text>
    )}
  </FormSheet>
);

const SHEETS = {email: Emailing, sign: Signing, decline: Declining};

// `to` is email, sign or decline.
export const QuoteSheet = ({to, quote: opened, onClose, onDone}) => {
  const [quote] = useState(opened);
  const customer = useRecord('customers', quote.customerId);
  const save = useSave();
  const money = useMoney();
  const Chosen = SHEETS[to];
  const finish = async (steps, done) => {
    await save(steps);
    onClose();
    onDone?.();
    if (done) {
      showToast(done);
    }
  };
  return (
    !!customer && (
      <Chosen
        subtitle={`${money(quote.total)} · ${customer.name}`}
        {...{quote, customer, finish, onClose}}
      />
    )
  );
};

// On a phone on its side, so that the whole pad shows.
const SIDE_BY_SIDE = {flexDirection: 'row'};
