// A quote in a list.
import {memo} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {Card, Fact, Row, Stack, Text, UnsentPill} from '~components/kit';
import {answerNoteOf} from '~domain/quotes/quoteWording';
import {useTextRoom} from '~hooks/useLayout';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent} from '~hooks/useRecords';
import {QuotePill} from './QuotePill';
import {useQuoteRecords} from './useQuote';

const datingOf = (quote, state, day) =>
  ({
    draft: () => 'Not sent yet',
    sent: () => `Valid until ${day(quote.validUntil)}`,
    expired: () => `Was valid until ${day(quote.validUntil)}`,
    replaced: () => `Issued ${day(quote.issueDate)}`,
  })[state]?.() ?? answerNoteOf(quote, day);

export const QuoteCard = memo(({record: quote, selected, onJob, onOpen}) => {
  const {parties, state} = useQuoteRecords(quote);
  const money = useMoney();
  const titleRoom = useTextRoom(100);
  const datingRoom = useTextRoom(130);
  const {day} = useLocalWords();
  const unsent = useIsUnsent(quote.id);
  const {number, lines, total, delivery} = quote;
  const [title, detail] = onJob
    ? [number ?? 'Quote', lines[0].description]
    : [
        parties?.customer.name,
        [number, parties?.job.title].filter(Boolean).join(' · '),
      ];
  const isOver = state === 'replaced' || state === 'declined';
  return (
    <Card gap={6} selected={selected} onPress={() => onOpen(quote.id)}>
      <Stack gap={0}>
        <Row wrap align="flex-start" style={SNUG}>
          <Text style={titleRoom} variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="subheading" color={isOver ? 'muted' : 'text'}>
            {money(total)}
          </Text>
        </Row>
        <Text variant="small" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </Stack>
      <Row wrap>
        <Stack style={datingRoom}>
          <Fact icon={CalendarClock}>{datingOf(quote, state, day)}</Fact>
        </Stack>
        {unsent && (!!number || state !== 'sent') && <UnsentPill />}
        <QuotePill {...{quote, state}} />
      </Row>
      <Fact icon={MailWarning} color="danger">
        {state === 'sent' &&
          delivery?.state === 'failed' &&
          'The email was not delivered'}
      </Fact>
    </Card>
  );
});

const SNUG = {rowGap: 0};
