// Changing what invoices say about the business, and the rates behind its figures.
import {CurrencyField, TimeZoneField} from '~components/business/regionFields';
import {PhoneField} from '~components/customers/PhoneField';
import {
  DateField,
  DecimalField,
  FormPage,
  ListRow,
  showToast,
  TextField,
  TitledCard,
} from '~components/kit';
import {formatInvoiceNumber, isWaitingToSend} from '~domain/billing/invoicing';
import {isCurrencyFixed} from '~domain/records/business/currencyLock';
import {schemaOf} from '~domain/records/operations';
import {useLocalWords} from '~hooks/useLocalWords';
import {useToday} from '~hooks/useNow';
import {useBusiness, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {
  businessStepOf,
  businessValuesOf,
  changesLaborRate,
} from './businessDetailsForm';

const InvoiceNumbering = () => {
  const {invoiceNumberLocked, nextInvoiceNumber} = useBusiness();
  const invoices = useTable('invoices');
  return invoiceNumberLocked || invoices.all.some(isWaitingToSend) ? (
    <ListRow
      title="Next invoice"
      subtitle="Fixed, because an invoice has been sent."
      value={formatInvoiceNumber(nextInvoiceNumber)}
    />
  ) : (
    <TextField
      name="nextInvoiceNumber"
      label="First invoice number"
      kind="integer"
      hint="Carry on from your old invoices. It is fixed once you send one."
    />
  );
};

export const BusinessDetails = ({navigation}) => {
  const business = useBusiness();
  const today = useToday();
  const {tax, taxNumber} = useLocalWords();
  const save = useSave();

  const submit = async (values, {initialValues}) => {
    await save(businessStepOf(business.id, initialValues, values));
    showToast('Business details saved');
    navigation.goBack();
  };

  return (
    <FormPage
      title="Business details"
      initialValues={{laborRateFrom: today}}
      stored={businessValuesOf(business)}
      schema={schemaOf('business.update')}
      onSubmit={submit}>
      {({values, initialValues}) => (
        <>
          <TitledCard title="Contact" gap={12}>
            <TextField name="name" label="Business name" kind="name" />
            <PhoneField name="phone" label="Phone" />
            <TextField name="address" label="Address" multiline />
          </TitledCard>
          <TitledCard title="Invoices" gap={12}>
            <DecimalField
              percent
              name="taxRatePct"
              label={`${tax} rate %`}
              hint="For new invoices. Existing ones keep their rate."
            />
            <TextField name="taxNumber" label={taxNumber} autoCorrect={false} />
            <TextField
              name="paymentTermsDays"
              label="Payment terms, in days"
              kind="integer"
              hint="0 is due on receipt."
            />
            <TextField
              name="paymentInstructions"
              label="Payment instructions"
              multiline
              hint="Printed on invoices, such as your bank details."
            />
            <InvoiceNumbering />
          </TitledCard>
          <TitledCard title="Labor" gap={12}>
            <DecimalField
              name="laborCostPerHour"
              label="Labor cost per hour"
              places={2}
              hint="What an hour of work costs you, not what you charge."
            />
            {changesLaborRate(initialValues, values) && (
              <DateField
                name="laborRateFrom"
                label="New rate applies from"
                hint="Time clocked before this day keeps its old rate."
              />
            )}
          </TitledCard>
          <TitledCard title="Billing time and materials" gap={12}>
            <DecimalField
              name="chargePerHour"
              label="Charge per hour"
              places={2}
              hint="What a customer pays for an hour that you add to an invoice."
            />
            <DecimalField
              percent
              name="expenseMarkupPct"
              label="Markup on expenses %"
              hint="Added to the cost of an expense that you bill. Customers do not see it."
            />
          </TitledCard>
          <TitledCard title="Region" gap={12}>
            <TimeZoneField />
            {isCurrencyFixed(business) ? (
              <ListRow
                title="Currency"
                subtitle="Fixed, because money has been recorded."
                value={business.currency}
              />
            ) : (
              <CurrencyField />
            )}
          </TitledCard>
        </>
      )}
    </FormPage>
  );
};
