// After a restore, the owner says where the invoice numbers go on.
import {
  Form,
  FormFailure,
  showToast,
  SubmitButton,
  Text,
  TextField,
  TitledCard,
} from '~components/kit';
import {formatInvoiceNumber} from '~domain/billing/invoicing';
import {schemaOf} from '~domain/records/operations';
import {useAccount} from '~hooks/useAccount';
import {useSave} from '~hooks/useSave';
import {actionStep} from '~utils/steps';

export const NextNumberPrompt = () => {
  const {business, canChange} = useAccount();
  const save = useSave();
  if (!business.numberingUnconfirmed || !canChange('resumeNumbering')) {
    return null;
  }
  const {
    id,
    nextInvoiceNumber,
    nextQuoteNumber,
    invoiceNumberLocked,
    restoredAt,
  } = business;
  const known = invoiceNumberLocked
    ? `knows your invoices up to ${formatInvoiceNumber(nextInvoiceNumber - 1)}`
    : 'knows of no sent invoice';

  // An older server has no quotes, and is not told of them.
  const confirm = async ({nextQuoteNumber: typed, ...body}) => {
    const quotes = typed > nextQuoteNumber && {nextQuoteNumber: typed};
    await save(actionStep('business.resume', id, {...body, ...quotes}));
    showToast('Invoices can be sent again');
  };

  return (
    <TitledCard title="Confirm your next invoice number">
      <Text variant="small" color="muted">
        The restored server {known}. Your customers may have later ones, and no
        number should be used twice. New invoices and quotes wait until you
        confirm.
      </Text>
      <Form
        key={`${nextInvoiceNumber} ${nextQuoteNumber}`}
        initialValues={{
          nextInvoiceNumber: String(nextInvoiceNumber),
          nextQuoteNumber: String(nextQuoteNumber),
        }}
        schema={schemaOf('business.resume')}
        prepare={values => ({
          ...values,
          restoredAt,
        })}
        onSubmit={confirm}>
        <TextField
          name="nextInvoiceNumber"
          kind="integer"
          label="Next invoice number"
          hint="One more than the highest that anyone on your team has sent."
          submitOnEnter
        />
        <TextField
          name="nextQuoteNumber"
          kind="integer"
          label="Next quote number"
          submitOnEnter
        />
        <FormFailure />
        <SubmitButton label="Confirm number" variant="primary" />
      </Form>
    </TitledCard>
  );
};
