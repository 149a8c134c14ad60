// The invoice as the customer will see it.
import {InvoicePill} from '~components/billing/InvoicePill';
import {
  dateWordsOf,
  howToPay,
  ownTaxNoteOf,
  replacementNoteOf,
} from '~domain/billing/invoiceWording';
import {useMoney} from '~hooks/useMoney';
import {BillPaper} from './BillPaper';

export const InvoicePaper = ({records, ...links}) => {
  const {invoice, parties, payments} = records;
  const money = useMoney();
  const {issued, due} = dateWordsOf(records);
  return (
    <BillPaper
      label="Invoice"
      addressee="Bill to"
      bill={invoice}
      pill={<InvoicePill invoice={invoice} />}
      dates={[
        ['Issued', issued],
        ['Due', due],
      ]}
      notes={[
        ['This invoice', ownTaxNoteOf(invoice, {tax: 'Tax', money})],
        ['Correction', replacementNoteOf(invoice)],
        ['How to pay', howToPay(invoice, parties)],
        ['Notes', invoice.notes],
      ]}
      {...{parties, payments}}
      {...links}
    />
  );
};
