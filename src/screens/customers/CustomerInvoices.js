// A customer's invoices, on their page.
import {useNavigation} from '@react-navigation/native';
import {InvoicePill} from '~components/billing/InvoicePill';
import {ListRow, Stack, Text} from '~components/kit';
import {isUnpaid} from '~domain/billing/invoicing';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {unsettledFirst} from '~utils/invoiceLists';
import {HistoryCard} from './HistoryCard';

const InvoiceRow = ({invoice}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const {parties} = useInvoiceRecords(invoice);
  return (
    <ListRow
      title={invoice.number ?? 'No number yet'}
      subtitle={parties?.job.title}
      right={
        <Stack gap={2} align="flex-end">
          <Text variant="strong">
            {money(isUnpaid(invoice) ? invoice.balance : invoice.total)}
          </Text>
          <InvoicePill invoice={invoice} />
        </Stack>
      }
      onPress={() => navigation.navigate('Invoice', {id: invoice.id})}
    />
  );
};

export const CustomerInvoices = ({customer}) => (
  <HistoryCard
    kind="invoices"
    title="Invoices"
    customer={customer}
    order={unsettledFirst}
    renderRow={invoice => <InvoiceRow key={invoice.id} invoice={invoice} />}
  />
);
