// Leads a new business from its first customer to its first invoice.
import {useNavigation} from '@react-navigation/native';
import {Button, ProgressBar, Text, TitledCard} from '~components/kit';
import {isBilled} from '~domain/billing/invoicing';
import {isImported} from '~domain/imports/oldInvoices';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {useAccount} from '~hooks/useAccount';
import {useView} from '~hooks/useRecords';

const STEPS = [
  {
    label: 'Add your first customer',
    why: 'Jobs, visits and invoices all belong to a customer.',
    place: () => ['CustomerForm'],
  },
  {
    label: 'Add your first job',
    why: 'A job keeps its visits, time, photos and costs together.',
    place: customer => ['JobForm', customer && {customerId: customer.id}],
  },
  {
    label: 'Book your first visit',
    why: 'It goes on the schedule of whoever does the work.',
    place: (_customer, job) => ['VisitForm', job && {jobId: job.id}],
  },
  {
    label: 'Send your first invoice',
    why: 'Bill a deposit now, or the whole job once it is done.',
    suits: job => job.status !== 'cancelled',
    place: (_customer, job) => ['InvoiceEditor', job && {jobId: job.id}],
  },
];

// A later step that is done stands for the earlier ones.
const stepsDone = ({tables: {business, customers, jobs, visits, invoices}}) =>
  business.all[0]?.invoiceNumberLocked ||
  invoices.all.some(invoice => isBilled(invoice) && !isImported(invoice))
    ? STEPS.length
    : [customers, jobs, visits].findLastIndex(table => table.all.length) + 1;

export const FirstStepsCard = () => {
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const done = useView(stepsDone);
  const step = !readOnly && STEPS[done];
  const customer = useView(
    ({tables}) => step && tables.customers.all.find(each => !each.archived),
  );
  const job = useView(
    ({tables}) => step && tables.jobs.all.find(step.suits ?? isOpenJob),
  );

  return (
    !!step && (
      <TitledCard
        title="Get started"
        gap={10}
        right={
          <Text variant="small" color="muted">
            Step {done + 1} of {STEPS.length}
          </Text>
        }>
        <ProgressBar
          label="Steps done"
          value={done / STEPS.length}
          height={6}
        />
        <Text color="muted">{step.why}</Text>
        <Button
          label={step.label}
          onPress={() => navigation.navigate(...step.place(customer, job))}
        />
        <Button
          variant="outline"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </TitledCard>
    )
  );
};
