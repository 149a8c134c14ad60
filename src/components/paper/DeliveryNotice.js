// How a sent invoice or quote is getting to its customer.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {Banner} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useBusiness, useIsUnsent} from '~hooks/useRecords';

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

export const DeliveryNotice = ({record: {id, number, delivery}, onEmail}) => {
  const {timeZone} = useBusiness();
  const unsent = useIsUnsent(id);
  if (!number) {
    return (
      <Banner
        icon={CloudUpload}
        message={`It gets its number${delivery ? ` and goes to ${delivery.to}` : ''} once it reaches the server. Until then its PDF says DRAFT.`}
      />
    );
  }
  return (
    !!delivery && (
      <Banner
        {...deliveryNotice(delivery, {unsent, timeZone})}
        action={
          ['failed', 'unknown'].includes(delivery.state) &&
          onEmail && {label: 'Email again', onPress: onEmail}
        }
      />
    )
  );
};
