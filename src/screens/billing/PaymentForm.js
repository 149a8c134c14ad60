// Records a payment, or corrects one.
import {useNavigation} from '@react-navigation/native';
import {
  Button,
  ChoiceField,
  DateField,
  DecimalField,
  FormPage,
  PickerField,
  TextField,
  showToast,
  useForm,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {paymentDateFault} from '~domain/billing/dates';
import {PAYMENT_METHOD_NAMES} from '~domain/billing/invoicing';
import {schemaOf} from '~domain/records/operations';
import {useLastKnown} from '~hooks/useLastKnown';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {usePreference} from '~hooks/usePreference';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, editStep} from '~utils/steps';
import {invoiceOptionOf, useInvoiceOptions} from './useInvoiceOptions';
import {usePaymentActions} from './usePaymentActions';

const METHODS = Object.entries(PAYMENT_METHOD_NAMES).map(([value, label]) => ({
  value,
  label,
}));

const valuesOf = ({invoiceId, amount, date, method, reference}) => ({
  invoiceId,
  amount,
  date,
  method,
  reference: reference ?? '',
});

const PaymentDate = ({today}) => {
  const {date} = useForm().values;
  const isPostDated = date > today && !paymentDateFault(date, today);
  return (
    <DateField
      name="date"
      label="Date"
      hint={
        isPostDated &&
        'This is still to come, so it counts as revenue on that day.'
      }
    />
  );
};

const PaymentFields = ({invoice, payment, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const money = useMoney();
  const today = useToday();
  const others = useInvoiceOptions(invoice);
  const {remove} = usePaymentActions();
  const [lastMethod, setLastMethod] = usePreference('paymentMethod', 'cash');

  const submit = async (values, {initialValues}) => {
    if (payment) {
      await save(editStep('payments', payment.id, initialValues, values));
    } else {
      await save(createStep('payments', values));
      setLastMethod(values.method);
    }
    showToast(payment ? 'Payment saved' : 'Payment recorded');
    navigation.goBack();
  };

  return (
    <FormPage
      title={payment ? 'Edit payment' : 'Record payment'}
      subtitle={[invoice.number, invoice.frozen?.customer.name]
        .filter(Boolean)
        .join(' · ')}
      initialValues={{
        invoiceId: invoice.id,
        amount: invoice.balance,
        date: today,
        method: lastMethod,
        reference: '',
      }}
      stored={payment && valuesOf(payment)}
      schema={schemaOf('payments.create')}
      submitLabel="Save payment"
      onSubmit={submit}>
      {isGone && <GoneBanner noun="payment" />}
      <DecimalField
        name="amount"
        label="Amount"
        places={2}
        hint={
          !payment &&
          `${money(invoice.balance)} of ${money(invoice.total)} is due.`
        }
      />
      <ChoiceField name="method" label="Paid by" options={METHODS} />
      <PaymentDate today={today} />
      <TextField
        name="reference"
        label="Reference"
        hint="A check or transfer number, if there is one."
      />
      {payment && others.length > 0 && (
        <PickerField
          name="invoiceId"
          label="Invoice"
          hint="Choose another to move the payment there."
          options={[invoiceOptionOf(invoice), ...others]}
        />
      )}
      {payment && (
        <Button
          variant="dangerOutline"
          label="Delete payment"
          onPress={async () => (await remove(payment)) && navigation.goBack()}
        />
      )}
    </FormPage>
  );
};

export const PaymentForm = ({route}) => {
  const {invoiceId, id} = route.params;
  const found = useRecordOrFetch('invoices', invoiceId);
  const record = useRecord('payments', id);
  const payment = useLastKnown(id, record);
  return found.record && (payment || !id) ? (
    <PaymentFields
      invoice={found.record}
      payment={payment}
      isGone={!!id && !record}
    />
  ) : (
    <MissingRecord title="Payment" {...found} />
  );
};
