// Tells a customer about a visit: a text with its words filled in, or an emailed confirmation.
import {useState} from 'react';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import Truck from 'lucide-react-native/icons/truck';
import {afterClosing, ListRow, Sheet, Text} from '~components/kit';
import {DeliveryBanner} from '~components/paper/DeliveryNotice';
import {formatPhone} from '~domain/contacts/phoneNumbers';
import {comingAppointments} from '~domain/schedule/appointments';
import {isRepeating} from '~domain/schedule/repeats';
import {bookingWith, inScope} from '~domain/schedule/wholeBooking';
import {useAccount} from '~hooks/useAccount';
import {useJobContact} from '~hooks/useJobContact';
import {useNow} from '~hooks/useNow';
import {useRecord, useRelated} from '~hooks/useRecords';
import {textNumber} from '~native/links';
import {countOf} from '~utils/countOf';
import {ConfirmationSheet} from './ConfirmationSheet';
import {useTexts} from './useTexts';

const TEXTS = [
  {occasion: 'onMyWay', title: 'Text: on my way', icon: Truck},
  {occasion: 'booked', title: 'Text: booked', icon: CalendarCheck},
  {occasion: 'moved', title: 'Text: moved', icon: CalendarClock},
];

const OUTCOMES = {
  instead: 'Text them instead.',
  dropped: 'The booking changed before it was emailed to',
};

export const TellSheet = ({visit, onClose}) => {
  const {business, can, canChange} = useAccount();
  const job = useRecord('jobs', visit.jobId);
  const jobVisits = useRelated('visits', 'jobId', visit.jobId);
  const contact = useJobContact(job);
  const wordsFor = useTexts();
  const now = useNow();
  const [emailing, setEmailing] = useState(false);
  if (!job) {
    return null;
  }
  const coming = comingAppointments(job, jobVisits, now);
  if (emailing) {
    return <ConfirmationSheet {...{job, coming, onClose}} />;
  }

  const phone = contact?.phoneE164;
  // A job of several days is told from this one on, and a series one visit at a time.
  const told = inScope(
    visit,
    bookingWith(visit, jobVisits),
    {reach: isRepeating(visit) ? 'this' : 'following', crew: true},
    business.timeZone,
  );
  const text = words => {
    onClose();
    afterClosing(() => textNumber(phone, words));
  };

  return (
    <Sheet
      title="Tell the customer"
      subtitle={[contact?.name, phone && formatPhone(phone, business.country)]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}>
      {phone ? (
        TEXTS.map(({occasion, ...row}) => {
          const words = wordsFor(occasion, told);
          return (
            <ListRow
              key={occasion}
              {...row}
              subtitle={words}
              chevron={false}
              onPress={() => text(words)}
            />
          );
        })
      ) : (
        <Text color="muted">There is no phone number to text.</Text>
      )}
      {canChange('runJobs') && coming.length > 0 && (
        <ListRow
          icon={Mail}
          title="Email a confirmation"
          subtitle={`${countOf(coming.length, 'coming visit')}, with a file for their calendar`}
          onPress={() => setEmailing(true)}
        />
      )}
      {can('runJobs') && <DeliveryBanner record={job} words={OUTCOMES} />}
    </Sheet>
  );
};
