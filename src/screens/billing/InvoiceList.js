// Every invoice, by where it stands. A wide screen has the chosen one beside the list.
import {useCallback, useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import {InvoiceCard} from '~components/billing/InvoiceCard';
import {
  BlankState,
  Chips,
  HeaderButton,
  List,
  Page,
  SearchBox,
  TwoPane,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useInvoiceList} from '~hooks/useInvoiceList';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {INVOICE_FILTERS} from '~utils/invoiceLists';
import {InvoiceView} from './InvoiceView';
import {OlderInvoices} from './OlderInvoices';

export const InvoiceList = ({route, navigation}) => {
  const asked = route.params?.filter;
  const filter = Object.keys(INVOICE_FILTERS).includes(asked) ? asked : 'all';
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState(null);
  const {invoices, chips, outstanding, older} = useInvoiceList(filter, query);
  const editable = useAccount().canChange('billing');
  const {refresh} = useDevice();
  const {wide} = useLayout();
  const money = useMoney();

  const open = useCallback(
    id => (wide ? setChosenId(id) : navigation.navigate('Invoice', {id})),
    [wide, navigation],
  );
  const create = {
    label: 'New invoice',
    onPress: () => navigation.navigate('InvoiceEditor'),
  };
  const searching = query.trim() !== '';

  const list = (
    <Page
      title="Invoices"
      subtitle={`${money(outstanding)} unpaid`}
      scroll={false}
      actions={editable && <HeaderButton main icon={Plus} {...create} />}
      toolbar={
        <>
          <SearchBox
            value={query}
            onChange={setQuery}
            label="Search invoices"
            placeholder="Number, customer or job"
          />
          <Chips
            label="Show"
            options={chips}
            value={filter}
            onChange={next => navigation.setParams({filter: next})}
          />
        </>
      }>
      <List
        data={invoices}
        extraData={wide && chosenId}
        onRefresh={refresh}
        renderRow={invoice => (
          <InvoiceCard
            invoice={invoice}
            selected={wide && invoice.id === chosenId}
            onOpen={open}
          />
        )}
        footer={older && <OlderInvoices older={older} />}
        empty={
          <BlankState
            icon={Receipt}
            title={
              searching
                ? `Nothing matches “${query.trim()}”`
                : INVOICE_FILTERS[filter].none
            }
            message={older?.loading && 'Looking through older invoices…'}
            action={
              searching
                ? {label: 'Clear search', onPress: () => setQuery('')}
                : editable && {...create, label: 'Write an invoice'}
            }
          />
        }
      />
    </Page>
  );

  return (
    <TwoPane
      list={list}
      detail={
        chosenId && (
          <InvoiceView id={chosenId} onDeleted={() => setChosenId(null)} />
        )
      }
      placeholder={
        <BlankState
          icon={Receipt}
          message="Choose an invoice to see it here."
        />
      }
    />
  );
};
