// The editor's fields above and below its lines.
import {memo, useCallback, useRef} from 'react';
import isSame from 'fast-deep-equal';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {Card, DateField, TextField, useForm} from '~components/kit';
import {dueDateFault} from '~domain/billing/dates';
import {termsDaysOf} from '~domain/billing/pricing';
import {addDays} from '~domain/calendar/calendar';
import {isToBeInvoiced} from '~domain/jobs/jobStatus';
import {useLocalWords} from '~hooks/useLocalWords';
import {useToday} from '~hooks/useNow';
import {
  useBusiness,
  useReadTables,
  useRecord,
  useTable,
} from '~hooks/useRecords';
import {openingValues} from './invoiceForm';
import {useTracksWork} from './work/useUnbilledWork';

// Choosing a job fills in what follows from it, apart from what has been worked on.
export const JobChoice = memo(() => {
  const readTables = useReadTables();
  const tracksWork = useTracksWork();
  const invoices = useTable('invoices');
  const {values, setFormikState} = useForm();
  const customer = useRecord(
    'customers',
    useRecord('jobs', values.jobId)?.customerId,
  );
  const offered = useRef(values);
  const isWaiting = useCallback(
    job => isToBeInvoiced(job, invoices.by('jobId', job.id)),
    [invoices],
  );
  const offerQuote = jobId => {
    const tables = readTables();
    const before = offered.current;
    const next = openingValues(tables.jobs.get(jobId), tables, {tracksWork});
    offered.current = next;
    setFormikState(state => {
      const untouched = Object.entries(next).filter(([name]) =>
        isSame(state.values[name], before[name]),
      );
      return {
        ...state,
        values: {...state.values, ...Object.fromEntries(untouched)},
      };
    });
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

export const TERMS_FIELDS = ['issueDate', 'dueDate', 'notes'];

export const TermsFields = memo(({customer}) => {
  const {issueDate, dueDate} = useForm().values;
  const days = termsDaysOf(useBusiness(), customer);
  const today = useToday();

  const usual = useLocalWords().day(addDays(issueDate || today, days));
  return (
    <Card gap={12}>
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
            : `Left empty, it follows the payment terms: ${usual}.`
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
