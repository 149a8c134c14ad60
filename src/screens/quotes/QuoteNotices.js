// What needs saying above a quote: its answer, what replaced it, and how its email went.
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePen from 'lucide-react-native/icons/file-pen';
import {Banner, Card, Icon, Row, Stack, Text} from '~components/kit';
import {DeliveryNotice} from '~components/paper/DeliveryNotice';
import {SignatureInk} from '~components/signature/SignatureInk';
import {formatInstant} from '~domain/calendar/calendar';
import {answerNoteOf} from '~domain/quotes/quoteWording';
import {isAccepted, revisionOf} from '~domain/quotes/standing';
import {useLocalWords} from '~hooks/useLocalWords';
import {useRecord, useRelated} from '~hooks/useRecords';

const Answer = ({quote, timeZone}) => {
  const {at, reason, signature, recordedBy} = quote.answer;
  const recorder = useRecord('members', recordedBy);
  const when = () => formatInstant(at, timeZone, 'MMM D [at] h:mm A');
  const agreed = isAccepted(quote);
  return (
    <Card label="Answer" fill={agreed ? 'mint' : 'card'}>
      <Row align="flex-start" gap={10}>
        <Icon
          icon={agreed ? CircleCheck : CircleX}
          color={agreed ? 'success' : 'danger'}
        />
        <Stack grow gap={2}>
          <Text variant="strong">{answerNoteOf(quote, when)}</Text>
          {!!reason && <Text selectable>{reason}</Text>}
          {!!recorder && (
            <Text variant="small" color="muted">
              Recorded by {recorder.name}
            </Text>
          )}
        </Stack>
      </Row>
      {!!signature && <SignatureInk path={signature} style={SIGNATURE} />}
    </Card>
  );
};

const RevisionNotice = ({quote}) => {
  const navigation = useNavigation();
  const revision = revisionOf(
    quote,
    useRelated('quotes', 'jobId', quote.jobId),
  );
  return (
    !!revision && (
      <Banner
        tone="neutral"
        icon={FilePen}
        message={
          quote.replacedAt
            ? `Replaced by ${revision.number ?? 'a revision'}.`
            : 'A revision is in draft. This one stands until that is sent.'
        }
        action={{
          label: 'Open',
          onPress: () => navigation.push('Quote', {id: revision.id}),
        }}
      />
    )
  );
};

export const QuoteNotices = ({records: {quote, state, business}, onEmail}) => {
  const {day} = useLocalWords();
  return (
    <>
      <RevisionNotice quote={quote} />
      {state === 'expired' && (
        <Banner
          icon={CalendarClock}
          message={`It was valid until ${day(quote.validUntil)}. The customer can no longer accept it online, but you can accept it for them.`}
        />
      )}
      {!!quote.answer && <Answer quote={quote} timeZone={business.timeZone} />}
      {state !== 'draft' &&
        state !== 'replaced' &&
        // How it reached them is old news once they have answered.
        !(quote.delivery?.at < quote.answer?.at) && (
          <DeliveryNotice record={quote} onEmail={onEmail} />
        )}
    </>
  );
};

const SIGNATURE = {maxWidth: 280};
