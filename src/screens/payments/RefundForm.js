// Records a refund of a payment, or corrects one.
import {useNavigation} from '@react-navigation/native';
import {
  Button,
  DecimalField,
  FormPage,
  SwitchField,
  TextField,
  confirmAction,
  showToast,
  useForm,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {describePayment} from '~domain/billing/invoiceWording';
import {leftOfPayment} from '~domain/billing/invoicing';
import {schemaOf} from '~domain/records/operations';
import {useAlterations} from '~hooks/useAlterations';
import {useLastKnown} from '~hooks/useLastKnown';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep} from '~utils/steps';
import {MethodField, MoneyDate} from './moneyFields';

const valuesOf = ({amount, date, stillOwed, method, reason}) => ({
  amount,
  date,
  stillOwed,
  method,
  reason: reason ?? '',
});

const StillOwed = ({invoice}) => {
  const {stillOwed} = useForm().values;
  const hint = [
    stillOwed
      ? 'The balance reopens by this amount.'
      : 'Turn this on for a bounced check. Left off, nobody is asked for the money again.',
    !stillOwed &&
      invoice.isDeposit &&
      'A new final invoice takes this deposit off its price, unless all of it is refunded.',
  ];
  return (
    <SwitchField
      name="stillOwed"
      label="The money is still owed"
      hint={hint.filter(Boolean).join(' ')}
    />
  );
};

const RefundFields = ({invoice, payment, refund, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const money = useMoney();
  const words = useLocalWords();
  const today = useToday();
  const {describe, agreesTo} = useAlterations();

  const submit = async (values, {initialValues}) => {
    if (
      refund &&
      !(await agreesTo('refunds', [refund], [{...refund, ...values}]))
    ) {
      return false;
    }
    await save(
      refund
        ? editStep('refunds', refund.id, initialValues, values)
        : createStep('refunds', {...values, paymentId: payment.id}),
    );
    showToast(refund ? 'Refund saved' : 'Refund recorded');
    navigation.goBack();
  };

  const remove = async () => {
    const agreed = await confirmAction({
      title: `Delete this ${money(refund.amount)} refund?`,
      message: `${describe('refunds', [refund], []) || 'The money counts as revenue again.'} The invoice's history shows who deleted it.`,
      action: 'Delete refund',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep('refunds', refund.id));
      showToast('Refund deleted');
      navigation.goBack();
    }
  };

  return (
    <FormPage
      title={refund ? 'Edit refund' : 'Record refund'}
      subtitle={[invoice.number, invoice.frozen.customer.name]
        .filter(Boolean)
        .join(' · ')}
      initialValues={valuesOf({
        amount: leftOfPayment(payment),
        date: payment.date > today ? payment.date : today,
        stillOwed: false,
        method: payment.method,
      })}
      stored={refund && valuesOf(refund)}
      schema={schemaOf('refunds.create').omit(['paymentId'])}
      submitLabel="Save refund"
      onSubmit={submit}>
      {isGone && <GoneBanner noun="refund" />}
      <DecimalField
        name="amount"
        label="Amount"
        places={2}
        hint={`Of ${money(payment.amount)} paid ${describePayment(payment, words)}.`}
      />
      {invoice.status !== 'void' && <StillOwed invoice={invoice} />}
      <MethodField label="Given back by" />
      <MoneyDate />
      <TextField
        name="reason"
        label="Reason"
        hint="The customer does not see this."
      />
      {refund && (
        <Button
          variant="dangerOutline"
          label="Delete refund"
          onPress={remove}
        />
      )}
    </FormPage>
  );
};

export const RefundForm = ({route: {params}}) => {
  const {paymentId, id} = params;
  const found = useRecordOrFetch('payments', paymentId);
  const payment = useLastKnown(paymentId, found.record);
  const invoice = useRecord('invoices', payment?.invoiceId);
  const record = useRecord('refunds', id);
  const refund = useLastKnown(id, record);
  return invoice && (refund || !id) ? (
    <RefundFields {...{invoice, payment, refund}} isGone={!!id && !record} />
  ) : (
    <MissingRecord title="Refund" {...found} />
  );
};
