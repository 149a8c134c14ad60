// Records one payment from a customer, over as many of their invoices as it covers.
import {memo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import {
  BlankState,
  DecimalField,
  FormPage,
  FormPart,
  Page,
  Row,
  Stack,
  Text,
  TitledCard,
  ValueLine,
  useForm,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {outstandingOf} from '~domain/billing/invoicing';
import {subtract, ZERO} from '~domain/money/money';
import {unpaidOldestFirst} from '~domain/payments/spread';
import {siteOf} from '~domain/payments/statementWording';
import {useLayout, useTextRoom} from '~hooks/useLayout';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useRecord, useRelated, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {latenessOf} from '~utils/invoiceLists';
import {PaymentDetails} from './moneyFields';
import {offerReceipt} from './offerReceipt';
import {
  mismatchOf,
  partsFor,
  placedOf,
  receivingSchema,
  receivingSteps,
  withAmount,
  withPart,
} from './receivingRules';

const TITLE = 'Receive payment';

const InvoicePart = memo(({invoice, index}) => {
  const {setValues} = useForm();
  const money = useMoney();
  const {day} = useLocalWords();
  const lateness = latenessOf(invoice, useToday());
  const room = useTextRoom(100);
  const {fontScale} = useLayout();
  const title = invoice.number ?? 'Waiting to send';
  return (
    <Row wrap gap={12} align="flex-start">
      <Stack gap={0} style={room}>
        <Text variant="strong">{`${title} · ${money(invoice.balance)}`}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {siteOf(invoice)}
        </Text>
        <Text variant="small" color={lateness ? 'danger' : 'muted'}>
          {lateness || `Due ${day(invoice.dueDate)}`}
        </Text>
      </Stack>
      <Stack style={{width: PART_WIDTH * fontScale}}>
        <DecimalField
          name={`parts[${index}]`}
          onChange={part => setValues(values => withPart(values, index, part))}
          aria-label={`Amount for ${title}`}
          placeholder="0"
          places={2}
          style={AT_THE_END}
        />
      </Stack>
    </Row>
  );
});

const Spread = ({invoices}) => {
  const money = useMoney();
  const {values, setValues} = useForm();
  const spreadAgain = () =>
    setValues(
      withAmount({...values, arePartsTyped: false}, values.amount, invoices),
    );
  return (
    <>
      <DecimalField
        name="amount"
        label="Amount"
        places={2}
        hint={`${money(outstandingOf(invoices))} is due on ${countOf(invoices.length, 'invoice')}.`}
        onChange={amount => setValues(withAmount(values, amount, invoices))}
      />
      <PaymentDetails />
      <TitledCard
        title={values.arePartsTyped ? 'Goes to' : 'Goes to, oldest first'}
        link={
          values.arePartsTyped && {label: 'Oldest first', onPress: spreadAgain}
        }
        gap={12}>
        {invoices.map((invoice, index) => (
          <FormPart key={invoice.id} names={[`parts[${index}]`]}>
            <InvoicePart {...{invoice, index}} />
          </FormPart>
        ))}
      </TitledCard>
    </>
  );
};

const Outcome = ({invoices}) => {
  const money = useMoney();
  const {values} = useForm();
  const {parts} = values;
  const mismatch = mismatchOf(values, money);
  const placed = placedOf(parts);
  const left = subtract(outstandingOf(invoices), placed);
  return (
    <ValueLine
      label={`${money(placed)} on ${countOf(parts.filter(Number).length, 'invoice')}`}
      value={mismatch || (left === ZERO ? 'All paid' : `${money(left)} left`)}
      color={mismatch ? 'danger' : 'text'}
    />
  );
};

const ReceivingForm = ({customer, opened}) => {
  const navigation = useNavigation();
  const save = useSave();
  const money = useMoney();
  const today = useToday();
  const table = useTable('invoices');
  const [lastMethod, setLastMethod] = usePreference('paymentMethod', 'cash');
  // The rows stay where they are, and their balances follow other people's work.
  const invoices = opened.map(invoice => table.get(invoice.id) ?? invoice);
  const owed = outstandingOf(opened);

  const submit = async values => {
    const steps = receivingSteps(values, invoices);
    await save(steps);
    setLastMethod(values.method);
    offerReceipt(`${money(values.amount)} received`, steps[0]);
    navigation.goBack();
  };

  return (
    <FormPage
      title={TITLE}
      subtitle={customer.name}
      initialValues={{
        amount: owed,
        parts: partsFor(opened, owed),
        date: today,
        method: lastMethod,
        reference: '',
      }}
      schema={receivingSchema(invoices, money)}
      summary={<Outcome invoices={invoices} />}
      submitLabel="Save payment"
      onSubmit={submit}>
      <Spread invoices={invoices} />
    </FormPage>
  );
};

const FromCustomer = ({customer}) => {
  const navigation = useNavigation();
  const invoices = useRelated('invoices', 'customerId', customer.id);
  const [opened] = useState(() => unpaidOldestFirst(invoices));
  return opened.length ? (
    <ReceivingForm {...{customer, opened}} />
  ) : (
    <Page title={TITLE} subtitle={customer.name}>
      <BlankState
        icon={Receipt}
        title="Nothing is owed"
        message="A payment goes on a sent invoice. Send one first."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </Page>
  );
};

export const ReceivePayment = ({route: {params}}) => {
  const customer = useRecord('customers', params.customerId);
  return customer ? (
    <FromCustomer key={customer.id} customer={customer} />
  ) : (
    <MissingRecord title={TITLE} />
  );
};

const PART_WIDTH = 128;
const AT_THE_END = {textAlign: 'right'};
