// One thing that the rules will do.
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import {Button, Card, ListRow, showToast} from '~components/kit';
import {outstandingOf} from '~domain/billing/invoicing';
import {formatInstant} from '~domain/calendar/calendar';
import {EVERY_NAMES, HELD_BECAUSE} from '~domain/reminders/turns';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {updateStep} from '~utils/steps';

const LOOKS = {
  overdue: ({id, invoices}, {money}) => ({
    icon: BellRing,
    words: `Reminder of ${countOf(invoices.length, 'overdue invoice')} · ${money(outstandingOf(invoices))}`,
    opens: ['Customer', {id}],
  }),
  visit: ({id, job, startAt}, {timeZone}) => ({
    icon: CalendarClock,
    words: `Reminder of ${job.title}, ${formatInstant(startAt, timeZone, 'ddd h:mm A')}`,
    opens: ['Job', {id}],
  }),
  turn: ({repeat, isDraft, heldBecause}, {money}) => ({
    icon: Repeat,
    words: `${EVERY_NAMES[repeat.every]} invoice of ${money(repeat.total)}, ${isDraft ? 'as a draft' : 'by email'}${heldBecause ? `. ${HELD_BECAUSE[heldBecause]}` : ''}`,
    opens: ['Job', {id: repeat.jobId, tab: 'billing'}],
  }),
};

export const NextUpCard = ({item}) => {
  const {navigate} = useNavigation();
  const {business, canChange} = useAccount();
  const save = useSave();
  const money = useMoney();
  const {type, customer} = item;
  const {icon, words, opens} = LOOKS[type](item, {...business, money});
  const setLeftOut = noReminders =>
    save(updateStep('customers', customer.id, {noReminders}));
  const leaveOut = async () => {
    await setLeftOut(true);
    showToast(`${customer.name} gets no automatic reminders`, {
      action: {label: 'Undo', onPress: () => setLeftOut(false)},
    });
  };
  return (
    <Card padding={12} gap={0}>
      <ListRow
        icon={icon}
        title={customer?.name}
        subtitle={words}
        onPress={() => navigate(...opens)}
      />
      {type !== 'turn' && canChange('runJobs') && (
        <Button
          variant="link"
          label="Leave this customer out"
          onPress={leaveOut}
          style={UNDER_ROW}
        />
      )}
    </Card>
  );
};

const UNDER_ROW = {alignSelf: 'flex-end', marginBottom: -10, marginTop: -4};
