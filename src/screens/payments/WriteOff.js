// Writing off what is left of an invoice, and the notice with which it can be undone.
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import {
  Banner,
  DateField,
  FormSheet,
  Text,
  TextField,
  confirmAction,
  showToast,
} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {monthAround} from '~domain/financials/periods';
import {schemaOf} from '~domain/records/operations';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useSave} from '~hooks/useSave';
import {actionStep} from '~utils/steps';

export const WriteOffSheet = ({invoice, onClose}) => {
  const save = useSave();
  const money = useMoney();
  const today = useToday();
  const {id, number, balance, frozen} = invoice;

  const submit = async values => {
    await save(
      actionStep('invoices.writeOff', id, {
        ...values,
        expectedBalance: balance,
      }),
    );
    onClose();
    showToast(`${money(balance)} written off`);
  };

  return (
    <FormSheet
      title={`Write off ${money(balance)}`}
      subtitle={[number, frozen.customer.name].filter(Boolean).join(' · ')}
      initialValues={{date: today, reason: ''}}
      schema={schemaOf('invoices.writeOff')}
      submitLabel="Write off"
      onSubmit={submit}
      onClose={onClose}>
      <Text color="muted">
        Nothing more will be owed, and nobody is reminded. Revenue stays as it
        is, and the job stays invoiced. You can undo this.
      </Text>
      <DateField name="date" label="Date" />
      <TextField
        name="reason"
        label="Reason"
        hint="The customer does not see this."
      />
    </FormSheet>
  );
};

export const WrittenOffNotice = ({
  invoice: {id, status, writeOffs, writtenOff},
}) => {
  const save = useSave();
  const money = useMoney();
  const today = useToday();
  const {day} = useLocalWords();
  const editable = useAccount().canChange('billing');
  if (!writeOffs.length || status === 'void') {
    return null;
  }
  const dates = writeOffs.map(({date}) => date).sort();

  const undo = async () => {
    const earlier =
      dates[0] < monthAround(today).from &&
      ` Statements from ${formatDay(dates[0], 'MMMM YYYY')} on will show it as owed. No month's revenue changes.`;
    const agreed = await confirmAction({
      title: 'Undo the write-off?',
      message: `${money(writtenOff)} will be owed again.${earlier || ''}`,
      action: 'Undo write-off',
    });
    if (agreed) {
      await save(actionStep('invoices.undoWriteOff', id));
      showToast('Write-off undone');
    }
  };

  return (
    <Banner
      tone="neutral"
      icon={CircleSlash}
      message={`${money(writtenOff)} was written off on ${[...new Set(dates)].map(day).join(' and ')}.`}
      action={editable && {label: 'Undo', onPress: undo}}
    />
  );
};
