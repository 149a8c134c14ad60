// Marks an hour, an expense or a part that is on a live invoice. A technician's records never are.
import {Pill} from '~components/kit';
import {useRecord} from '~hooks/useRecords';

const OnInvoice = ({id}) =>
  useRecord('invoices', id)?.status === 'draft' ? (
    <Pill label="On a draft" />
  ) : (
    <Pill label="Billed" tone="info" />
  );

export const BilledPill = ({work: {invoiceId}}) =>
  !!invoiceId && <OnInvoice id={invoiceId} />;
