// How a sent invoice, quote or report is getting to its customer.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {Banner} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useBusiness, useIsUnsent} from '~hooks/useRecords';

const deliveryNotice = (
  {to, state, reason, reportedAt},
  {unsent, timeZone, words},
) =>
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
      message: `The server has no mail service, so the email to ${to} stayed in its mail folder. ${words.instead}`,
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
      message: `${words.dropped} ${to}.`,
    },
  })[state];

const FOR_A_PAPER = {
  instead: 'Share the PDF instead.',
  dropped: 'Voided before it was emailed to',
};

// A mail that some of its addresses refused has not reached everyone.
const asShown = ({refused, ...delivery}) =>
  refused && delivery.state === 'sent'
    ? {
        ...delivery,
        state: 'failed',
        to: refused.join(', '),
        reason: `It reached the other addresses. ${delivery.reason}`,
      }
    : delivery;

// How any record's last email went.
export const DeliveryBanner = ({record, words = FOR_A_PAPER, onEmail}) => {
  const delivery = record.delivery && asShown(record.delivery);
  const {timeZone} = useBusiness();
  const unsent = useIsUnsent(record.id);
  return (
    !!delivery && (
      <Banner
        {...deliveryNotice(delivery, {unsent, timeZone, words})}
        action={
          ['failed', 'unknown'].includes(delivery.state) &&
          onEmail && {label: 'Email again', onPress: onEmail}
        }
      />
    )
  );
};

export const DeliveryNotice = ({record: {id, number, delivery}, onEmail}) =>
  number ? (
    <DeliveryBanner record={{id, delivery}} onEmail={onEmail} />
  ) : (
    <Banner
      icon={CloudUpload}
      message={`It gets its number${delivery ? ` and goes to ${delivery.to}` : ''} once it reaches the server. Until then its PDF says DRAFT.`}
    />
  );
