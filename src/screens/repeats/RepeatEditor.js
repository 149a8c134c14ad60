// Sets up, changes or stops a job's repeating invoice.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  Button,
  Card,
  ChoiceField,
  confirmAction,
  DateField,
  showToast,
  SwitchField,
  TextField,
  useForm,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {copiedFieldsOf} from '~domain/billing/corrections';
import {addDays} from '~domain/calendar/calendar';
import {nextOnAfterSaving} from '~domain/records/repeatingInvoices/operations';
import {EVERY_NAMES, turnFrom} from '~domain/reminders/turns';
import {useLocalWords} from '~hooks/useLocalWords';
import {useToday} from '~hooks/useNow';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {BillFormPage} from '~screens/billing/lines/BillFormPage';
import {
  billOf,
  billSchemaFor,
  billValuesOf,
  createBillStep,
} from '~screens/billing/lines/billValues';
import {LineFields} from '~screens/billing/lines/LineFields';
import {SumsFields} from '~screens/billing/lines/SumsFields';
import {useOpenedBill} from '~screens/billing/lines/useBillDraft';
import {taxRateFor} from '~screens/quotes/quoteForm';
import {deleteStep} from '~utils/steps';
import {editRepeatStep} from './repeatSteps';

const KIND = 'repeatingInvoices';
const SCHEMA = billSchemaFor(KIND);

const EVERY_OPTIONS = Object.entries(EVERY_NAMES).map(([value, label]) => ({
  value,
  label,
}));

const valuesOf = repeat => ({
  jobId: repeat.jobId,
  ...billValuesOf(repeat),
  notes: repeat.notes ?? '',
  every: repeat.every ?? 'month',
  startsOn: repeat.startsOn,
  endsOn: repeat.endsOn ?? '',
  sends: !!repeat.sends,
});

// A copy of an invoice keeps its day of the month, and never bills that day again.
const valuesFrom = invoice => ({
  ...valuesOf({
    ...copiedFieldsOf(invoice),
    lines: invoice.lines.map(({work: _work, id: _id, ...line}) => line),
    startsOn: invoice.issueDate,
  }),
  billedOn: invoice.issueDate,
});

const newValues = ({jobId, invoice}, tables, today) =>
  invoice
    ? valuesFrom(invoice)
    : valuesOf({
        jobId,
        lines: [{}],
        taxRatePct: taxRateFor(tables.jobs.get(jobId), tables),
        startsOn: addDays(today, 1),
      });

const TurnFields = ({repeat, customer}) => {
  const {values} = useForm();
  const {day} = useLocalWords();
  const today = useToday();
  const first =
    values.startsOn &&
    nextOnAfterSaving({lastOn: values.billedOn, ...repeat, ...values}, today);
  const second = first && turnFrom(values, addDays(first, 1));
  const sendingHint = customer?.email
    ? `It goes to ${customer.email}.`
    : 'This customer has no email address, so it stays a draft until they do.';
  return (
    <Card gap={12}>
      <ChoiceField name="every" label="Repeats" options={EVERY_OPTIONS} />
      <DateField
        name="startsOn"
        label="Starting on"
        hint={
          first
            ? `Next on ${[first, second]
                .filter(Boolean)
                .map(on => day(on))
                .join(', then ')}.`
            : 'No more invoices fall within these dates.'
        }
      />
      <DateField clearable name="endsOn" label="Until (optional)" />
      <SwitchField
        name="sends"
        label="Email each invoice"
        hint={
          values.sends
            ? sendingHint
            : 'Otherwise each waits as a draft, under Needs attention.'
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
};

const StopButton = ({id}) => {
  const navigation = useNavigation();
  const save = useSave();
  const stop = async () => {
    const agreed = await confirmAction({
      title: 'Stop repeating?',
      message: 'No more invoices are made. Those already made stay.',
      action: 'Stop',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep(KIND, id));
      navigation.goBack();
      showToast('Repeating invoice stopped');
    }
  };
  return <Button variant="outline" label="Stop repeating" onPress={stop} />;
};

const RepeatForm = ({id, job, opening}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {currency} = useBusiness();
  const customer = useRecord('customers', job.customerId);
  const repeat = useRecord(KIND, id);
  const stored = useMemo(() => repeat && valuesOf(repeat), [repeat]);

  const submit = async (values, {initialValues}) => {
    await save([
      id
        ? editRepeatStep({...repeat, id}, job, initialValues, values)
        : createBillStep(KIND, values),
    ]);
    navigation.goBack();
    showToast('Repeating invoice saved');
  };

  return (
    <BillFormPage
      title="Repeating invoice"
      subtitle={[customer?.name, job.title].filter(Boolean).join(' · ')}
      actions={null}
      initialValues={opening}
      stored={stored}
      schema={SCHEMA}
      submitLabel="Save"
      totalOf={values => billOf(values, currency).total}
      onSubmit={submit}>
      {({values}) => (
        <>
          {!!id && !repeat && <GoneBanner noun="repeating invoice" />}
          <LineFields />
          <SumsFields bill={billOf(values, currency)} customer={customer} />
          <TurnFields {...{repeat, customer}} />
          {!!repeat && <StopButton id={id} />}
        </>
      )}
    </BillFormPage>
  );
};

// A new one needs a `jobId`, and may copy that job's sent invoice `invoiceId`.
const Opening = ({id, jobId, invoiceId}) => {
  const today = useToday();
  const {opened, awaited} = useOpenedBill(
    KIND,
    {id, jobId},
    (repeat, tables) => ({
      opening: repeat
        ? valuesOf(repeat)
        : newValues(
            {jobId, invoice: tables.invoices.get(invoiceId)},
            tables,
            today,
          ),
    }),
  );
  return opened?.job ? (
    <RepeatForm id={id} {...opened} />
  ) : (
    <MissingRecord title="Repeating invoice" {...awaited} />
  );
};

export const RepeatEditor = ({route: {params}}) => (
  <Opening key={JSON.stringify(params)} {...params} />
);
