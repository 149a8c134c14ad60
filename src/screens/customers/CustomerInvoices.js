// A customer's invoices, on their page.
import {useNavigation} from '@react-navigation/native';
import {InvoicePill} from '~components/billing/InvoicePill';
import {ListRow, Stack, Text} from '~components/kit';
import {isUnpaid} from '~domain/billing/invoicing';
import {formatDay} from '~domain/calendar/calendar';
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
      chevron={false}
      value={
        <Stack gap={2} align="flex-end">
          <Text variant="strong">
            {money(isUnpaid(invoice) ? invoice.balance : invoice.total)}
          </Text>
          <InvoicePill invoice={invoice} />
        </Stack>
      }
      onPress={() => navigation.navigate('Invoice', {id: invoice.id})}>
      <Text variant="small" numberOfLines={2}>
        {parties?.job.title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {[
          invoice.issueDate && formatDay(invoice.issueDate),
          parties?.job.address,
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </ListRow>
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
