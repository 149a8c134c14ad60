// An invoice in a list.
import {memo} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {InvoicePill} from '~components/billing/InvoicePill';
import {Card, Fact, Row, Stack, Text, UnsentPill} from '~components/kit';
import {isUnpaid, isWaitingToSend} from '~domain/billing/invoicing';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useTextRoom} from '~hooks/useLayout';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useIsUnsent} from '~hooks/useRecords';
import {LastReminded} from '~screens/chasing/LastReminded';
import {countOf} from '~utils/countOf';
import {latenessOf} from '~utils/invoiceLists';

const datingOf = (invoice, day) => {
  if (invoice.status === 'draft') {
    return 'Not sent yet';
  }
  return isUnpaid(invoice)
    ? `Due ${day(invoice.dueDate)}`
    : `Issued ${day(invoice.issueDate)}`;
};

export const InvoiceCard = memo(
  ({record: invoice, selected, onJob, onOpen}) => {
    const {parties, payments} = useInvoiceRecords(invoice);
    const money = useMoney();
    const titleRoom = useTextRoom(100);
    const datingRoom = useTextRoom(130);
    const {day} = useLocalWords();
    const lateness = latenessOf(invoice, useToday());
    const unsent = useIsUnsent(invoice.id);
    const {status, number, total, balance} = invoice;
    const held = payments.filter(({flagged}) => flagged).length;
    // On a job's own tab, a deposit is told from the rest by its first line.
    const [title, detail] = onJob
      ? [number ?? 'No number yet', invoice.lines[0].description]
      : [
          parties?.customer.name,
          [number, parties?.job.title].filter(Boolean).join(' · '),
        ];
    return (
      <Card gap={6} selected={selected} onPress={() => onOpen(invoice.id)}>
        <Stack gap={0}>
          <Row wrap align="flex-start" style={SNUG}>
            <Text style={titleRoom} variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text
              variant="subheading"
              color={status === 'void' ? 'muted' : 'text'}>
              {money(isUnpaid(invoice) ? balance : total)}
            </Text>
          </Row>
          <Row align="flex-start">
            <Text grow variant="small" color="muted" numberOfLines={2}>
              {detail}
            </Text>
            {status === 'partially_paid' && (
              <Text variant="small" color="muted">
                of {money(total)}
              </Text>
            )}
          </Row>
        </Stack>
        <Row wrap>
          <Stack style={datingRoom}>
            <Fact icon={CalendarClock} color={lateness ? 'danger' : 'muted'}>
              {lateness || datingOf(invoice, day)}
            </Fact>
          </Stack>
          {unsent && !isWaitingToSend(invoice) && <UnsentPill />}
          <InvoicePill invoice={invoice} />
        </Row>
        {!!invoice.reminder && <LastReminded invoice={invoice} />}
        <Fact icon={MailWarning} color="danger">
          {isUnpaid(invoice) &&
            invoice.delivery?.state === 'failed' &&
            'The email was not delivered'}
        </Fact>
        <Fact icon={Flag} color="warning">
          {held > 0 && `${countOf(held, 'payment')} to move or refund`}
        </Fact>
      </Card>
    );
  },
);

const SNUG = {rowGap: 0};
