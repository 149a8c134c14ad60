// What needs saying above an invoice: that it is void or late, and how its email went.
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {Banner} from '~components/kit';
import {DeliveryNotice} from '~components/paper/DeliveryNotice';
import {replacementsOf} from '~domain/billing/corrections';
import {useLocalWords} from '~hooks/useLocalWords';
import {useToday} from '~hooks/useNow';
import {useBusiness, useTable} from '~hooks/useRecords';
import {reminderWordsOf} from '~screens/chasing/wording';
import {TurnNotice} from '~screens/repeats/TurnNotice';
import {latenessOf} from '~utils/invoiceLists';
import {ChangedWorkNotice} from './work/ChangedWork';

// Says what stands in a void invoice's place, or that a live one has a double.
const ReplacementNotice = ({invoice}) => {
  const navigation = useNavigation();
  const others = replacementsOf(invoice, useTable('invoices').all);
  const names = others.map(({number}) => number ?? 'a draft').join(' and ');
  const open = others[0] && {
    label: 'Open',
    onPress: () => navigation.push('Invoice', {id: others[0].id}),
  };
  if (invoice.status === 'void') {
    return (
      <Banner
        tone="neutral"
        icon={Ban}
        message={`This invoice is void, and nothing is owed on it.${names && ` It is corrected by ${names}.`}`}
        action={open}
      />
    );
  }
  return (
    !!invoice.correctsInvoiceId &&
    !!names && (
      <Banner
        message={`This and ${names} correct the same invoice. Keep one, so that the work is not billed twice.`}
        action={open}
      />
    )
  );
};

export const InvoiceNotices = ({records, onEmail}) => {
  const {invoice} = records;
  const lateness = latenessOf(invoice, useToday());
  const reminded = reminderWordsOf(invoice, useBusiness(), useLocalWords().day);
  const {navigate} = useNavigation();
  const remind = () => navigate('Remind', {invoiceId: invoice.id});
  const {delivery} = invoice;
  const isVoid = invoice.status === 'void';
  // Nothing needs doing about a void invoice's mail.
  const moot =
    isVoid && !['sent', 'dropped', 'unknown'].includes(delivery?.state);
  return (
    <>
      <ReplacementNotice invoice={invoice} />
      <TurnNotice invoice={invoice} />
      {invoice.status === 'draft' && <ChangedWorkNotice draft={invoice} />}
      {lateness && (
        <Banner
          icon={CalendarClock}
          message={`Payment is ${lateness}.${reminded ? ` ${reminded}.` : ''}`}
          action={onEmail && {label: 'Remind', onPress: remind}}
        />
      )}
      {invoice.status !== 'draft' && !moot && (
        <DeliveryNotice record={invoice} onEmail={onEmail} />
      )}
    </>
  );
};
