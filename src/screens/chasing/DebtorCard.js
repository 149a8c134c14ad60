// A late customer, with a tick for each overdue invoice.
import {useNavigation} from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import SquareSlash from 'lucide-react-native/icons/square-slash';
import {
  Banner,
  Card,
  Divider,
  Icon,
  ListRow,
  Stack,
  Text,
} from '~components/kit';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {latenessOf} from '~utils/invoiceLists';
import {LastReminded} from './LastReminded';

const InvoiceTick = ({invoice, isOpen, isTicked, tick}) => {
  const money = useMoney();
  const box = isOpen ? Square : SquareSlash;
  return (
    <Stack gap={0}>
      <ListRow
        role="checkbox"
        aria-checked={isTicked}
        aria-disabled={!isOpen}
        title={invoice.number ?? 'Waiting to send'}
        subtitle={latenessOf(invoice, useToday())}
        value={money(invoice.balance)}
        left={
          <Icon
            icon={isTicked ? SquareCheck : box}
            size={24}
            color={isTicked ? 'text' : 'muted'}
          />
        }
        chevron={false}
        onPress={isOpen && (() => tick([invoice], !isTicked))}
      />
      <LastReminded invoice={invoice} />
    </Stack>
  );
};

export const DebtorCard = ({customer, invoices, open, ticked, tick}) => {
  const {navigate} = useNavigation();
  const {id, name, email, noReminders} = customer;
  const notes = [
    email,
    noReminders && 'Left out of automatic reminders',
    email && !open.length && 'One reminder a day at most',
  ].filter(Boolean);
  return (
    <Card label={name} gap={6}>
      <Stack gap={0}>
        <Text variant="subheading">{name}</Text>
        {notes.map(note => (
          <Text key={note} variant="small" color="muted">
            {note}
          </Text>
        ))}
      </Stack>
      {!email && (
        <Banner
          message="No email address."
          action={{
            label: 'Add one',
            onPress: () => navigate('CustomerForm', {id}),
          }}
        />
      )}
      <Divider />
      {invoices.map(invoice => (
        <InvoiceTick
          key={invoice.id}
          isOpen={open.includes(invoice)}
          isTicked={ticked.includes(invoice)}
          {...{invoice, tick}}
        />
      ))}
    </Card>
  );
};
