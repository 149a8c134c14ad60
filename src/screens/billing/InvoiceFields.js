// The editor's fields above and below its lines.
import {memo, useRef} from 'react';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Card,
  DateField,
  DecimalField,
  TextField,
  useForm,
} from '~components/kit';
import {addDays, formatDay} from '~domain/calendar';
import {useDevice} from '~hooks/useDevice';
import {useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {openingLine} from './invoiceForm';

// Choosing a job fills in its quote, unless the lines have been worked on.
export const JobChoice = memo(() => {
  const {view} = useDevice();
  const {values, setFormikState} = useForm();
  const offered = useRef(JSON.stringify(values.lines));
  const offerQuote = jobId => {
    const {jobs, invoices} = view.get().tables;
    const lines = [openingLine(jobs.get(jobId), invoices.by('jobId', jobId))];
    const untouched = offered.current;
    offered.current = JSON.stringify(lines);
    setFormikState(state =>
      JSON.stringify(state.values.lines) === untouched
        ? {...state, values: {...state.values, lines}}
        : state,
    );
  };
  return <JobPickerField name="jobId" label="Job" onChange={offerQuote} />;
});

export const TERMS_FIELDS = ['taxRatePct', 'issueDate', 'dueDate', 'notes'];

export const TermsFields = memo(() => {
  const {issueDate, dueDate} = useForm().values;
  const {paymentTermsDays} = useBusiness();
  const today = useToday();
  const usual = formatDay(addDays(issueDate || today, paymentTermsDays));
  return (
    <Card gap={12}>
      <DecimalField name="taxRatePct" label="Tax rate (%)" />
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
        hint={!dueDate && `Left empty, it follows your terms: ${usual}.`}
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
