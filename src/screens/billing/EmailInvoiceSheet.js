// Emails an invoice, sending it first if it is a draft.
import {useState} from 'react';
import {EmailSheet} from '~components/paper/EmailSheet';
import {amountWordsOf} from '~domain/billing/invoiceWording';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {AttachReport} from '../jobReport/AttachReport';
import {MoreToCome} from './MoreToCome';
import {useReadSending, useSendInvoice} from './useInvoiceActions';

export const EmailInvoiceSheet = ({invoice: opened, onClose, onSent}) => {
  const readSending = useReadSending();
  // What is sent is what was on screen when this opened.
  const [sending, setSending] = useState(() => readSending(opened));
  const [report, setReport] = useState();
  const {invoice, rest} = sending;
  const {customer} = useInvoiceRecords(invoice);
  const send = useSendInvoice();
  const money = useMoney();

  const submit = async mail => {
    if (await send(sending, {...mail, report})) {
      onClose();
      onSent?.();
    }
  };

  return (
    <EmailSheet
      title="Email invoice"
      subtitle={`${amountWordsOf(invoice, money)} · ${customer.name}`}
      customer={customer}
      delivery={invoice.delivery}
      footnote={
        invoice.status === 'draft' && 'Once sent, the invoice cannot be edited.'
      }
      onSend={submit}
      onClose={onClose}>
      <AttachReport invoice={invoice} value={report} onChange={setReport} />
      {rest && (
        <MoreToCome
          rest={rest}
          money={money}
          onChange={isDeposit => setSending({...sending, isDeposit})}
        />
      )}
    </EmailSheet>
  );
};
