// The invoice as the customer will see it.
import {InvoicePill} from '~components/billing/InvoicePill';
import {
  dateWordsOf,
  howToPay,
  replacementNoteOf,
} from '~domain/billing/invoiceWording';
import {BillPaper} from './BillPaper';

export const InvoicePaper = ({records, ...links}) => {
  const {invoice, parties, payments} = records;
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
        ['Correction', replacementNoteOf(invoice)],
        ['How to pay', howToPay(invoice, parties)],
        ['Notes', invoice.notes],
      ]}
      {...{parties, payments}}
      {...links}
    />
  );
};
