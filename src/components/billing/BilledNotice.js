// Over the form of an hour, an expense or a part that the customer has been billed for.
import {Banner} from '~components/kit';
import {useRecord} from '~hooks/useRecords';

export const BilledNotice = ({kind, id}) => {
  const invoiceId = useRecord(kind, id)?.invoiceId;
  const invoice = useRecord('invoices', invoiceId);
  return (
    !!invoiceId &&
    invoice?.status !== 'draft' && (
      <Banner
        tone="info"
        message={`This is billed on ${invoice?.number ?? 'an invoice'}. To change what the customer pays, void and correct that too.`}
      />
    )
  );
};
