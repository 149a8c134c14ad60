// One field of the form that fixes a refused write.
import {useState} from 'react';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  ChoiceField,
  DateField,
  DecimalField,
  Field,
  PickerField,
  Row,
  Stack,
  SwitchField,
  TextField,
  useForm,
  useFormField,
  WhenInput,
} from '~components/kit';
import {isUnpaid} from '~domain/billing/invoicing';
import {dayOf, instantAt, timeOf} from '~domain/calendar/calendar';
import {KINDS} from '~domain/records/kinds';
import {useMoney} from '~hooks/useMoney';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable, useTables} from '~hooks/useRecords';
import {shownFieldsOf} from '~utils/writeFields';
import {nameOfRecord} from '~utils/writeWording';

const InvoiceChoice = props => {
  const invoices = useTable('invoices');
  const customers = useTable('customers');
  const money = useMoney();
  const first = invoices.get(useForm().initialValues.invoiceId);
  const isOwn = invoice => invoice.customerId === first?.customerId;
  const options = invoices.all
    .filter(invoice => isUnpaid(invoice) || invoice === first)
    .sort((a, b) => isOwn(b) - isOwn(a))
    .map(invoice => ({
      value: invoice.id,
      label:
        invoice.number ??
        (invoice.status === 'draft' ? 'Draft' : 'Waiting to send'),
      detail: [
        customers.get(invoice.customerId)?.name,
        invoice.status === 'void' ? 'Void' : `${money(invoice.balance)} due`,
      ].join(' · '),
    }));
  return (
    <PickerField
      {...props}
      options={options}
      hint="If the right invoice is not here, send it first. This payment waits."
    />
  );
};

const RecordChoice = ({kind, optional, ...props}) => {
  const tables = useTables();
  const options = tables[kind].all
    .map(record => ({
      value: record.id,
      label: nameOfRecord(kind, record, tables),
      detail: record.address,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const none = {value: null, label: `No ${KINDS[kind].noun}`};
  return (
    <PickerField {...props} options={optional ? [none, ...options] : options} />
  );
};

const PersonChoice = props => {
  const options = usePeople().bookable.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  return (
    <PickerField
      {...props}
      options={options}
      multiple={props.name === 'assigneeIds'}
    />
  );
};

const MomentField = ({name, label}) => {
  const {timeZone} = useBusiness();
  const {startAt} = useForm().values;
  const {value, error, setValue} = useFormField(name);
  const [parts, setParts] = useState(() => ({
    // An end that is still to be given is most likely on the day of the start.
    date: value || startAt ? dayOf(value || startAt, timeZone) : '',
    time: value ? timeOf(value, timeZone) : '',
  }));
  const change = next => {
    setParts(next);
    // Half a moment is kept as it is, so that it is refused and not saved as none.
    setValue(
      next.date && next.time
        ? instantAt(next.date, next.time, timeZone)
        : next.time || null,
    );
  };
  const isHalf = !parts.date || !parts.time;
  return (
    <Field
      label={label}
      error={error && (isHalf ? 'Choose a date and a time.' : error)}>
      <Row>
        {['date', 'time'].map(mode => (
          <Stack grow key={mode}>
            <WhenInput
              mode={mode}
              label={`${label} ${mode}`}
              value={parts[mode]}
              error={error}
              onChange={part => change({...parts, [mode]: part})}
            />
          </Stack>
        ))}
      </Row>
    </Field>
  );
};

// `mayStandAlone` says that the record being fixed needs no job.
export const FixField = ({op, name, mayStandAlone}) => {
  const {
    label,
    type,
    keys,
    multiline,
    names,
    required,
    places = 2,
    kind: linked,
  } = shownFieldsOf(op)[name];
  const props = {name, label};
  switch (linked ?? type) {
    case 'jobs':
      return (
        <JobPickerField
          {...props}
          none={mayStandAlone ? 'No job' : undefined}
        />
      );
    case 'invoices':
      return <InvoiceChoice {...props} />;
    case 'customers':
      return <RecordChoice {...props} kind={linked} optional={mayStandAlone} />;
    case 'members':
      return <PersonChoice {...props} />;
    case 'choice':
      return (
        <ChoiceField
          {...props}
          options={Object.entries(names).map(([value, text]) => ({
            value,
            label: text,
          }))}
        />
      );
    case 'money':
      return <DecimalField {...props} places={places} signed={mayStandAlone} />;
    case 'decimal':
      return <DecimalField {...props} />;
    case 'day':
      return <DateField {...props} />;
    case 'instant':
      return <MomentField {...props} />;
    case 'flag':
      return <SwitchField {...props} />;
    default:
      return linked ? (
        <RecordChoice {...props} kind={linked} optional={!required} />
      ) : (
        <TextField {...props} kind={keys} multiline={multiline} />
      );
  }
};
