// Where an invoice stands, in a word or two.
import {Pill} from '~components/kit';
import {
  INVOICE_STATUS_NAMES,
  isOverdue,
  isWaitingToSend,
  isWrittenOff,
} from '~domain/billing/invoicing';
import {useToday} from '~hooks/useNow';

const TONES = {
  draft: 'neutral',
  sent: 'info',
  partially_paid: 'purple',
  paid: 'success',
  void: 'neutral',
};

export const InvoicePill = ({invoice}) => {
  const today = useToday();
  if (isWaitingToSend(invoice)) {
    return <Pill label="Waiting to send" tone="warning" />;
  }
  if (isWrittenOff(invoice)) {
    return <Pill label="Written off" tone="neutral" />;
  }
  return isOverdue(invoice, today) ? (
    <Pill label="Overdue" tone="danger" />
  ) : (
    <Pill
      label={INVOICE_STATUS_NAMES[invoice.status]}
      tone={TONES[invoice.status]}
    />
  );
};
