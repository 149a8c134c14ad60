// The customers, active or archived.
import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {BlankState} from '~components/kit';
import {RecordBrowser} from '~components/records/RecordBrowser';
import {searchCustomers} from '~domain/search/customerSearch';
import {phoneDigitsOf} from '~domain/search/search';
import {useAccount} from '~hooks/useAccount';
import {useCustomersByName} from '~hooks/useCustomersByName';
import {CustomerDetail} from './CustomerPage';
import {CustomerTile} from './CustomerTile';

const useCustomerGroups = query => {
  const sorted = useCustomersByName();
  return useMemo(() => {
    const found = searchCustomers(sorted, query);
    return {
      active: found.filter(customer => !customer.archived),
      archived: found.filter(customer => customer.archived),
    };
  }, [sorted, query]);
};

const NoCustomers = ({query, groups, shown, onShow, onAdd}) => {
  const {navigate} = useNavigation();
  const sought = phoneDigitsOf(query) ? {phone: query} : {name: query};
  const other = shown === 'active' ? 'archived' : 'active';
  if (!query && !groups[other].length) {
    return (
      <BlankState
        icon={Users}
        title="No customers yet"
        message="Their jobs, invoices and balance will all be in one place."
        action={
          onAdd && {
            label: 'Add your first customer',
            onPress: onAdd,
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
          : onAdd && {
              label: 'Add a customer',
              onPress: () => navigate('CustomerForm', sought),
            }
      }
    />
  );
};

export const CustomerList = ({navigation}) => {
  const {canChange} = useAccount();
  const [query, setQuery] = useState('');
  const [shown, onShow] = useState('active');
  const groups = useCustomerGroups(query);
  const onAdd =
    canChange('runJobs') && (() => navigation.navigate('CustomerForm'));
  const options = [
    {value: 'active', label: 'Active', count: groups.active.length},
    {value: 'archived', label: 'Archived', count: groups.archived.length},
  ];

  return (
    <RecordBrowser
      kind="customers"
      subtitle="Who you work for"
      searchesIn="Name, phone or address"
      filter={{
        label: 'Which customers',
        options,
        value: shown,
        onChange: onShow,
      }}
      records={groups[shown]}
      tile={CustomerTile}
      detail={CustomerDetail}
      empty={<NoCustomers {...{query, groups, shown, onShow, onAdd}} />}
      onSearch={setQuery}
      {...{query, onAdd}}
    />
  );
};
