// What needs saying above an invoice: that it is void or late, and how its email went.
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {Banner} from '~components/kit';
import {replacementsOf} from '~domain/billing/corrections';
import {isWaitingToSend} from '~domain/billing/invoicing';
import {formatInstant} from '~domain/calendar/calendar';
import {useToday} from '~hooks/useNow';
import {useBusiness, useIsUnsent, useTable} from '~hooks/useRecords';
import {latenessOf} from '~utils/invoiceLists';

const deliveryNotice = ({to, state, reason, reportedAt}, {unsent, timeZone}) =>
  ({
    queued: {
      tone: 'info',
      icon: Mail,
      message: unsent
        ? `It will be emailed to ${to} once it reaches the server.`
        : `Emailing to ${to}…`,
    },
    sent: {
      tone: 'success',
      icon: MailCheck,
      message: `Emailed to ${to} on ${formatInstant(reportedAt, timeZone, 'MMM D [at] h:mm A')}.`,
    },
    filed: {
      icon: MailWarning,
      message: `The server has no mail service, so the email to ${to} stayed in its mail folder. Share the PDF instead.`,
    },
    retrying: {
      icon: MailWarning,
      message: `Still trying to email ${to}. ${reason}`,
    },
    failed: {
      tone: 'danger',
      icon: MailWarning,
      message: `Not delivered to ${to}. ${reason}`,
    },
    unknown: {
      icon: MailWarning,
      message: `The server was restored from a backup, and cannot tell whether this was emailed to ${to}.`,
    },
    dropped: {
      tone: 'neutral',
      icon: Mail,
      message: `Voided before it was emailed to ${to}.`,
    },
  })[state];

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
  const {timeZone} = useBusiness();
  const unsent = useIsUnsent(invoice.id);
  const lateness = latenessOf(invoice, useToday());
  const {delivery} = invoice;
  const isVoid = invoice.status === 'void';
  const waiting = isWaitingToSend(invoice);
  // Nothing needs doing about a void invoice's mail.
  const moot =
    isVoid && !['sent', 'dropped', 'unknown'].includes(delivery?.state);
  return (
    <>
      <ReplacementNotice invoice={invoice} />
      {lateness && (
        <Banner
          icon={CalendarClock}
          message={`Payment is ${lateness}.`}
          action={onEmail && {label: 'Remind', onPress: onEmail}}
        />
      )}
      {waiting && (
        <Banner
          icon={CloudUpload}
          message={`It gets its number${delivery ? ` and goes to ${delivery.to}` : ''} once it reaches the server. Until then its PDF says DRAFT.`}
        />
      )}
      {delivery && !waiting && !moot && (
        <Banner
          {...deliveryNotice(delivery, {unsent, timeZone})}
          action={
            ['failed', 'unknown'].includes(delivery.state) &&
            onEmail && {label: 'Email again', onPress: onEmail}
          }
        />
      )}
    </>
  );
};
