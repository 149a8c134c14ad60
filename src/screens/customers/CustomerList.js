// The customers, with the chosen one beside them on a wide screen.
import {useDeferredValue, useMemo, useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {
  BlankState,
  Chips,
  HeaderButton,
  List,
  Page,
  SearchBox,
  TwoPane,
} from '~components/kit';
import {searchCustomers, sortedByName} from '~domain/customerSearch';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useLayout} from '~hooks/useLayout';
import {useTable} from '~hooks/useRecords';
import {CustomerDetail} from './CustomerPage';
import {CustomerTile} from './CustomerTile';

const useCustomerGroups = query => {
  const {all} = useTable('customers');
  const sorted = useMemo(() => sortedByName(all), [all]);
  return useMemo(() => {
    const found = searchCustomers(sorted, query);
    return {
      active: found.filter(customer => !customer.archived),
      archived: found.filter(customer => customer.archived),
    };
  }, [sorted, query]);
};

const NoCustomers = ({query, groups, shown, onShow, newCustomer}) => {
  const other = shown === 'active' ? 'archived' : 'active';
  if (!query && !groups[other].length) {
    return (
      <BlankState
        icon={Users}
        title="No customers yet"
        message="Their jobs, invoices and balance will all be in one place."
        action={
          newCustomer && {
            label: 'Add your first customer',
            onPress: newCustomer,
          }
        }
      />
    );
  }
  return (
    <BlankState
      icon={Users}
      message={
        query
          ? `No ${shown} customer matches “${query}”.`
          : `No ${shown} customers.`
      }
      action={
        groups[other].length > 0
          ? {
              variant: 'outline',
              label: `Show ${groups[other].length} ${other}`,
              onPress: () => onShow(other),
            }
          : newCustomer && {label: 'Add a customer', onPress: newCustomer}
      }
    />
  );
};

export const CustomerList = ({route: {params = {}}, navigation}) => {
  const {canChange} = useAccount();
  const {refresh} = useDevice();
  const {wide} = useLayout();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState('active');
  const query = useDeferredValue(typed.trim());
  const groups = useCustomerGroups(query);

  const newCustomer =
    canChange('runJobs') && (() => navigation.navigate('CustomerForm'));
  const open = ({id}) =>
    wide ? navigation.setParams({id}) : navigation.navigate('Customer', {id});

  const customers = (
    <Page
      scroll={false}
      title="Customers"
      subtitle="Who you work for"
      actions={
        newCustomer && (
          <HeaderButton
            main
            icon={Plus}
            label="New customer"
            onPress={newCustomer}
          />
        )
      }
      toolbar={
        <>
          <SearchBox
            label="Search customers"
            placeholder="Name, phone or address"
            value={typed}
            onChange={setTyped}
          />
          <Chips
            label="Which customers"
            options={[
              {value: 'active', label: 'Active', count: groups.active.length},
              {
                value: 'archived',
                label: 'Archived',
                count: groups.archived.length,
              },
            ]}
            value={shown}
            onChange={setShown}
          />
        </>
      }>
      <List
        key={shown}
        gap={8}
        data={groups[shown]}
        extraData={params.id}
        onRefresh={refresh}
        renderRow={customer => (
          <CustomerTile
            customer={customer}
            selected={wide && customer.id === params.id}
            onPress={() => open(customer)}
          />
        )}
        empty={
          <NoCustomers
            {...{query, groups, shown, newCustomer}}
            onShow={setShown}
          />
        }
      />
    </Page>
  );

  return (
    <TwoPane
      list={customers}
      detail={
        params.id && (
          <CustomerDetail
            key={params.id}
            id={params.id}
            onDeleted={() => navigation.setParams({id: undefined})}
          />
        )
      }
      placeholder={
        <Page>
          <BlankState
            icon={Users}
            message="Choose a customer to see them here."
          />
        </Page>
      }
    />
  );
};
