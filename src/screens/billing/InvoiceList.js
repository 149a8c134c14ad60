// Every invoice, by where it stands.
import {useState} from 'react';
import Receipt from 'lucide-react-native/icons/receipt';
import {BlankState} from '~components/kit';
import {RecordBrowser} from '~components/records/RecordBrowser';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {RemindButton} from '~screens/chasing/RemindButton';
import {INVOICE_FILTERS} from '~utils/invoiceLists';
import {InvoiceCard} from './InvoiceCard';
import {InvoiceView} from './InvoiceView';
import {useInvoiceList} from './useInvoiceList';

const NoInvoices = ({shown, query, onShow, onAdd}) => {
  const {label, none} = INVOICE_FILTERS[shown];
  const where = shown === 'all' ? '' : ` under ${label}`;
  return query ? (
    <BlankState
      icon={Receipt}
      message={`No invoice${where} matches “${query}”.`}
      action={
        !!where && {
          variant: 'outline',
          label: 'Look in all invoices',
          onPress: () => onShow('all'),
        }
      }
    />
  ) : (
    <BlankState
      icon={Receipt}
      title={none}
      action={onAdd && {label: 'Write an invoice', onPress: onAdd}}
    />
  );
};

export const InvoiceList = ({route, navigation}) => {
  const asked = route.params?.filter;
  const shown = Object.keys(INVOICE_FILTERS).includes(asked) ? asked : 'all';
  const [query, setQuery] = useState('');
  const {invoices, chips, outstanding, older} = useInvoiceList(shown, query);
  const {canChange} = useAccount();
  const money = useMoney();
  const onAdd =
    canChange('billing') && (() => navigation.navigate('InvoiceEditor'));
  const onShow = filter => navigation.setParams({filter});

  return (
    <RecordBrowser
      kind="invoices"
      subtitle={`${money(outstanding)} unpaid`}
      searchesIn="Number, customer or job"
      filter={{label: 'Show', options: chips, value: shown, onChange: onShow}}
      records={invoices}
      header={shown === 'overdue' && <RemindButton />}
      tile={InvoiceCard}
      detail={InvoiceView}
      empty={<NoInvoices {...{shown, query, onShow, onAdd}} />}
      onSearch={setQuery}
      {...{query, older, onAdd}}
    />
  );
};
