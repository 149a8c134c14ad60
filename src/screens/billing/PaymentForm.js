// Records a payment, or corrects one.
import {useNavigation} from '@react-navigation/native';
import {
  Button,
  DecimalField,
  FormPage,
  PickerField,
  showToast,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {isPositive} from '~domain/money/money';
import {schemaOf} from '~domain/records/operations';
import {useAlterations} from '~hooks/useAlterations';
import {useLastKnown} from '~hooks/useLastKnown';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {usePreference} from '~hooks/usePreference';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {PaymentDetails} from '~screens/payments/moneyFields';
import {offerReceipt} from '~screens/payments/offerReceipt';
import {createStep, editStep} from '~utils/steps';
import {invoiceOptionOf, useInvoiceOptions} from './useInvoiceOptions';
import {usePaymentActions} from './usePaymentActions';

const valuesOf = ({invoiceId, amount, date, method, reference}) => ({
  invoiceId,
  amount,
  date,
  method,
  reference: reference ?? '',
});

const PaymentFields = ({invoice, payment, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const money = useMoney();
  const today = useToday();
  const others = useInvoiceOptions(invoice);
  const {remove} = usePaymentActions();
  const [lastMethod, setLastMethod] = usePreference('paymentMethod', 'cash');
  const {agreesTo} = useAlterations();
  // Its refunds hold it on this invoice.
  const isLoose = payment && !isPositive(payment.refunded);

  const record = async values => {
    const step = createStep('payments', values);
    await save(step);
    setLastMethod(values.method);
    offerReceipt('Payment recorded', step);
    navigation.goBack();
  };

  const correct = async (values, {initialValues}) => {
    if (!(await agreesTo('payments', [payment], [{...payment, ...values}]))) {
      return false;
    }
    await save(editStep('payments', payment.id, initialValues, values));
    showToast('Payment saved');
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
      onSubmit={payment ? correct : record}>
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
      <PaymentDetails />
      {!payment && others.length > 0 && (
        <Button
          variant="link"
          label="It covers other invoices too"
          onPress={() =>
            navigation.replace('ReceivePayment', {
              customerId: invoice.customerId,
            })
          }
        />
      )}
      {isLoose && others.length > 0 && (
        <PickerField
          name="invoiceId"
          label="Invoice"
          hint="Choose another to move the payment there."
          options={[invoiceOptionOf(invoice), ...others]}
        />
      )}
      {isLoose && (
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
