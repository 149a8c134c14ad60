// The invoice as the customer will see it.
import {InvoicePill} from '~components/billing/InvoicePill';
import {
  dateWordsOf,
  howToPay,
  invoiceHeading,
  ownTaxNoteOf,
  replacementNoteOf,
} from '~domain/billing/invoiceWording';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {BillPaper} from './BillPaper';

export const InvoicePaper = ({records, ...links}) => {
  const {invoice, parties, payments} = records;
  const money = useMoney();
  const words = useLocalWords(parties);
  const {issued, due} = dateWordsOf(records, words);
  return (
    <BillPaper
      label="Invoice"
      heading={invoiceHeading(invoice, words)}
      addressee="Bill to"
      bill={invoice}
      pill={<InvoicePill invoice={invoice} />}
      dates={[
        ['Issued', issued],
        ['Due', due],
      ]}
      notes={[
        ['This invoice', ownTaxNoteOf(invoice, {...words, money})],
        ['Correction', replacementNoteOf(invoice)],
        ['How to pay', howToPay(invoice, parties)],
        ['Notes', invoice.notes],
      ]}
      {...{parties, payments}}
      {...links}
    />
  );
};
