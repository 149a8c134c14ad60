// A customer's invoices, on their page.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {InvoicePill} from '~components/billing/InvoicePill';
import {Button, ListRow, Stack, Text, TitledCard} from '~components/kit';
import {isUnpaid} from '~domain/invoicing';
import {useInvoiceRecords} from '~hooks/useInvoice';
import {useMoney} from '~hooks/useMoney';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useRelated} from '~hooks/useRecords';
import {newestFirst} from '~utils/invoiceLists';
import {OlderInvoices} from './OlderInvoices';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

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

export const CustomerInvoices = ({customer}) => {
  const invoices = newestFirst(
    useRelated('invoices', 'customerId', customer.id),
  );
  const older = useOlderRecords('invoices', {customerId: customer.id});
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <TitledCard title="Invoices">
      {!invoices.length && (
        <Text color="muted">
          {older.loading ? 'Looking for invoices…' : 'No invoices yet.'}
        </Text>
      )}
      {invoices.slice(0, shown).map(invoice => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {invoices.length > shown ? (
        <Button
          variant="link"
          label="Show more invoices"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      ) : (
        <OlderInvoices older={older} />
      )}
    </TitledCard>
  );
};
