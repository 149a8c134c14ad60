// The editor's fields above and below its lines.
import {memo, useCallback, useRef} from 'react';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Card,
  DateField,
  DecimalField,
  TextField,
  useForm,
} from '~components/kit';
import {dueDateFault} from '~domain/billing/dates';
import {addDays, formatDay} from '~domain/calendar/calendar';
import {isToBeInvoiced} from '~domain/jobs/jobStatus';
import {useToday} from '~hooks/useNow';
import {useBusiness, useRecord, useTable} from '~hooks/useRecords';
import {openingLine} from './invoiceForm';

// Choosing a job fills in its quote, unless the lines have been worked on.
export const JobChoice = memo(() => {
  const jobs = useTable('jobs');
  const invoices = useTable('invoices');
  const {values, setFormikState} = useForm();
  const customer = useRecord('customers', jobs.get(values.jobId)?.customerId);
  const offered = useRef(JSON.stringify(values.lines));
  const isWaiting = useCallback(
    job => isToBeInvoiced(job, invoices.by('jobId', job.id)),
    [invoices],
  );
  const offerQuote = jobId => {
    const lines = [openingLine(jobs.get(jobId), invoices.by('jobId', jobId))];
    const untouched = offered.current;
    offered.current = JSON.stringify(lines);
    setFormikState(state =>
      JSON.stringify(state.values.lines) === untouched
        ? {...state, values: {...state.values, lines}}
        : state,
    );
  };
  return (
    <JobPickerField
      name="jobId"
      label="Job"
      hint={customer && `Billed to ${customer.name}.`}
      first={isWaiting}
      onChange={offerQuote}
    />
  );
});

export const TERMS_FIELDS = ['taxRatePct', 'issueDate', 'dueDate', 'notes'];

export const TermsFields = memo(() => {
  const {issueDate, dueDate} = useForm().values;
  const {paymentTermsDays} = useBusiness();
  const today = useToday();
  const usual = formatDay(addDays(issueDate || today, paymentTermsDays));
  return (
    <Card gap={12}>
      <DecimalField percent name="taxRatePct" label="Tax rate (%)" />
      <DateField
        clearable
        name="issueDate"
        label="Issue date"
        hint={!issueDate && 'Left empty, it is the day you send it.'}
      />
      <DateField
        clearable
        name="dueDate"
        label="Due date"
        hint={
          dueDate
            ? dueDateFault({issueDate, dueDate}, today) ||
              (dueDate < today &&
                'This has passed, so it will be overdue at once.')
            : `Left empty, it follows your terms: ${usual}.`
        }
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
