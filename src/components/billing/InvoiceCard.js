// An invoice in a list.
import {memo} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {Card, Fact, Row, Stack, Text, UnsentPill} from '~components/kit';
import {daysBetween, formatDay} from '~domain/calendar';
import {isOverdue, isUnpaid, isWaitingToSend} from '~domain/invoicing';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useIsUnsent} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {InvoicePill} from './InvoicePill';

const datingOf = (invoice, today) => {
  if (isOverdue(invoice, today)) {
    return `${countOf(daysBetween(invoice.dueDate, today), 'day')} late`;
  }
  if (invoice.status === 'draft') {
    return 'Not sent yet';
  }
  return isUnpaid(invoice)
    ? `Due ${formatDay(invoice.dueDate)}`
    : `Issued ${formatDay(invoice.issueDate)}`;
};

export const InvoiceCard = memo(({record: invoice, selected, onOpen}) => {
  const {parties, payments} = useInvoiceRecords(invoice);
  const money = useMoney();
  const today = useToday();
  const unsent = useIsUnsent(invoice.id);
  const {status, number, total, balance} = invoice;
  return (
    <Card gap={6} selected={selected} onPress={() => onOpen(invoice.id)}>
      <Row align="flex-start">
        <Stack grow gap={0}>
          <Text variant="subheading" numberOfLines={2}>
            {parties?.customer.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {[number, parties?.job.title].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Stack gap={0} align="flex-end">
          <Text
            variant="subheading"
            color={status === 'void' ? 'muted' : 'text'}>
            {money(isUnpaid(invoice) ? balance : total)}
          </Text>
          {status === 'partially_paid' && (
            <Text variant="small" color="muted">
              of {money(total)}
            </Text>
          )}
        </Stack>
      </Row>
      <Row wrap>
        <Stack style={DATING}>
          <Fact
            icon={CalendarClock}
            color={isOverdue(invoice, today) ? 'danger' : 'muted'}>
            {datingOf(invoice, today)}
          </Fact>
        </Stack>
        {unsent && !isWaitingToSend(invoice) && <UnsentPill />}
        <InvoicePill invoice={invoice} />
      </Row>
      <Fact icon={MailWarning} color="danger">
        {isUnpaid(invoice) &&
          invoice.delivery?.state === 'failed' &&
          'The email was not delivered'}
      </Fact>
      <Fact icon={Flag} color="warning">
        {status === 'void' &&
          payments.length > 0 &&
          `${countOf(payments.length, 'payment')} to move or delete`}
      </Fact>
    </Card>
  );
});

const DATING = {flexGrow: 1, flexBasis: 130};
