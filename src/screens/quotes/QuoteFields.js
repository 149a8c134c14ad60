// The quote editor's fields.
import {memo} from 'react';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Banner,
  Card,
  DateField,
  FormPart,
  TextField,
  useForm,
} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {isPositive} from '~domain/money/money';
import {depositOf} from '~domain/quotes/deposits';
import {agreedOf, isAccepted, VALID_DAYS} from '~domain/quotes/standing';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {
  useBusiness,
  useReadTables,
  useRecord,
  useRelated,
} from '~hooks/useRecords';
import {billOf, readable} from '~screens/billing/lines/billValues';
import {LineFields} from '~screens/billing/lines/LineFields';
import {ShareField} from '~screens/billing/lines/ShareField';
import {SumsFields} from '~screens/billing/lines/SumsFields';
import {taxRateFor} from './quoteForm';

const isLead = job => job.status === 'lead';

// The tax rate follows the job's customer, unless it has been changed.
const JobChoice = memo(() => {
  const {values, setFieldValue} = useForm();
  const readTables = useReadTables();
  const follow = jobId => {
    const tables = readTables();
    const rateOn = id => taxRateFor(tables.jobs.get(id), tables);
    if (values.taxRatePct === rateOn(values.jobId)) {
      setFieldValue('taxRatePct', rateOn(jobId));
    }
  };
  return <JobPickerField first={isLead} onChange={follow} />;
});

const ChangeOrderNote = memo(({jobId}) => {
  const money = useMoney();
  const quotes = useRelated('quotes', 'jobId', jobId);
  return (
    quotes.some(isAccepted) && (
      <Banner
        tone="info"
        message={`List only the extra work. Once accepted, it adds to the ${money(agreedOf(quotes))} already agreed, before tax.`}
      />
    )
  );
});

const Terms = memo(({deposit}) => {
  const {validUntil} = useForm().values;
  const usual = useLocalWords().day(addDays(useToday(), VALID_DAYS));
  const money = useMoney();
  return (
    <Card gap={12}>
      <ShareField
        of="deposit"
        label="Deposit"
        hint={isPositive(deposit) ? `${money(deposit)} with tax` : undefined}
      />
      <DateField
        clearable
        name="validUntil"
        label="Valid until"
        hint={!validUntil && `Left empty, ${VALID_DAYS} days: ${usual}.`}
      />
      <TextField
        multiline
        name="notes"
        label="Notes"
        hint="The customer sees these."
      />
    </Card>
  );
});

const TERMS = ['depositPct', 'depositAmount', 'validUntil', 'notes'];

export const QuoteFields = ({choosesJob}) => {
  const {values} = useForm();
  const {currency} = useBusiness();
  const job = useRecord('jobs', values.jobId);
  const customer = useRecord('customers', job?.customerId);
  const bill = billOf(values, currency);
  const deposit = depositOf({
    ...bill,
    depositPct: readable(values.depositPct),
    depositAmount: readable(values.depositAmount),
  });
  return (
    <>
      {choosesJob && (
        <FormPart names={['jobId']}>
          <JobChoice />
        </FormPart>
      )}
      <ChangeOrderNote jobId={values.jobId} />
      <LineFields />
      <SumsFields {...{bill, customer}} />
      <FormPart names={TERMS}>
        <Terms deposit={deposit} />
      </FormPart>
    </>
  );
};
