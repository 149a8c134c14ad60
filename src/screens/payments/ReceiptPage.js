// The receipt of a payment, with its parts on the customer's other invoices.
import {Card, Divider, ListRow, Text, ValueLine} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {describePayment} from '~domain/billing/invoiceWording';
import {isPositive, sumField} from '~domain/money/money';
import {
  receiptLinesOf,
  receiptPaper,
  refundedNoteOf,
} from '~domain/paper/receiptPaper';
import {partsOfPayment} from '~domain/payments/spread';
import {siteOf} from '~domain/payments/statementWording';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {actionStep} from '~utils/steps';
import {MissingHistory} from './MissingHistory';
import {PaperPage} from './PaperPage';
import {useCustomerMoney} from './useCustomerMoney';

const Receipt = ({payment, customer, startsEmailing}) => {
  const business = useBusiness();
  const money = useMoney();
  const words = useLocalWords();
  const {
    invoices,
    payments: all,
    missing,
  } = useCustomerMoney(customer, payment.createdAt);
  const records = {
    business,
    customer,
    invoices,
    payments: partsOfPayment(payment, all),
  };
  const lines = receiptLinesOf(records);
  const [first, ...others] = lines.map(line => line.payment);
  const total = money(sumField(records.payments, 'amount'));
  const refunded = refundedNoteOf(records.payments, {money});
  const stepOf = mail =>
    actionStep('payments.emailReceipt', first.id, {
      ...mail,
      withIds: others.map(({id}) => id),
      expectedCustomerId: customer.id,
    });

  return (
    <PaperPage
      title="Receipt"
      about={`${total} · ${customer.name}`}
      mailed={first}
      paperOf={() => receiptPaper(records)}
      {...{customer, stepOf, startsEmailing}}>
      {missing && (
        <MissingHistory
          {...missing}
          message="With no connection, parts of this payment on older invoices may be missing."
        />
      )}
      <Card gap={6}>
        <Text color="muted">{describePayment(payment, words)}</Text>
        {lines.map(({payment: {id, amount}, invoice}) => (
          <ListRow
            key={id}
            title={invoice.number ?? 'Waiting to send'}
            subtitle={siteOf(invoice)}
            value={money(amount)}>
            {isPositive(invoice.balance) && (
              <Text
                variant="small"
                color="warning">{`${money(invoice.balance)} still due`}</Text>
            )}
          </ListRow>
        ))}
        <Divider />
        <ValueLine strong label="Received" value={total} />
        {refunded && (
          <Text variant="small" color="muted">
            {refunded}
          </Text>
        )}
      </Card>
    </PaperPage>
  );
};

export const ReceiptPage = ({route: {params}}) => {
  const {record: payment, ...fetching} = useRecordOrFetch(
    'payments',
    params.id,
  );
  const invoice = useRecord('invoices', payment?.invoiceId);
  const customer = useRecord('customers', invoice?.customerId);
  return customer ? (
    <Receipt {...{payment, customer}} startsEmailing={params.email} />
  ) : (
    <MissingRecord title="Receipt" {...fetching} />
  );
};
